import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../helpers/chatActions';
import { openTask, renderTask } from '../helpers/renderApp';

test('check 6: two runs at temperature 0 give identical outputs, both saved with their parameters', async () => {
  const app = await renderTask('Prompt Lab');
  let sampleCount = 0;
  // Like a real model, it is repeatable only when it samples greedily from an empty cache.
  app.engine.scripts = [
    ({ params }) => {
      const isRepeatable =
        params.temperature === 0 && app.engine.calls.at(-2) === 'clearCache';
      return {
        text: isRepeatable ? 'Kindly send it.' : `Sample ${(sampleCount += 1)}`,
      };
    },
  ];
  enterText('Your text', 'Send it now');
  await pressButton(app.user, 'Parameters');
  enterText('Temperature value', '0');
  await pressButton(app.user, 'Done');

  await pressButton(app.user, 'Run');
  await pressButton(app.user, 'Run');

  const { user } = await app.restart();
  await openTask(user, 'Prompt Lab');
  await pressButton(user, /^Run 2,/);
  await pressButton(user, 'Compare');
  await user.press(screen.getByRole('checkbox', { name: /^Run 1,/ }));
  await pressButton(user, 'Compare');
  expect(screen.getByText('The outputs are identical.')).toBeOnTheScreen();
  expect(screen.getAllByText('Kindly send it.')).toHaveLength(2);
  expect(screen.getAllByText('temp 0')).toHaveLength(2);
});
