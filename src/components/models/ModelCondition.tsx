import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { getMemoryLimitBytes } from '../../services/models/memoryFit';
import { isManifestPending } from '../../services/models/modelList';
import type { Model } from '../../types/model';
import { formatBytes } from '../../utils/format';
import { AppText } from '../shared/AppText';
import { CardActionRow } from './CardActionRow';
import { DownloadProgress } from './DownloadProgress';
import { useModelStatus } from './useModelStatus';

/** What stands between a model and its use, with the controls that resolve it. Null when nothing does. */
export function ModelCondition({
  model,
}: {
  model: Model;
}): ReactElement | null {
  const { t } = useTranslation(['models', 'common']);
  const getErrorText = useErrorText();
  const { totalMemoryBytes } = useServices().device;
  const status = useModelStatus(model);
  const startDownload = useAppStore('models', state => state.startDownload);
  const cancelDownload = useAppStore('models', state => state.cancelDownload);
  const { id, name } = model;
  const retry = {
    label: t('common:retry'),
    'aria-label': t('download.retryLabel', { name }),
    onPress: () => startDownload(id),
  };

  if (model.state === 'downloading') {
    return <DownloadProgress model={model} />;
  }
  if (status === 'tooLarge') {
    return (
      <AppText variant="caption" tone="muted">
        {t('card.tooLarge', {
          limit: formatBytes(getMemoryLimitBytes(totalMemoryBytes)),
        })}
      </AppText>
    );
  }
  if (status === 'failed') {
    const remove = {
      label: t('download.remove'),
      'aria-label': t('download.removeLabel', { name }),
      onPress: () => cancelDownload(id),
    };
    return (
      <CardActionRow
        note={model.error && getErrorText(model.error)}
        tone="error"
        actions={[retry, remove]}
      />
    );
  }
  if (status === 'ready' && isManifestPending(model)) {
    return (
      <CardActionRow
        note={t('download.textOnly')}
        tone="warning"
        actions={[retry]}
      />
    );
  }
  return null;
}
