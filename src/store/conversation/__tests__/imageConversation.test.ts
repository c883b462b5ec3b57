import {
  flushPromises,
  startRuntimeWithModel,
} from '../../../../test/helpers/testRuntime';
import { createWords } from './conversationTestKit';

async function startWithPhoto(modelChanges?) {
  const runtime = await startRuntimeWithModel({ modelChanges });
  const getConversation = runtime.stores.imageConversation.getState;
  runtime.services.fileSystem.putFile('temporary/photo.jpg', 'JPEG');
  await getConversation().startImageConversation('temporary/photo.jpg');
  return { ...runtime, getConversation };
}

test('prefills a photo before its first question', async () => {
  const { getConversation, context, engine } = await startWithPhoto();

  getConversation().prefillWhileVisible(context.disposeSignal);
  await flushPromises();

  expect(engine.prefills[0].messages).toMatchObject([
    { text: '', media: { kind: 'image' } },
  ]);
});

test('keeps the photo in the prompt when its turn is dropped', async () => {
  const { getConversation, engine } = await startWithPhoto({
    contextLength: 512,
  });

  for (const question of ['First', 'Second', 'Third']) {
    engine.queueReply(createWords('say', 60));
    await getConversation().sendMessage(question);
  }

  expect(engine.requests[2].prompt.messages).toMatchObject([
    { text: 'Third', media: { kind: 'image' } },
  ]);
});

test("finds the photo after the app's directory has moved", async () => {
  const { getConversation, restart, model } = await startWithPhoto();
  await getConversation().sendMessage('What is this?');
  const { stores, context } = restart(services =>
    services.fileSystem.moveRoot('/moved'),
  );
  await context.modelSession.load(model);

  stores.imageConversation
    .getState()
    .openConversation(getConversation().conversation.id);
  await stores.imageConversation.getState().sendMessage('What colour is it?');

  expect(stores.imageConversation.getState().messages.at(-1).status).toBe(
    'done',
  );
});

test('deletes the photo with its conversation', async () => {
  const { getConversation, services } = await startWithPhoto();
  await getConversation().sendMessage('What is this?');

  await getConversation().deleteConversation(getConversation().conversation.id);

  expect(services.fileSystem.getPaths('images')).toEqual([]);
});

test('keeps the photo of a conversation when a new one starts', async () => {
  const { getConversation, services } = await startWithPhoto();
  await getConversation().sendMessage('What is this?');

  getConversation().startConversation();

  expect(services.fileSystem.getPaths('images')).toHaveLength(1);
});

test('deletes a photo that is abandoned without a question', async () => {
  const { getConversation, services } = await startWithPhoto();

  getConversation().startConversation();

  expect(services.fileSystem.getPaths('images')).toEqual([]);
});

test('keeps no photo whose record cannot be saved', async () => {
  const { stores, services } = await startRuntimeWithModel();
  services.fileSystem.putFile('temporary/photo.jpg', 'JPEG');
  services.storage.isWriteFailing = true;

  await expect(
    stores.imageConversation
      .getState()
      .startImageConversation('temporary/photo.jpg'),
  ).rejects.toMatchObject({ code: 'saveFailed' });

  expect(services.fileSystem.getPaths('images')).toEqual([]);
});
