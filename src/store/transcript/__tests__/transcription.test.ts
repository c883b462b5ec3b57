import { getSpeechLikeSample } from '../../../../dev/standIns/wavFiles';
import {
  addScribeControls,
  startScribe,
} from '../../../../test/helpers/audioScribe';
import {
  flushPromises,
  getNoticeError,
} from '../../../../test/helpers/testRuntime';
import {
  createTestServices,
  installModel,
} from '../../../../test/helpers/testServices';

const THREE_CHUNKS = { durationSec: 70, sampleRate: 1000 };

function getStatuses(transcript) {
  return transcript.chunks.map(chunk => chunk.status);
}

function getRequestedChunks(engine) {
  return engine.requests.map(({ prompt }) =>
    Number(/(\d+)\.wav$/.exec(prompt.messages[0].media.path)[1]),
  );
}

/** The first chunk is done, and the second has streamed "Tw". */
async function startSecondChunk(setup?) {
  const scribe = await startScribe(setup);
  scribe.engine.queueReply('One.');
  const reply = scribe.engine.queueManualReply();
  await scribe.pickWavFile(THREE_CHUNKS);
  await reply.emitTokens(['Tw']);
  return scribe;
}

test('joins the chunks of a 95 s file in order', async () => {
  const { engine, pickWavFile, getTranscript } = await startScribe();
  engine.queueReply('One.', ' Two.\n', 'Three.', 'Four.');

  await pickWavFile({ durationSec: 95, sampleRate: 1000 });

  expect([getRequestedChunks(engine), getTranscript().text]).toEqual([
    [0, 1, 2, 3],
    'One. Two. Three. Four.',
  ]);
});

test('asks for the transcription with thinking off and without sampling', async () => {
  const { engine, pickWavFile } = await startScribe();

  await pickWavFile({ durationSec: 1 });

  expect(engine.requests[0]).toMatchObject({
    prompt: {
      isThinkingEnabled: false,
      messages: [{ text: expect.stringContaining('in its original language') }],
    },
    params: { temperature: 0 },
  });
});

test('asks only for the translation in the mode translate', async () => {
  const { engine, pickWavFile, getState } = await startScribe();
  getState().setOptions({ mode: 'translate', targetLang: 'ja' });

  await pickWavFile({ durationSec: 1 });

  expect(engine.requests[0].prompt.messages[0].text).toBe(
    'Translate the following speech segment into Japanese. Write only the translation, with no comment.',
  );
});

test('gives the model no silent chunk', async () => {
  const { engine, pickWavFile } = await startScribe();

  await pickWavFile({
    ...THREE_CHUNKS,
    getSample: timeSec =>
      timeSec >= 30 && timeSec < 60 ? 0 : getSpeechLikeSample(timeSec),
  });

  expect(getRequestedChunks(engine)).toEqual([0, 2]);
});

test('keeps the partial text after a stop', async () => {
  const { getState, getTranscript } = await startSecondChunk();

  await getState().stopTranscription();

  expect([getTranscript().text, getStatuses(getTranscript())]).toEqual([
    'One. Tw',
    ['done', 'pending', 'pending'],
  ]);
});

test('resumes at the stopped chunk and replaces its partial text', async () => {
  const { engine, getState, getTranscript } = await startSecondChunk();
  await getState().stopTranscription();
  engine.queueReply('Two.', 'Three.');

  await getState().runTranscription(getTranscript().id);

  expect(getTranscript().text).toBe('One. Two. Three.');
});

test('resumes after the app was killed', async () => {
  const { restart, model } = await startSecondChunk();
  const { engine, stores, getState, getTranscript } =
    addScribeControls(restart());
  await stores.session.getState().loadModel(model);
  getState().loadTranscripts(1);
  engine.queueReply('Two.', 'Three.');

  await getState().runTranscription(getTranscript().id);

  expect(getTranscript().text).toBe('One. Two. Three.');
});

test('continues by itself after an app switch', async () => {
  const { engine, services, getTranscript } = await startSecondChunk();
  services.lifecycle.setForeground(false);
  await flushPromises();
  engine.queueReply('Two.', 'Three.');

  services.lifecycle.setForeground(true);
  await flushPromises();

  expect(getTranscript().text).toBe('One. Two. Three.');
});

test('gives no audio to a model that replaced its own', async () => {
  const services = createTestServices();
  const textModel = installModel(services, 'gemma-3-1b');
  const { stores, getState, getTranscript } = await startSecondChunk({
    services,
  });

  await stores.session.getState().loadModel(textModel);
  await flushPromises();

  expect([getState().job, getStatuses(getTranscript())]).toEqual([
    null,
    ['done', 'pending', 'pending'],
  ]);
});

test('goes on past a failed chunk', async () => {
  const { engine, pickWavFile, getTranscript } = await startScribe();
  engine.queueReply('One.', { error: new Error('Decode failed') }, 'Three.');

  await pickWavFile(THREE_CHUNKS);

  expect(getStatuses(getTranscript())).toEqual(['done', 'failed', 'done']);
});

test('retries only the failed chunk', async () => {
  const { engine, pickWavFile, getState, getTranscript } = await startScribe();
  engine.queueReply(
    'One.',
    { error: new Error('Decode failed') },
    'Three.',
    'Two.',
  );
  await pickWavFile(THREE_CHUNKS);

  await getState().runTranscription(getTranscript().id);

  expect([getRequestedChunks(engine), getTranscript().text]).toEqual([
    [0, 1, 2, 1],
    'One. Two. Three.',
  ]);
});

test('gives up after two failures in a row', async () => {
  const { engine, pickWavFile, getTranscript } = await startScribe();
  engine.failNext('generate');
  engine.failNext('generate');

  await pickWavFile(THREE_CHUNKS);

  expect(getStatuses(getTranscript())).toEqual(['failed', 'failed', 'pending']);
});

test('gives up at once when the projector cannot be loaded', async () => {
  const { engine, pickWavFile, getTranscript } = await startScribe();
  engine.loadProjector = () => Promise.reject(new Error('Out of memory'));

  await pickWavFile(THREE_CHUNKS);

  expect(getTranscript().chunks.map(chunk => chunk.error?.code)).toEqual([
    'projectorLoadFailed',
    undefined,
    undefined,
  ]);
});

test('does not call a chunk done when it ran to the token limit', async () => {
  const { engine, pickWavFile, getTranscript } = await startScribe();
  engine.queueReply('again '.repeat(2000));

  await pickWavFile({ durationSec: 1 });

  expect(getTranscript().chunks[0]).toMatchObject({
    status: 'failed',
    error: { code: 'transcriptCutOff' },
  });
});

test('reports a text that could not be stored, and still shows it', async () => {
  const { engine, services, stores, pickWavFile, getTranscript } =
    await startScribe();
  const heldCall = engine.holdNext('generate');
  engine.queueReply('One.');
  await pickWavFile({ durationSec: 1 });

  services.storage.isWriteFailing = true;
  heldCall.resolve();
  await flushPromises();

  expect([getNoticeError({ stores }).code, getTranscript().text]).toEqual([
    'saveFailed',
    'One.',
  ]);
});
