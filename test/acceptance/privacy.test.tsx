import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { queueWavFile } from '../helpers/audioScribe';
import { enterText, pressButton, sendMessage } from '../helpers/chatActions';
import { renderCalls } from '../helpers/commandReplies';
import { PHOTO_FIELD_LABEL, takePhoto } from '../helpers/photoActions';
import { renderTask } from '../helpers/renderApp';
import { createTestServices } from '../helpers/testServices';
import { PHONE_WINDOW, setWindowSize } from '../helpers/windowSize';

const PRIVATE_WORD = 'marzipan';
const QUESTION = `Tell me about ${PRIVATE_WORD}`;
const ANSWER = `All about ${PRIVATE_WORD}.`;

function createSender(fieldLabel) {
  return ({ user }) => sendMessage(user, QUESTION, fieldLabel);
}

const TASKS = [
  { tile: 'AI Chat', submit: createSender('Message') },
  { tile: 'Agent Skills', submit: createSender('Ask with skills') },
  {
    tile: 'Ask Image',
    async submit(app) {
      await takePhoto(app);
      await createSender(PHOTO_FIELD_LABEL)(app);
    },
  },
  {
    tile: 'Audio Scribe',
    async submit({ user, services }) {
      queueWavFile(services, { durationSec: 2 });
      await pressButton(user, 'Pick a recording');
    },
  },
  {
    tile: 'Prompt Lab',
    async submit({ user }) {
      enterText('Your text', QUESTION);
      await pressButton(user, 'Run');
    },
  },
  {
    tile: 'Mobile Actions',
    submit: createSender('Tell your phone what to do'),
    reply: renderCalls(['turn_on_flashlight']),
    expectedText: 'Turn on',
  },
  {
    tile: 'Tiny Garden',
    submit: createSender('Plant, water or harvest'),
    reply: renderCalls(['plant_seed', { seed: 'rose', plots: [1] }]),
    expectedText: /^Planted/,
  },
];

async function completeTask(
  { tile, submit, reply = ANSWER, expectedText = ANSWER },
  isOnline,
) {
  const services = createTestServices();
  services.network.setStatus({ isOnline });
  const app = await renderTask(tile, { services });
  app.engine.queueReply(reply);
  await submit(app);
  await screen.findByText(expectedText);
  return services;
}

beforeEach(() => setWindowSize(PHONE_WINDOW));
afterEach(() => jest.restoreAllMocks());

describe.each(TASKS)('$tile', task => {
  test.each([
    ['offline', false],
    ['online', true],
  ])('gives its result %s without a request', async (_label, isOnline) => {
    const services = await completeTask(task, isOnline);

    expect(services.transport.requests).toEqual([]);
  });

  test('logs neither the prompt nor the reply', async () => {
    const spies = ['debug', 'log', 'info', 'warn', 'error'].map(method =>
      jest.spyOn(console, method),
    );

    await completeTask(task, false);

    const loggedValues = spies.flatMap(spy => spy.mock.calls);
    expect(inspect(loggedValues, { depth: 6 })).not.toContain(PRIVATE_WORD);
  });
});
