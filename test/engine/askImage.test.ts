import { completionLog } from './harness/completionLog';
import { startEngineRuntime } from './harness/engineApp';
import { createTestImage } from './harness/testImage';
import { getTestModelPath } from './models/testModels';

async function askTwoQuestions() {
  const { stores, services } = await startEngineRuntime({
    weights: getTestModelPath('twoLetter'),
    drafter: getTestModelPath('drafter'),
    projector: getTestModelPath('projector'),
  });
  const getConversation = stores.imageConversation.getState;
  await services.fileSystem.writeBytes(
    'temporary/photo.png',
    createTestImage(),
  );
  await getConversation().startImageConversation('temporary/photo.png');
  await getConversation().sendMessage('What is this?');
  await getConversation().sendMessage('What colour is it?');
  return getConversation();
}

test('answers a question about a photo and a follow-up, on a model with a drafter', async () => {
  const { messages } = await askTwoQuestions();

  const answer = {
    role: 'assistant',
    status: 'done',
    text: expect.stringMatching(/\w/),
  };
  expect(messages).toMatchObject([
    { role: 'user' },
    answer,
    { role: 'user' },
    answer,
  ]);
});

test('passes the photo to the engine with the follow-up too', async () => {
  const { imageUri } = await askTwoQuestions();

  expect(completionLog.getLastGeneration().params.media_paths).toEqual([
    expect.stringContaining(imageUri),
  ]);
});
