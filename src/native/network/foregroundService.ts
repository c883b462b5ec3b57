import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Event,
} from 'react-native-notify-kit';
import text from '../../i18n/locales/native/en.json';
import type { TransferNotification } from '../../types/platform';

const CHANNEL_ID = 'downloads';
/** Android 15 stops a dataSync service after six hours. The library's EventType lacks this value. */
const TIMEOUT_EVENT_TYPE: number = 9;

let serviceTask = Promise.resolve();
let finishServiceTask: (() => void) | null = null;

function markServiceStopped(): void {
  finishServiceTask?.();
  finishServiceTask = null;
}

async function handleNotificationEvent({ type }: Event): Promise<void> {
  if (type === TIMEOUT_EVENT_TYPE) {
    markServiceStopped();
  }
}

// React Native suspends timers while the activity is paused, unless a headless task is running.
// This task lasts as long as the service, so stall timeouts and retries keep working.
notifee.registerForegroundService(() => serviceTask);
notifee.onBackgroundEvent(handleNotificationEvent);
notifee.onForegroundEvent(handleNotificationEvent);

export function isServiceRunning(): boolean {
  return finishServiceTask !== null;
}

export async function updateServiceNotification({
  title,
  body,
  progress,
}: TransferNotification): Promise<void> {
  await notifee.displayNotification({
    id: 'download',
    // Android renders both fields as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      progress: { max: 100, current: Math.floor(progress * 100) },
    },
  });
}

function escapeHtml(value: string): string {
  return value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export async function startService(
  notification: TransferNotification,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: text.downloadChannel,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  serviceTask = new Promise(resolve => {
    finishServiceTask = resolve;
  });
  try {
    await updateServiceNotification(notification);
  } catch (error) {
    markServiceStopped();
    throw error;
  }
}

export async function stopService(): Promise<void> {
  if (isServiceRunning()) {
    markServiceStopped();
    await notifee.stopForegroundService();
  }
}
