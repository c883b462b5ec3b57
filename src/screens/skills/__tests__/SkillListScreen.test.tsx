import { screen } from '@testing-library/react-native';
import { seedSkill } from '../../../../dev/samples/skills';
import weather from '../../../../docs/examples/weather.json';
import { pressButton } from '../../../../test/helpers/chatActions';
import { actAndFlush, renderTask } from '../../../../test/helpers/renderApp';
import { serveUrl } from '../../../../test/helpers/skillRuntime';
import { previewSkillLink } from '../../../../test/helpers/skillScreens';
import { createTestServices } from '../../../../test/helpers/testServices';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../../test/helpers/windowSize';

const WEATHER_URL = 'https://skills.example/weather.json';

beforeEach(() => setWindowSize(PHONE_WINDOW));

async function renderSkillList(storedManifest) {
  const services = createTestServices();
  if (storedManifest) {
    seedSkill(services, storedManifest, {
      url: WEATHER_URL,
      allowedDomains: ['weather.example'],
    });
  }
  const app = await renderTask('Agent Skills', { services });
  await pressButton(app.user, 'Manage skills');
  return app;
}

describe('Load from URL', () => {
  test("previews a skill's tools and domains", async () => {
    const { user } = await renderSkillList();

    await previewSkillLink(user, WEATHER_URL);

    expect(screen.getByText('get_forecast(city, days?)')).toBeOnTheScreen();
    expect(screen.getByText('weather.example')).toBeOnTheScreen();
  });

  test('adds the previewed skill, turned on', async () => {
    const { user } = await renderSkillList();
    await previewSkillLink(user, 'https://skills.example/proofreader');

    await pressButton(user, 'Add skill');

    expect(screen.getByRole('switch', { name: 'proofreader' })).toBeChecked();
  });

  test('refuses a skill that needs a script, with that reason', async () => {
    const { user } = await renderSkillList();

    await previewSkillLink(user, 'https://skills.example/dice');

    expect(
      screen.getByText(/needs a script \(scripts\/index.html\)/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Call run_intent.', /mention run_intent/],
    ['Be brief. '.repeat(500), /instructions are long/],
  ])(
    'warns about instructions that may not work (%#)',
    async (instructions, expected) => {
      const { user, services } = await renderSkillList();
      serveUrl(services, WEATHER_URL, {
        status: 200,
        body: JSON.stringify({ ...weather, instructions }),
      });

      await previewSkillLink(user, WEATHER_URL);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  test('follows a redirect to another site when asked to', async () => {
    const { user } = await renderSkillList();
    await previewSkillLink(user, 'https://short.example/weather');

    await pressButton(user, 'Continue to skills.example');

    expect(screen.getByRole('button', { name: 'Add skill' })).toBeOnTheScreen();
  });

  test('says "Needs internet" offline and keeps the link', async () => {
    const { user, services } = await renderSkillList();
    await actAndFlush(() => services.network.setStatus({ isOnline: false }));

    await previewSkillLink(user, WEATHER_URL);

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(WEATHER_URL)).toBeOnTheScreen();
  });

  test('aborts the request when the sheet is closed', async () => {
    const { user, services } = await renderSkillList();
    serveUrl(services, WEATHER_URL, { status: 200, ending: 'stall' });
    await previewSkillLink(user, WEATHER_URL);

    await pressButton(user, 'Close');

    expect(services.transport.requests[0].signal.aborted).toBe(true);
  });

  test('offers to update a skill that is loaded again', async () => {
    const { user } = await renderSkillList({ ...weather, version: '0.9.0' });

    await previewSkillLink(user, WEATHER_URL);

    expect(screen.getByText('Version 0.9.0 → 1.0.0')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Update skill' }),
    ).toBeOnTheScreen();
  });
});

describe('details', () => {
  async function renderWeatherDetails() {
    const app = await renderSkillList(weather);
    await pressButton(app.user, 'Details of Weather');
    return app;
  }

  test('says when a skill is up to date', async () => {
    const { user } = await renderWeatherDetails();

    await pressButton(user, 'Check for update');

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  test('revokes a domain', async () => {
    const { user } = await renderWeatherDetails();

    await pressButton(user, 'Revoke weather.example');

    expect(screen.getByText('Asks you first')).toBeOnTheScreen();
  });

  test('removes a skill after a confirmation', async () => {
    const { user } = await renderWeatherDetails();
    await pressButton(user, 'Remove');
    expect(screen.getByText('Remove Weather?')).toBeOnTheScreen();

    await pressButton(user, 'Remove');

    expect(screen.getByText('No loaded skills')).toBeOnTheScreen();
  });
});

describe('Browse community', () => {
  test('opens the discussions page', async () => {
    const { user, services } = await renderSkillList();

    await pressButton(user, 'Browse community');

    expect(services.links.openedUrls).toEqual([services.config.communityUrl]);
  });

  test('says "Needs internet" offline', async () => {
    const { user, services } = await renderSkillList();
    await actAndFlush(() => services.network.setStatus({ isOnline: false }));

    await pressButton(user, 'Browse community');

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  });
});

test('shows the details beside the list on a tablet', async () => {
  setWindowSize(TABLET_WINDOW);

  await renderSkillList();

  expect(screen.getByText('search_wikipedia(query)')).toBeOnTheScreen();
});
