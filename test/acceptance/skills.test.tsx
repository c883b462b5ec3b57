import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/chatActions';
import {
  askWithSkills,
  previewSkillLink,
  renderAgentSkills,
} from '../helpers/skillScreens';

test('check 7: a manifest without tool names shows the missing field and adds no skill', async () => {
  const { user } = await renderAgentSkills();
  await pressButton(user, 'Manage skills');

  await previewSkillLink(user, 'https://skills.example/missing-name.json');

  expect(screen.getByText('Missing or empty: tools[0].name')).toBeOnTheScreen();
  await pressButton(user, 'Close');
  expect(screen.getByText('No loaded skills')).toBeOnTheScreen();
});

test('check 8: a question about the Eiffel Tower shows a Wikipedia card and an answer that uses it', async () => {
  const { user, engine } = await renderAgentSkills();

  await askWithSkills(user, 'Who designed the Eiffel Tower?');

  expect(
    screen.getByRole('heading', { name: 'Eiffel Tower' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^An iron lattice tower in Paris/)).toBeOnTheScreen();
  expect(engine.requests[1].prompt.messages.at(-1).text).toContain(
    'Maurice Koechlin',
  );
  expect(
    screen.getByText(/^Two engineers .*Maurice Koechlin/),
  ).toBeOnTheScreen();
});
