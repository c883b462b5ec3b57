import { screen } from '@testing-library/react-native';
import { saveSampleTranscript } from '../../../../dev/samples/audio';
import { enterText, pressButton } from '../../../../test/helpers/chatActions';
import { renderTask } from '../../../../test/helpers/renderApp';
import { createTestServices } from '../../../../test/helpers/testServices';
import {
  PHONE_WINDOW,
  setWindowSize,
} from '../../../../test/helpers/windowSize';

async function searchTranscripts(texts, query) {
  setWindowSize(PHONE_WINDOW);
  const services = createTestServices();
  for (const text of texts) {
    await saveSampleTranscript(services, { durationSec: 0.5, texts: [text] });
  }
  const { user } = await renderTask('Audio Scribe', { services });
  await pressButton(user, 'Transcripts');
  enterText('Search transcripts', query);
}

test('finds the oldest of 100 transcripts', async () => {
  await searchTranscripts(['Café visit', ...Array(99).fill('Note')], 'cafe');

  expect(await screen.findByText('Café visit')).toBeOnTheScreen();
});

test('reports no match only after the last page was searched', async () => {
  await searchTranscripts(Array(100).fill('Note'), 'cafe');

  expect(screen.queryByText('Nothing found')).not.toBeOnTheScreen();
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
