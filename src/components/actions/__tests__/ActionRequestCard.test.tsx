import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  enterText,
  pressButton,
  sendMessage,
} from '../../../../test/helpers/chatActions';
import { renderCalls } from '../../../../test/helpers/commandReplies';
import { renderTask } from '../../../../test/helpers/renderApp';

const WORKSHOP = {
  title: 'Workshop',
  datetime: '2040-05-04T12:30:00',
  end_datetime: '2040-05-04T15:15:00',
};

async function renderEventCard(event) {
  const app = await renderTask('Mobile Actions');
  app.engine.queueReply(renderCalls(['create_calendar_event', event]));
  await sendMessage(app.user, 'Plan it', 'Tell your phone what to do');
  return app;
}

async function openEventEditor(event) {
  const app = await renderEventCard(event);
  await pressButton(app.user, 'Edit details');
  return app;
}

test('keeps the time and the duration of an event that moves to another month', async () => {
  const { user } = await openEventEditor(WORKSHOP);

  await pressButton(user, 'Next month');
  await user.press(screen.getByRole('radio', { name: 'Monday 18 June 2040' }));
  await pressButton(user, 'Done');

  expect(screen.getByText('Mon 18 Jun 2040, 12:30')).toBeOnTheScreen();
  expect(screen.getByText('Mon 18 Jun 2040, 15:15')).toBeOnTheScreen();
});

test('moves the end of an event past midnight with its start', async () => {
  const { user } = await openEventEditor(WORKSHOP);

  enterText('Hour', '23');
  await pressButton(user, 'Done');

  expect(screen.getByText('Sat 5 May 2040, 02:15')).toBeOnTheScreen();
});

test('shows the last hour of the day for a typed hour above it', async () => {
  await openEventEditor(WORKSHOP);

  enterText('Hour', '75');

  expect(screen.getByLabelText('Hour')).toHaveDisplayValue('23');
});

test('offers an unusual duration as the selected one', async () => {
  await openEventEditor(WORKSHOP);

  expect(screen.getByRole('radio', { name: '2 h 45 min' })).toBeChecked();
});

test('corrects an end before the start with a duration', async () => {
  const { user } = await openEventEditor({
    ...WORKSHOP,
    end_datetime: '2040-05-04T09:00:00',
  });

  await user.press(screen.getByRole('radio', { name: '30 min' }));
  await pressButton(user, 'Done');

  expect(screen.getByText('Fri 4 May 2040, 13:00')).toBeOnTheScreen();
});

test('selects no day for an event without a time', async () => {
  await openEventEditor({ title: 'Workshop', datetime: '' });

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('announces the result of an action once', async () => {
  const { user } = await renderEventCard(WORKSHOP);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton(user, 'Create event');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Event created'],
  ]);
});
