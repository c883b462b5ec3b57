import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import {
  getReceivedBytes,
  type ModelStatus,
} from '../../services/models/modelStatus';
import type { AccentName } from '../../theme/themes';
import type { Model } from '../../types/model';
import { StatusPill } from '../shared/StatusPill';
import { useModelStatus, useSessionStatus } from './useModelStatus';

type DisplayStatus = ModelStatus | 'loaded' | 'loading';

export const STATUS_ACCENTS: Record<DisplayStatus, AccentName> = {
  ready: 'success',
  loaded: 'success',
  loading: 'primary',
  receiving: 'primary',
  verifying: 'primary',
  absent: 'neutral',
  queued: 'neutral',
  paused: 'neutral',
  tooLarge: 'warning',
  retrying: 'warning',
  interrupted: 'warning',
  offline: 'warning',
  waitingForWifi: 'warning',
  failed: 'error',
};
const BUSY_STATUSES: DisplayStatus[] = ['loading', 'verifying', 'retrying'];

/** The status in which a model is shown, and its text. */
export function useDisplayStatus(model: Model): {
  status: DisplayStatus;
  label: string;
} {
  const { t } = useTranslation('models');
  const modelStatus = useModelStatus(model);
  const sessionStatus = useSessionStatus(model.id);
  const percent = useAppStore('models', ({ transfer }) =>
    Math.floor((100 * getReceivedBytes(model, transfer)) / model.sizeBytes),
  );
  const readyStatus = (
    {
      ready: 'loaded',
      loading: 'loading',
      idle: 'ready',
      failed: 'failed',
    } as const
  )[sessionStatus];
  const status = modelStatus === 'ready' ? readyStatus : modelStatus;
  return { status, label: t(`status.${status}`, { percent }) };
}

export function ModelStatusPill({ model }: { model: Model }): ReactElement {
  const { status, label } = useDisplayStatus(model);
  return (
    <StatusPill
      label={label}
      accent={STATUS_ACCENTS[status]}
      isBusy={BUSY_STATUSES.includes(status)}
    />
  );
}
