import { captureState } from '../helpers/captureState';
import {
  expect,
  getButton,
  launchApp,
  openTask,
  test,
} from '../helpers/preview';

async function openAudioScribe(page, scenarios = ['history']) {
  await launchApp(page, scenarios);
  await openTask(page, 'Audio Scribe');
}

async function recordSpeech(page, durationSec) {
  await getButton(page, 'Start recording').click();
  await page.waitForFunction(() => window.standIns.recorder.isRecording());
  await page.evaluate(
    seconds => window.standIns.recorder.emitAudio(seconds),
    durationSec,
  );
}

test('audio: recording', async ({ page }) => {
  await openAudioScribe(page);
  await recordSpeech(page, 19);
  await captureState(page, 'audio-recording', () =>
    page.getByRole('radio', { name: 'Transcribe' }).scrollIntoViewIfNeeded(),
  );

  await page.evaluate(() => window.standIns.recorder.interrupt());
  await expect(
    page.getByRole('heading', { name: 'Transcript', exact: true }),
  ).toBeVisible();
  await captureState(page, 'audio-interrupted');
});

test('audio: first use and languages', async ({ page }) => {
  await openAudioScribe(page, ['library']);
  await captureState(page, 'audio-empty');

  await page.getByRole('radio', { name: 'Translate' }).click();
  await captureState(page, 'audio-translate');

  await getButton(page, 'Translate into').click();
  await captureState(page, 'audio-languages');
});

test('audio: a long file', async ({ page }) => {
  await openAudioScribe(page);
  await page.evaluate(() => {
    const { engine } = window.standIns;
    engine.queueReply(
      'Pick up the seedlings on Thursday, and ask whether the greenhouse order has shipped.',
    );
    void engine
      .queueManualReply()
      .emitTokens(['If the weather holds, we can plant']);
  });
  await getButton(page, 'Pick a recording').click();
  await expect(page.getByText('Part 2 of 3')).toBeVisible();
  await captureState(page, 'audio-streaming');

  await getButton(page, 'Stop').click();
  await captureState(page, 'audio-stopped');

  await page.evaluate(() => window.standIns.engine.failNext('generate'));
  await getButton(page, 'Resume').click();
  await expect(page.getByText('One part failed')).toBeVisible();
  await captureState(page, 'audio-failed-part');

  await getButton(page, 'Retry').click();
  await getButton(page, 'Play from 0:30').click();
  await captureState(page, 'audio-playing');

  await getButton(page, 'Delete').click();
  await captureState(page, 'audio-delete');
});

test('audio: saved transcripts', async ({ page }) => {
  await openAudioScribe(page);
  await getButton(page, 'Transcripts').click();
  await captureState(page, 'audio-history');

  await page.getByRole('searchbox').fill('submarine');
  await captureState(page, 'audio-no-match');
});

test('audio: problems', async ({ page }) => {
  await openAudioScribe(page, ['library', 'deniedPermissions']);
  await getButton(page, 'Start recording').click();
  await captureState(page, 'audio-denied');

  await page.evaluate(() => {
    const { pickers, fileSystem } = window.standIns;
    pickers.queueResult(fileSystem.addExternalFile('Notes.mp3', 'Not audio'));
  });
  await getButton(page, 'Pick a recording').click();
  await captureState(page, 'audio-refused-file');

  await page.evaluate(() => {
    window.standIns.audioDecoder.decode = () => new Promise(() => {});
  });
  await getButton(page, 'Pick a recording').click();
  await captureState(page, 'audio-importing');

  await getButton(page, 'Cancel').click();
  await page.evaluate(() => {
    window.standIns.permissions.results.microphone = 'granted';
    window.standIns.fileSystem.setFreeBytes(0);
  });
  await recordSpeech(page, 30);
  await captureState(page, 'audio-unsaved');
});

test('audio: no model', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Audio Scribe').click();
  await captureState(page, 'audio-no-model');

  await getButton(page, 'Transcripts').click();
  await captureState(page, 'audio-empty-history');
});
