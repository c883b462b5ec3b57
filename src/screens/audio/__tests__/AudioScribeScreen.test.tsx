import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { saveSampleTranscript } from '../../../../dev/samples/audio';
import { queueWavFile } from '../../../../test/helpers/audioScribe';
import { pressButton } from '../../../../test/helpers/chatActions';
import {
  actAndFlush,
  pressTile,
  renderApp,
  renderTask,
} from '../../../../test/helpers/renderApp';
import { createTestServices } from '../../../../test/helpers/testServices';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../../test/helpers/windowSize';

const THREE_CHUNKS = { durationSec: 70, sampleRate: 1000 };

async function startRecording(durationSec, reply = 'Water the basil.') {
  const app = await renderTask('Audio Scribe');
  app.engine.queueReply(reply);
  await pressButton(app.user, 'Start recording');
  await actAndFlush(() => app.services.recorder.emitAudio(durationSec));
  return app;
}

async function recordTranscript(reply?) {
  const app = await startRecording(3, reply);
  await pressButton(app.user, 'Finish recording');
  return app;
}

async function createServicesWithTranscripts(texts) {
  const services = createTestServices();
  for (const text of texts) {
    await saveSampleTranscript(services, { durationSec: 1, texts: [text] });
  }
  return services;
}

beforeEach(() => setWindowSize(PHONE_WINDOW));

test('shows the text of a recording', async () => {
  await recordTranscript();

  expect(screen.getByText('Water the basil.')).toBeOnTheScreen();
});

test('counts down the last seconds of a recording', async () => {
  await startRecording(24.5);

  expect(screen.getByText('6 s left')).toBeOnTheScreen();
});

test('copies the text', async () => {
  const { user, services } = await recordTranscript();

  await pressButton(user, 'Copy');

  expect(services.clipboard.text).toBe('Water the basil.');
});

test('shares the text', async () => {
  const { user, services } = await recordTranscript();

  await pressButton(user, 'Share');

  expect(services.sharing.texts).toEqual(['Water the basil.']);
});

test('announces a finished transcript once', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();

  await recordTranscript();

  expect(announce.mock.calls).toEqual([['Transcript finished']]);
});

test('says so when the model found no speech', async () => {
  await recordTranscript('');

  expect(screen.getByText('No speech was found.')).toBeOnTheScreen();
});

test('explains a recording that a call ended', async () => {
  const { services } = await startRecording(3);

  await actAndFlush(services.recorder.interrupt);

  expect(
    screen.getByText(/A call or an app switch ended this recording/),
  ).toBeOnTheScreen();
});

test('goes back from a transcript to the recorder', async () => {
  const { user } = await recordTranscript();

  await pressButton(user, 'Back');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

test('turns the microphone off and saves the recording when the user leaves', async () => {
  const { user, services } = await startRecording(3);

  await pressButton(user, 'Back');

  expect([
    services.recorder.isRecording(),
    services.fileSystem.getPaths('audio').length,
  ]).toEqual([false, 1]);
});

test('translates into a language that was found by its own name', async () => {
  const { user, services } = await renderTask('Audio Scribe');
  await user.press(screen.getByRole('radio', { name: 'Translate' }));
  await pressButton(user, 'Translate into English');
  await user.paste(screen.getByRole('searchbox'), 'espanol');
  await user.press(screen.getByRole('radio', { name: 'Spanish' }));
  queueWavFile(services, { durationSec: 1 });

  await pressButton(user, 'Pick a recording');

  expect(
    screen.getByRole('heading', { name: 'Spanish translation' }),
  ).toBeOnTheScreen();
});

test('streams a long file with its progress', async () => {
  const { user, services, engine } = await renderTask('Audio Scribe');
  engine.queueReply('One.');
  void engine.queueManualReply().emitTokens(['Half of two']);
  queueWavFile(services, THREE_CHUNKS);

  await pressButton(user, 'Pick a recording');

  expect(screen.getByText('Half of two')).toBeOnTheScreen();
  expect(screen.getByText('Part 2 of 3')).toBeOnTheScreen();
});

test('fills in a failed part on Retry', async () => {
  const { user, services, engine } = await renderTask('Audio Scribe');
  engine.queueReply(
    'One.',
    { error: new Error('Decode failed') },
    'Three.',
    'Two.',
  );
  queueWavFile(services, THREE_CHUNKS);
  await pressButton(user, 'Pick a recording');
  expect(screen.getByText('One part failed')).toBeOnTheScreen();

  await pressButton(user, 'Retry');

  expect(
    screen.getAllByText(/^(One|Two|Three)\.$/).map(text => text.props.children),
  ).toEqual(['One.', 'Two.', 'Three.']);
});

test('names the limit when a file is too long', async () => {
  const { user, services } = await renderTask('Audio Scribe');
  queueWavFile(services, { durationSec: 2700, sampleRate: 10 });

  await pressButton(user, 'Pick a recording');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /lasts 45:00, and the limit is 30 minutes/,
  );
});

describe('with the microphone denied', () => {
  async function denyMicrophone() {
    const app = await renderTask('Audio Scribe');
    app.services.permissions.results.microphone = 'denied';
    await pressButton(app.user, 'Start recording');
    return app;
  }

  test('offers the file picker', async () => {
    const { user, services, engine } = await denyMicrophone();
    engine.queueReply('From a file.');
    queueWavFile(services, { durationSec: 1 });

    await pressButton(user, 'Pick a recording');

    expect(screen.getByText('From a file.')).toBeOnTheScreen();
  });

  test('opens the system settings', async () => {
    const { user, services } = await denyMicrophone();

    await pressButton(user, 'Open settings');

    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});

test('finds a transcript beyond the first page, whatever the case and accents', async () => {
  const services = await createServicesWithTranscripts([
    'Meet at the Café',
    ...Array(70).fill('Other'),
  ]);
  const { user } = await renderTask('Audio Scribe', { services });
  await pressButton(user, 'See all');

  await user.paste(screen.getByRole('searchbox'), 'cafe MEET');

  expect(screen.getByText('Meet at the Café')).toBeOnTheScreen();
});

test('opens and plays a saved transcript without a model', async () => {
  const { user, services } = await renderApp(
    await createServicesWithTranscripts(['Saved words']),
  );
  await pressTile(user, 'Audio Scribe');
  await pressButton(user, 'Transcripts');
  await pressButton(user, /Saved words/);

  await pressButton(user, 'Play');

  expect(services.audioPlayer.playedPaths).toHaveLength(1);
});

test('deletes a transcript after a confirmation', async () => {
  const { user } = await recordTranscript();

  await pressButton(user, 'Delete');
  expect(screen.getByText('Delete this transcript?')).toBeOnTheScreen();
  await pressButton(user, 'Delete');

  expect(screen.queryByText('Water the basil.')).not.toBeOnTheScreen();
});

test('shows the recorder beside the transcript on a tablet', async () => {
  setWindowSize(TABLET_WINDOW);

  await recordTranscript();

  expect(
    screen.getByRole('button', { name: 'Start recording' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Transcript' })).toBeOnTheScreen();
});
