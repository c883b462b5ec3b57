import type { Model, Transfer } from '../../types/model';
import { toAppError } from '../../utils/appError';
import { formatBytes } from '../../utils/format';
import type { StoreContext } from '../storeContext';

/** Android drops notification updates that come faster than a few per second. */
const NOTIFICATION_INTERVAL_MS = 1000;

/** Keeps the screen on and the background service running for as long as it is given a transfer. */
export function createTransferKeepAlive({
  services,
  keepAwake,
  translator,
  notices,
}: StoreContext): (transfer: Transfer | null, model?: Model) => void {
  const { backgroundTransfer, clock, lifecycle } = services;
  let releaseKeepAwake: (() => void) | null = null;
  let shownAtMs: number | null = null;
  let hasServiceFailed = false;

  function reportServiceFailure(error: unknown): void {
    hasServiceFailed = true;
    notices.getState().showError(toAppError(error, 'backgroundDownloadFailed'));
  }

  function showNotification(
    { phase, receivedBytes }: Transfer,
    { name, sizeBytes }: Model,
  ): void {
    // Android refuses to start a foreground service from the background.
    const isDue =
      shownAtMs === null
        ? lifecycle.isForeground()
        : clock.getUptimeMs() - shownAtMs >= NOTIFICATION_INTERVAL_MS;
    if (!isDue || hasServiceFailed) {
      return;
    }
    shownAtMs = clock.getUptimeMs();
    const body =
      phase === 'verifying'
        ? translator.t('models:download.verifying')
        : translator.t('models:download.amount', {
            received: formatBytes(receivedBytes),
            total: formatBytes(sizeBytes),
          });
    backgroundTransfer
      .show({
        title: translator.t('models:download.notification', { name }),
        body,
        progress: Math.min(1, receivedBytes / sizeBytes),
      })
      .catch(reportServiceFailure);
  }

  return (transfer, model) => {
    if (transfer !== null) {
      releaseKeepAwake ??= keepAwake.acquire();
      if (model !== undefined) {
        showNotification(transfer, model);
      }
      return;
    }
    releaseKeepAwake?.();
    releaseKeepAwake = null;
    hasServiceFailed = false;
    if (shownAtMs !== null) {
      shownAtMs = null;
      backgroundTransfer.hide().catch(notices.getState().showError);
    }
  };
}
