import { Linking, Platform, Share } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import Torch from 'react-native-torch';
import { nativeDeviceControls as controls } from '../deviceControls';

jest.mock('react-native-add-calendar-event', () => ({
  presentEventCreatingDialog: jest.fn(),
}));
jest.mock('react-native-torch', () => ({ switchState: jest.fn() }));

const EVENT = {
  title: 'Dentist',
  start: new Date('2030-05-01T09:00:00Z'),
  end: new Date('2030-05-01T10:00:00Z'),
};

test('reports the flashlight as unavailable when the torch rejects', async () => {
  Torch.switchState.mockRejectedValue('Error: no flash unit');

  expect(await controls.setFlashlight(true)).toBe('unavailable');
});

test('opens an Android settings page by its intent action', async () => {
  Platform.OS = 'android';

  await controls.openSettingsPage('wifi');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.WIFI_SETTINGS',
  );
});

test.each([
  ['app', 'done'],
  ['wifi', 'unavailable'],
])('answers the iOS settings page %s with %s', async (page, expected) => {
  Platform.OS = 'ios';

  expect(await controls.openSettingsPage(page)).toBe(expected);
});

test('passes the email subject in the field of each platform', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await controls.shareEmailDraft({ subject: 'Lunch', body: 'Noon?' });

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'Lunch', message: 'Noon?' },
    { subject: 'Lunch' },
  );
});

test('passes event dates in UTC with milliseconds', async () => {
  presentEventCreatingDialog.mockResolvedValue({ action: 'SAVED' });

  await controls.createCalendarEvent(EVENT);

  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    title: 'Dentist',
    startDate: '2030-05-01T09:00:00.000Z',
    endDate: '2030-05-01T10:00:00.000Z',
  });
});

test('reports the calendar as unavailable without a calendar app', async () => {
  presentEventCreatingDialog.mockRejectedValue(
    new Error('No Activity found to handle Intent'),
  );

  expect(await controls.createCalendarEvent(EVENT)).toBe('unavailable');
});
