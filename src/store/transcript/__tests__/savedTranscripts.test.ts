import { saveSampleTranscript } from '../../../../dev/samples/audio';
import {
  addScribeControls,
  startScribe,
} from '../../../../test/helpers/audioScribe';
import {
  flushPromises,
  getNoticeError,
  startRuntime,
} from '../../../../test/helpers/testRuntime';
import { createTestServices } from '../../../../test/helpers/testServices';

async function startWithTranscripts(
  texts,
  prepare = (_services, _transcripts) => {},
  durationSec = 1,
) {
  const services = createTestServices();
  const transcripts = [];
  for (const text of texts) {
    transcripts.push(
      await saveSampleTranscript(services, { durationSec, texts: [text] }),
    );
  }
  prepare(services, transcripts);
  const scribe = addScribeControls(startRuntime(services));
  await flushPromises();
  return { ...scribe, transcripts };
}

function getTexts(state) {
  return state.transcripts.map(transcript => transcript.text);
}

afterEach(() => jest.useRealTimers());

test('loads the newest transcripts first, a page at a time', async () => {
  const { getState } = await startWithTranscripts(['A', 'B', 'C']);

  getState().loadTranscripts(2);
  expect(getTexts(getState())).toEqual(['C', 'B']);

  getState().loadTranscripts(4);
  expect(getTexts(getState())).toEqual(['C', 'B', 'A']);
});

test('skips an invalid record and keeps its audio', async () => {
  const { services, getState } = await startWithTranscripts(
    ['A', 'B'],
    ({ storage }, transcripts) =>
      storage.setString(`transcript/${transcripts[1].id}`, '{'),
  );

  getState().loadTranscripts(1);

  expect([
    getTexts(getState()),
    services.fileSystem.getPaths('audio').length,
  ]).toEqual([['A'], 2]);
});

test('removes at launch the audio of an import that was killed', async () => {
  const { services, transcripts } = await startWithTranscripts(
    ['A'],
    ({ fileSystem }) => fileSystem.putFile('audio/unsaved-0.wav', 'RIFF'),
  );

  expect(services.fileSystem.getPaths('audio')).toEqual([
    transcripts[0].audioUri,
  ]);
});

test('remembers the mode and the language after a restart', () => {
  const runtime = startRuntime();
  runtime.stores.transcripts
    .getState()
    .setOptions({ mode: 'translate', targetLang: 'de' });

  expect(runtime.restart().stores.transcripts.getState().options).toEqual({
    mode: 'translate',
    targetLang: 'de',
  });
});

test('deletes the audio of a deleted transcript only', async () => {
  const { services, getState, transcripts } = await startWithTranscripts([
    'A',
    'B',
  ]);

  await getState().deleteTranscript(transcripts[0].id);

  expect(services.fileSystem.getPaths('audio')).toEqual([
    transcripts[1].audioUri,
  ]);
});

test.each([
  ['deleteTranscript', (state, id) => state.deleteTranscript(id)],
  ['deleteAllTranscripts', state => state.deleteAllTranscripts()],
])('%s leaves nothing of a running transcription', async (_, deleteRecords) => {
  const { engine, services, pickWavFile, getState, getTranscript } =
    await startScribe();
  void engine.queueManualReply().emitTokens(['One']);
  await pickWavFile({ durationSec: 35, sampleRate: 1000 });

  await deleteRecords(getState(), getTranscript().id);
  await flushPromises();

  const keys = services.storage
    .getAllKeys()
    .filter(key => key.includes('transcripts'));
  expect([keys, services.fileSystem.getPaths('audio'), getState().job]).toEqual(
    [[], [], null],
  );
});

test('plays the chunks of a transcript in order, then stops', async () => {
  const { services, getState, transcripts } = await startWithTranscripts(
    ['A'],
    undefined,
    35,
  );
  jest.useFakeTimers();

  void getState().startPlayback(transcripts[0]);
  await jest.advanceTimersByTimeAsync(35_000);

  expect([services.audioPlayer.playedPaths, getState().playback]).toEqual([
    services.fileSystem.getPaths('audio'),
    null,
  ]);
});

test('counts the position from the chunk at which playback started', async () => {
  const { getState, transcripts } = await startWithTranscripts(
    ['A'],
    undefined,
    35,
  );
  jest.useFakeTimers();

  void getState().startPlayback(transcripts[0], 1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getState().playback.positionSec).toBe(32);
});

test("plays a transcript after the app's directory has moved", async () => {
  const { services, getState, transcripts } = await startWithTranscripts(
    ['A'],
    ({ fileSystem }) => fileSystem.moveRoot('/moved'),
  );

  void getState().startPlayback(transcripts[0]);
  await flushPromises();

  expect(services.audioPlayer.playingPath).toBe(transcripts[0].audioUri);
});

test('stops playing when the app leaves the foreground', async () => {
  const { services, getState, transcripts } = await startWithTranscripts(['A']);
  void getState().startPlayback(transcripts[0]);
  await flushPromises();

  services.lifecycle.setForeground(false);
  await flushPromises();

  expect([services.audioPlayer.playingPath, getState().playback]).toEqual([
    null,
    null,
  ]);
});

test('reports audio that cannot be played', async () => {
  const { services, stores, getState, transcripts } =
    await startWithTranscripts(['A']);
  await services.fileSystem.remove(transcripts[0].audioUri);

  await getState().startPlayback(transcripts[0]);

  expect(getNoticeError({ stores }).code).toBe('playbackFailed');
});
