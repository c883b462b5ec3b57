import { Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { createCallQueue } from '../../services/inference/callQueue';
import type {
  AppLifecycle,
  BackgroundTransfer,
  TransferNotification,
} from '../../types/platform';

/** iOS continues the request itself, in a background URL session, and does not link notify-kit. */
const IOS_BACKGROUND_TRANSFER: BackgroundTransfer = {
  show: async () => {},
  hide: async () => {},
};

export function createBackgroundTransfer(
  lifecycle: AppLifecycle,
): BackgroundTransfer {
  if (Platform.OS === 'ios') {
    return IOS_BACKGROUND_TRANSFER;
  }
  // An update that overtook a stop would start the service again.
  const queue = createCallQueue();
  let hasRequestedPermission = false;

  async function startOrUpdateService(
    notification: TransferNotification,
  ): Promise<void> {
    const service = await import('./foregroundService');
    if (service.isServiceRunning()) {
      await service.updateServiceNotification(notification);
    } else if (lifecycle.isForeground()) {
      // Android refuses to start a foreground service from the background.
      await service.startService(notification);
    }
  }

  return {
    async show(notification) {
      await queue.enqueue(() => startOrUpdateService(notification));
      // A refusal only hides the notification; the service runs regardless.
      if (!hasRequestedPermission && lifecycle.isForeground()) {
        hasRequestedPermission = true;
        await requestNotifications();
      }
    },
    hide: () =>
      queue.enqueue(async () =>
        (await import('./foregroundService')).stopService(),
      ),
  };
}
