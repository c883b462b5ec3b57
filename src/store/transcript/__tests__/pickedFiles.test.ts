import { createDeferred } from '../../../../dev/standIns/deferred';
import { createWavFile, parseWavFile } from '../../../../dev/standIns/wavFiles';
import { startScribe } from '../../../../test/helpers/audioScribe';
import { flushPromises } from '../../../../test/helpers/testRuntime';

function getMediaPaths({ fileSystem }) {
  return [...fileSystem.getPaths('audio'), ...fileSystem.getPaths('temporary')];
}

test('stores 24-bit stereo at 48 kHz as the same audio as 16 kHz mono', async () => {
  const { services, pickWavFile, getState } = await startScribe();
  await pickWavFile({ durationSec: 1 });

  await pickWavFile({
    durationSec: 1,
    sampleRate: 48_000,
    channelCount: 2,
    bitsPerSample: 24,
  });

  const [converted, original] = await Promise.all(
    getState().transcripts.map(async ({ audioUri }) =>
      parseWavFile(await services.fileSystem.readBytes(audioUri)),
    ),
  );
  const differences = Array.from({ length: 16_000 }, (_, index) =>
    Math.abs(converted.readSample(index, 0) - original.readSample(index, 0)),
  );
  expect(converted).toMatchObject({
    sampleRate: 16_000,
    channelCount: 1,
    frameCount: 16_000,
  });
  expect(Math.max(...differences)).toBeLessThan(0.0001);
});

test.each(['Memo.mp3', 'Memo', '../Memo.WAV'])(
  'opens a WAV file that is named %s',
  async name => {
    const { pickWavFile, getTranscript } = await startScribe();

    await pickWavFile({ durationSec: 1 }, name);

    expect(getTranscript()).toMatchObject({ fileName: name, durationSec: 1 });
  },
);

test('keeps only the chunk files of a picked file', async () => {
  const { services, pickWavFile, getTranscript } = await startScribe();

  await pickWavFile({ durationSec: 35 });

  const { id } = getTranscript();
  expect(getMediaPaths(services)).toEqual([
    `audio/${id}-0.wav`,
    `audio/${id}-1.wav`,
  ]);
});

test('refuses a file above 30 minutes before decoding it', async () => {
  const { services, pickWavFile, getState } = await startScribe();
  const decode = jest.spyOn(services.audioDecoder, 'decode');

  await pickWavFile({ durationSec: 1865, sampleRate: 10 });

  expect(getState().capture.error).toMatchObject({
    code: 'audioTooLong',
    values: { duration: '31:05', limitMinutes: 30 },
  });
  expect(decode).not.toHaveBeenCalled();
});

test('refuses a file above 30 minutes whose container states less', async () => {
  const { services, pickWavFile, getState } = await startScribe();
  services.audioDecoder.getDurationSec = async () => 60;

  await pickWavFile({ durationSec: 1865, sampleRate: 10 });

  expect(getState().capture.error.code).toBe('audioTooLong');
});

test.each([
  ['a document', 'audioUnsupported', '%PDF-1.7', undefined],
  ['an empty file', 'audioUnsupported', '', undefined],
  [
    'a truncated file',
    'audioUnreadable',
    createWavFile({ durationSec: 1 }).subarray(0, 30),
    undefined,
  ],
  [
    'a silent file',
    'audioSilent',
    createWavFile({ durationSec: 1, getSample: () => 0 }),
    undefined,
  ],
  ['a file of 3 GB', 'audioFileTooLarge', '', 3e9],
])(
  'refuses %s with %s and leaves nothing behind',
  async (_, code, content, sizeBytes) => {
    const { services, getState } = await startScribe();
    services.pickers.queueResult(
      services.fileSystem.addExternalFile('Memo.wav', content, sizeBytes),
    );

    await getState().pickRecording();

    expect([getState().capture.error.code, getMediaPaths(services)]).toEqual([
      code,
      [],
    ]);
  },
);

test('removes the written chunks when the disk fills up midway', async () => {
  const { services, pickWavFile, getState } = await startScribe();
  services.fileSystem.setFreeBytes(1_500_000);

  await pickWavFile({ durationSec: 70, sampleRate: 1000 });

  expect([getState().capture.error.code, getMediaPaths(services)]).toEqual([
    'saveFailed',
    [],
  ]);
});

test('leaves nothing behind when the import is cancelled', async () => {
  const { services, pickWavFile, getState } = await startScribe();
  const { decode } = services.audioDecoder;
  const heldCall = createDeferred();
  services.audioDecoder.decode = (...args) =>
    heldCall.promise.then(() => decode(...args));
  await pickWavFile({ durationSec: 1 });

  getState().cancelCapture();
  heldCall.resolve();
  await flushPromises();

  expect([
    getState().capture,
    getState().transcripts,
    getMediaPaths(services),
  ]).toEqual([{ status: 'idle' }, [], []]);
});

test('returns to idle when the picker is dismissed', async () => {
  const { getState } = await startScribe();

  await getState().pickRecording();

  expect(getState().capture).toEqual({ status: 'idle' });
});
