import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript, with its patch, runs on this replacement for its native module.
const nativeModule = {
  init: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNLiveAudioStream = nativeModule;
const { createRecorder } = require('../recorder');

function emitSamples(...samples) {
  DeviceEventEmitter.emit(
    'data',
    Buffer.from(Int16Array.from(samples).buffer).toString('base64'),
  );
}

async function startRecording() {
  const listeners = { onSamples: jest.fn(), onInterruption: jest.fn() };
  const recorder = createRecorder();
  await recorder.start(listeners);
  return { recorder, ...listeners };
}

test('decodes signed 16-bit samples', async () => {
  const { onSamples } = await startRecording();

  emitSamples(-32768, 1, 32767);

  expect([...onSamples.mock.lastCall[0]]).toEqual([-32768, 1, 32767]);
});

test('delivers the buffer that arrives while it stops', async () => {
  const { recorder, onSamples } = await startRecording();
  nativeModule.stop.mockImplementationOnce(async () => emitSamples(7));

  await recorder.stop();

  expect(onSamples).toHaveBeenCalledTimes(1);
});

test('delivers no samples after an interruption', async () => {
  const { onSamples, onInterruption } = await startRecording();

  DeviceEventEmitter.emit('recordingInterruption');
  emitSamples(7);

  expect(onInterruption).toHaveBeenCalledTimes(1);
  expect(onSamples).not.toHaveBeenCalled();
});

test('rejects when the microphone cannot start', async () => {
  nativeModule.start.mockRejectedValueOnce(
    new Error('The microphone is in use'),
  );

  await expect(startRecording()).rejects.toThrow('in use');
});
