import { readFileSync } from 'node:fs';
import { render, screen, userEvent } from '@testing-library/react-native';
import { startHostServer } from '../../dev/hosts/hostServer';
import { serveFile } from '../../dev/hosts/serveFile';
import { App } from '../../src/app/App';
import { pressButton, sendMessage } from '../helpers/chatActions';
import { actAndFlush, openTask, pressTile } from '../helpers/renderApp';
import { completionLog } from './harness/completionLog';
import { createEngineServices } from './harness/engineApp';
import {
  computeSha256,
  createTestCatalogEntry,
  installModelFiles,
  TEST_MODEL_NAME,
} from './harness/modelInstallation';
import { addCleanup } from './harness/testEngine';
import { getScriptedModelPath, getTestModelPath } from './models/testModels';

const WAIT = { timeout: 60_000 };

/** A fresh install whose catalog offers `weights` from a local server. */
async function createServicesWithCatalog(weights: string) {
  const bytes = readFileSync(weights);
  const server = await startHostServer([request => serveFile(request, bytes)]);
  addCleanup(server.close);
  const services = createEngineServices(server.url);
  const entry = createTestCatalogEntry({ weights }, () => computeSha256(bytes));
  return {
    ...services,
    config: { ...services.config, bundledCatalog: [entry] },
  };
}

async function launchApp(services) {
  addCleanup(render(<App services={services} />).unmount);
  await actAndFlush();
  return userEvent.setup();
}

test('downloads a model, loads it, and shows its reasoning and then its answer', async () => {
  const reply = '<|channel>thought\nTwo plus two.<channel|>It is four.';
  const services = await createServicesWithCatalog(
    getScriptedModelPath({ reply }),
  );
  const user = await launchApp(services);
  await pressTile(user, 'AI Chat');
  await pressButton(user, 'Go to Models');
  await pressButton(user, `Download ${TEST_MODEL_NAME}`);
  await pressButton(user, 'Download');
  await screen.findByText('Ready', {}, WAIT);
  await pressButton(user, 'Back');
  await pressButton(user, 'Back');
  await openTask(user, 'AI Chat', TEST_MODEL_NAME);
  await user.press(
    await screen.findByRole('switch', { name: 'Thinking' }, WAIT),
  );

  await sendMessage(user, 'What is 2 + 2?');

  await screen.findByText('It is four.', {}, WAIT);
  await screen.findByRole('button', { name: 'Send' }, WAIT);
  await pressButton(user, 'Reasoning');
  expect(screen.getAllByText(/Two plus two|It is four/)).toEqual([
    screen.getByText('Two plus two.'),
    screen.getByText('It is four.'),
  ]);
  expect(completionLog.getLastGeneration().params.prompt).toContain(
    '<|think|>',
  );
});

test('Stop keeps the partial answer on the screen', async () => {
  const services = createEngineServices();
  installModelFiles(
    services,
    {
      weights: getTestModelPath('twoLetter'),
      drafter: getTestModelPath('drafter'),
    },
    // The reply takes seconds, which leaves time to press Stop.
    {
      contextLength: 8192,
      recommendedParams: { temperature: 0, maxTokens: 4096 },
    },
  );
  const user = await launchApp(services);
  await openTask(user, 'AI Chat', TEST_MODEL_NAME);
  await screen.findByRole('switch', { name: 'Thinking' }, WAIT);
  await sendMessage(user, 'Go on');
  await screen.findByText(/^[ab]{8,}/, {}, WAIT);

  await pressButton(user, 'Stop');

  expect(screen.getByText(/^[ab]{8,}/)).toBeOnTheScreen();
  expect(screen.getByText(/Stopped/)).toBeOnTheScreen();
});
