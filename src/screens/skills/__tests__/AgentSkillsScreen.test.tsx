import { screen } from '@testing-library/react-native';
import nightWalk from '../../../../docs/examples/night-walk.json';
import recipeCard from '../../../../docs/examples/recipe-card.json';
import weather from '../../../../docs/examples/weather.json';
import { pressButton } from '../../../../test/helpers/chatActions';
import { actAndFlush, openTask } from '../../../../test/helpers/renderApp';
import { createToolReply } from '../../../../test/helpers/skillRuntime';
import {
  askWithSkills,
  renderAgentSkills,
} from '../../../../test/helpers/skillScreens';
import {
  PHONE_WINDOW,
  setWindowSize,
} from '../../../../test/helpers/windowSize';

const QUESTION = 'Who designed the Eiffel Tower?';

beforeEach(() => setWindowSize(PHONE_WINDOW));

function disconnectNetwork(services) {
  return actAndFlush(() => services.network.setStatus({ isOnline: false }));
}

async function reopenConversation(app, prepare) {
  const restartedApp = await app.restart(prepare);
  await openTask(restartedApp.user, 'Agent Skills');
  await pressButton(restartedApp.user, 'History');
  await pressButton(restartedApp.user, /^Who designed/);
  return restartedApp;
}

describe('Wikipedia card', () => {
  test('says "Needs internet" offline, and the model still answers', async () => {
    const { user, services } = await renderAgentSkills();
    await disconnectNetwork(services);

    await askWithSkills(user, QUESTION);

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByText(/answer from memory/)).toBeOnTheScreen();
  });

  test('names the cause of an error under "Needs internet"', async () => {
    const { user } = await renderAgentSkills();

    await askWithSkills(user, 'Look up 404');

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(
      screen.getByText('en.wikipedia.org answered with error 404.'),
    ).toBeOnTheScreen();
  });

  test('opens the article', async () => {
    const { user, services } = await renderAgentSkills();
    await askWithSkills(user, QUESTION);

    await pressButton(user, 'Open the article Eiffel Tower');

    expect(services.links.openedUrls).toEqual([
      'https://en.wikipedia.org/wiki/Eiffel_Tower',
    ]);
  });

  test('reappears in history with its picture, without a request', async () => {
    const app = await renderAgentSkills();
    await askWithSkills(app.user, QUESTION);

    const { services } = await reopenConversation(app);

    expect(
      screen.getByRole('img', { name: 'Picture of Eiffel Tower' }),
    ).toBeOnTheScreen();
    expect(services.transport.requests).toEqual([]);
  });

  test('becomes a plain step when its stored payload is invalid', async () => {
    const app = await renderAgentSkills();
    await askWithSkills(app.user, QUESTION);

    await reopenConversation(app, ({ storage }) =>
      storage
        .getAllKeys()
        .forEach(key =>
          storage.setString(
            key,
            storage
              .getString(key)
              .replace('"kind":"article"', '"kind":"unknown"'),
          ),
        ),
    );

    expect(screen.getByText('Done')).toBeOnTheScreen();
    expect(screen.getByText(/^Two engineers/)).toBeOnTheScreen();
  });
});

describe('map card', () => {
  async function renderMapCard() {
    const app = await renderAgentSkills();
    app.services.device.platform = 'android';
    app.engine.queueReply(
      createToolReply('show_map', { query: 'Café & Bar #1' }),
      'Here.',
    );
    await askWithSkills(app.user, 'Where is it?');
    return app;
  }

  test('opens the map app with the query intact', async () => {
    const { user, services } = await renderMapCard();

    await pressButton(user, 'Open Café & Bar #1 in the map app');

    expect(services.links.openedUrls).toEqual([
      'geo:0,0?q=Caf%C3%A9%20%26%20Bar%20%231',
    ]);
  });

  test('says "Needs internet" offline', async () => {
    const { user, services } = await renderMapCard();
    await disconnectNetwork(services);

    await pressButton(user, /in the map app$/);

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual([]);
  });
});

test('shares a summary card as a picture', async () => {
  const { user, services } = await renderAgentSkills();
  await pressButton(user, 'Make a summary card about the Moon');

  await pressButton(user, 'Share the card The Moon');

  expect(services.sharing.viewCount).toBe(1);
});

test('shows the arguments of a loaded card tool as a card', async () => {
  const { user } = await renderAgentSkills(recipeCard);

  await askWithSkills(user, 'A recipe for pancakes');

  expect(screen.getByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen();
  expect(screen.getByText('125 g flour')).toBeOnTheScreen();
});

test("shows a call's arguments and result on a tap", async () => {
  const { user } = await renderAgentSkills();
  await askWithSkills(user, QUESTION);

  await pressButton(user, 'Wikipedia');

  expect(screen.getByText(/"query": "Eiffel Tower"/)).toBeOnTheScreen();
  expect(screen.getByText(/^Eiffel Tower: An iron lattice/)).toBeOnTheScreen();
});

test('runs an http tool when its domain is allowed', async () => {
  const { user } = await renderAgentSkills(weather);
  await askWithSkills(user, 'The weather in Oslo');
  expect(
    screen.getByRole('heading', { name: 'Contact weather.example?' }),
  ).toBeOnTheScreen();

  await pressButton(user, 'Allow');

  expect(screen.getByText('Asked weather.example')).toBeOnTheScreen();
});

test('runs a device tool when its card is confirmed', async () => {
  const { user, services } = await renderAgentSkills(nightWalk);
  await askWithSkills(user, 'It is dark');

  await pressButton(user, 'Turn on');

  expect(services.deviceControls.isFlashlightOn).toBe(true);
  expect(screen.getByText('Flashlight is on')).toBeOnTheScreen();
});

test('shows no raw output of a malformed call', async () => {
  const { user, engine } = await renderAgentSkills();
  engine.queueReply(
    { toolCall: { name: '', argumentsJson: '<|tool_call>call:{' } },
    'Sorry.',
  );

  await askWithSkills(user, 'Hello');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.queryByText(/tool_call/)).toBeNull();
  expect(screen.getByText('Sorry.')).toBeOnTheScreen();
});

test('turns a skill off from the chip', async () => {
  const { user } = await renderAgentSkills();
  await pressButton(user, '3 skills on');

  await user.press(screen.getByRole('switch', { name: 'Wikipedia' }));

  expect(screen.getByText('2 skills on')).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});
