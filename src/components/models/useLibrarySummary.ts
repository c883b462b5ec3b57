import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import { getStoredBytes } from '../../services/models/modelFiles';
import { getReceivedBytes } from '../../services/models/modelStatus';

/** For example "1 ready · 1 downloading". */
export function useLibrarySummary(): string {
  const { t } = useTranslation('models');
  const readyCount = useAppStore(
    'models',
    ({ models }) => models.filter(({ state }) => state === 'ready').length,
  );
  const downloadCount = useAppStore(
    'models',
    ({ models }) =>
      models.filter(({ state }) => state === 'downloading').length,
  );
  const parts = [
    readyCount > 0 && t('summary.ready', { readyCount }),
    downloadCount > 0 && t('summary.downloading', { downloadCount }),
  ];
  return parts.filter(Boolean).join(' · ') || t('summary.none');
}

/** Bytes that the models occupy, unfinished downloads included. */
export function useModelStorageBytes(): number {
  return useAppStore('models', ({ models, transfer }) =>
    models.reduce(
      (sum, model) =>
        sum +
        (model.state === 'ready'
          ? getStoredBytes(model)
          : getReceivedBytes(model, transfer)),
      0,
    ),
  );
}
