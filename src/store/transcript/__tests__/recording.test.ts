import { parseWavFile } from '../../../../dev/standIns/wavFiles';
import { startScribe } from '../../../../test/helpers/audioScribe';
import { flushPromises } from '../../../../test/helpers/testRuntime';

test('stops by itself at exactly 30 s of samples', async () => {
  const { services, recordSpeech, getTranscript } = await startScribe();

  await recordSpeech(30.4);

  expect(services.recorder.isRecording()).toBe(false);
  expect(
    parseWavFile(await services.fileSystem.readBytes(getTranscript().audioUri))
      .frameCount,
  ).toBe(480_000);
});

test('keeps the buffer that arrives while the recorder stops', async () => {
  const { services, recordSpeech, getState, getTranscript } =
    await startScribe();
  const { stop, emitAudio } = services.recorder;
  services.recorder.stop = () => {
    emitAudio(0.5);
    return stop();
  };
  await recordSpeech(2);

  getState().finishRecording();
  await flushPromises();

  expect(getTranscript().durationSec).toBe(2.5);
});

test.each([
  ['a call', services => services.recorder.interrupt()],
  ['an app switch', services => services.lifecycle.setForeground(false)],
])('saves the speech before %s', async (_, interruptRecording) => {
  const { services, recordSpeech, getTranscript } = await startScribe();
  await recordSpeech(4);

  interruptRecording(services);
  await flushPromises();

  expect(getTranscript()).toMatchObject({
    durationSec: 4,
    wasInterrupted: true,
  });
});

test.each([
  ['silent', 'audioSilent', 3, () => 0],
  ['very short', 'audioTooShort', 0.1, undefined],
])(
  'refuses a %s recording without keeping a file',
  async (_, code, durationSec, getSample) => {
    const { services, recordSpeech, getState } = await startScribe();
    await recordSpeech(durationSec, getSample);

    getState().finishRecording();
    await flushPromises();

    expect(getState().capture).toMatchObject({
      status: 'failed',
      error: { code },
      hasUnsavedRecording: false,
    });
    expect(services.fileSystem.getPaths('audio')).toEqual([]);
  },
);

test('stores nothing for a discarded recording', async () => {
  const { services, recordSpeech, getState } = await startScribe();
  await recordSpeech(3);

  getState().cancelCapture();
  await flushPromises();

  expect([
    services.recorder.isRecording(),
    getState().transcripts,
    services.fileSystem.getPaths('audio'),
  ]).toEqual([false, [], []]);
});

test.each([
  [
    'audio',
    (services, isFull) => services.fileSystem.setFreeBytes(isFull ? 0 : 1e9),
  ],
  ['record', (services, isFull) => (services.storage.isWriteFailing = isFull)],
])(
  'saves a recording on a retry after its %s could not be written',
  async (_, setDiskFull) => {
    const { services, recordSpeech, getState, getTranscript } =
      await startScribe();
    setDiskFull(services, true);
    await recordSpeech(30);
    expect(getState().capture).toMatchObject({
      error: { code: 'saveFailed' },
      hasUnsavedRecording: true,
    });

    setDiskFull(services, false);
    await getState().retrySaveRecording();

    expect(services.fileSystem.getPaths('audio')).toEqual([
      getTranscript().audioUri,
    ]);
  },
);

test('saves a recording whose model was unloaded meanwhile', async () => {
  const { context, recordSpeech, getState, getTranscript } =
    await startScribe();
  await recordSpeech(3);
  await context.modelSession.unload();

  getState().finishRecording();
  await flushPromises();

  expect(getTranscript().chunks).toMatchObject([{ status: 'pending' }]);
});

test('reports a microphone that cannot start', async () => {
  const { services, getState } = await startScribe();
  services.recorder.start = () => Promise.reject(new Error('In use'));

  await getState().startRecording();

  expect(getState().capture).toMatchObject({
    error: { code: 'recordingFailed' },
  });
});

test('asks for the microphone once on a double press', async () => {
  const { services, getState } = await startScribe();

  void getState().startRecording();
  await getState().startRecording();

  expect(services.permissions.requests).toEqual(['microphone']);
});

test('keeps the screen on only until the work has ended', async () => {
  const { services, recordSpeech, getState } = await startScribe();
  await recordSpeech(3);
  expect(services.display.isKeptAwake).toBe(true);

  getState().finishRecording();
  await flushPromises();

  expect(services.display.isKeptAwake).toBe(false);
});

test('loads the projector while the user is still speaking', async () => {
  const { engine, recordSpeech } = await startScribe();

  await recordSpeech(1);

  expect(engine.calls).toEqual(['load', 'loadProjector']);
});
