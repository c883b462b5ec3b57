import { Linking, Platform, Share } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import type {
  CalendarEvent,
  ControlResult,
  DeviceControls,
  EmailDraft,
  SettingsPage,
} from '../../types/deviceControls';
import { toAppError } from '../../utils/appError';

/** Each action also stands under `<queries>` in AndroidManifest.xml. */
const ANDROID_SETTINGS_ACTIONS: Record<Exclude<SettingsPage, 'app'>, string> = {
  wifi: 'android.settings.WIFI_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  airplaneMode: 'android.settings.AIRPLANE_MODE_SETTINGS',
  display: 'android.settings.DISPLAY_SETTINGS',
  sound: 'android.settings.SOUND_SETTINGS',
  battery: 'android.settings.BATTERY_SAVER_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  general: 'android.settings.SETTINGS',
};

async function setFlashlight(isOn: boolean): Promise<ControlResult> {
  const { default: Torch } = await import('react-native-torch');
  try {
    // Rejects without a torch, and while another app uses the camera.
    await Torch.switchState(isOn);
    return 'done';
  } catch {
    return 'unavailable';
  }
}

async function openSettingsPage(page: SettingsPage): Promise<ControlResult> {
  if (page === 'app') {
    await Linking.openSettings();
    return 'done';
  }
  // iOS has no public link to any other page.
  if (Platform.OS === 'ios') {
    return 'unavailable';
  }
  try {
    await Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
    return 'done';
  } catch {
    return 'unavailable';
  }
}

async function shareEmailDraft({
  subject,
  body,
}: EmailDraft): Promise<ControlResult> {
  // Android takes the subject from `title`, and never reports a dismissal.
  const { action } = await Share.share(
    { title: subject, message: body },
    { subject },
  );
  return action === Share.dismissedAction ? 'cancelled' : 'done';
}

async function createCalendarEvent({
  title,
  start,
  end,
}: CalendarEvent): Promise<ControlResult> {
  try {
    const { action } = await presentEventCreatingDialog({
      title,
      startDate: start.toISOString(),
      endDate: end.toISOString(),
    });
    return action === 'SAVED' ? 'done' : 'cancelled';
  } catch (error) {
    // The message of Android's ActivityNotFoundException: no calendar app is installed.
    if (toAppError(error).message.startsWith('No Activity found')) {
      return 'unavailable';
    }
    throw error;
  }
}

export const nativeDeviceControls: DeviceControls = {
  setFlashlight,
  openSettingsPage,
  shareEmailDraft,
  createCalendarEvent,
};
