import type { TFunction } from 'i18next';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import {
  getReceivedBytes,
  type ModelStatus,
} from '../../services/models/modelStatus';
import { SPACING } from '../../theme/tokens';
import type { Model } from '../../types/model';
import { formatBytes } from '../../utils/format';
import { joinFigures } from '../../utils/joinFigures';
import { AppText } from '../shared/AppText';
import type { ButtonProps } from '../shared/Button';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ProgressBar } from '../visual/ProgressBar';
import { CardActionRow } from './CardActionRow';
import { STATUS_ACCENTS } from './ModelStatusPill';
import { useModelStatus } from './useModelStatus';

function formatTimeLeft(t: TFunction<'models'>, durationSec: number): string {
  if (durationSec < 60) {
    return t('download.secondsLeft', { value: Math.ceil(durationSec) });
  }
  return durationSec < 3600
    ? t('download.minutesLeft', { value: Math.round(durationSec / 60) })
    : t('download.hoursLeft', { value: (durationSec / 3600).toFixed(1) });
}

/** The bar, figures and controls of a model in the state `downloading`. */
export function DownloadProgress({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const { t: tCommon } = useTranslation();
  const getErrorText = useErrorText();
  const { id, name, sizeBytes, error } = model;
  const status = useModelStatus(model);
  const transfer = useAppStore('models', state =>
    state.transfer?.modelId === id ? state.transfer : null,
  );
  const startDownload = useAppStore('models', state => state.startDownload);
  const pauseDownload = useAppStore('models', state => state.pauseDownload);
  const cancelDownload = useAppStore('models', state => state.cancelDownload);

  // An id, not a flag: a list reuses this component for other models.
  const [cancellingId, setCancellingId] = useState<string | null>(null);

  const receivedBytes = getReceivedBytes(model, transfer);
  const figures = [
    t('download.amount', {
      received: formatBytes(receivedBytes),
      total: formatBytes(sizeBytes),
    }),
  ];
  if (status === 'receiving' && transfer?.bytesPerSec) {
    figures.push(
      t('download.rate', { amount: formatBytes(transfer.bytesPerSec) }),
      formatTimeLeft(t, (sizeBytes - receivedBytes) / transfer.bytesPerSec),
    );
  }

  const pause = {
    label: t('download.pause'),
    'aria-label': t('download.pauseLabel', { name }),
    onPress: () => pauseDownload(id),
  };
  const resume = {
    label: t('download.resume'),
    'aria-label': t('download.resumeLabel', { name }),
    onPress: () => startDownload(id),
  };
  const cancel = {
    label: tCommon('cancel'),
    'aria-label': t('download.cancelLabel', { name }),
    onPress: () => setCancellingId(id),
  };
  const errorText = error && getErrorText(error);
  const controlsByStatus: Partial<
    Record<ModelStatus, { note?: string; action?: ButtonProps }>
  > = {
    receiving: { action: pause },
    queued: { note: t('download.notes.queued'), action: pause },
    retrying: { note: t('download.notes.retrying'), action: pause },
    verifying: { note: t('download.verifying') },
    paused: { note: errorText, action: resume },
    interrupted: { note: errorText, action: resume },
    offline: { note: t('download.notes.offline') },
    waitingForWifi: {
      note: t('download.notes.waitingForWifi'),
      action: {
        label: t('download.useMobileData'),
        onPress: () => startDownload(id, true),
      },
    },
  };
  const { note, action } = controlsByStatus[status] ?? {};

  return (
    <View style={styles.container}>
      <ProgressBar
        progress={receivedBytes / sizeBytes}
        label={t('download.progress', { name })}
        accent={STATUS_ACCENTS[status]}
      />
      <AppText variant="mono" tone="muted">
        {joinFigures(figures)}
      </AppText>
      <CardActionRow
        note={note}
        actions={action ? [action, cancel] : [cancel]}
      />
      <ConfirmSheet
        isDestructive
        isOpen={cancellingId === id}
        icon={Trash}
        title={t('download.cancelTitle', { name })}
        message={t('download.cancelMessage')}
        confirmLabel={t('download.cancelConfirm')}
        cancelLabel={t('download.cancelKeep')}
        onConfirm={() => cancelDownload(id)}
        onClose={() => setCancellingId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
