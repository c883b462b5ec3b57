import Download from 'lucide-react-native/icons/download';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import { useStorageCapacity } from '../../hooks/useStorageCapacity';
import type { Model } from '../../types/model';
import { formatBytes } from '../../utils/format';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { ButtonRow } from '../shared/ButtonRow';
import { NoticePanel } from '../shared/NoticePanel';
import { Panel } from '../shared/Panel';
import { Sheet } from '../shared/Sheet';
import { LicenseFact, ModelFact, SourceFact } from './ModelFact';

interface DownloadSheetProps {
  /** Null closes the sheet. */
  model: Model | null;
  onClose: () => void;
}

function DownloadFacts({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation('models');
  const capacity = useStorageCapacity();
  return (
    <>
      {!!model.description && (
        <AppText tone="muted">{model.description}</AppText>
      )}
      <Panel>
        <ModelFact label={t('facts.size')}>
          {formatBytes(model.sizeBytes)}
        </ModelFact>
        <ModelFact label={t('facts.free')}>
          {capacity === null ? '' : formatBytes(capacity.freeBytes)}
        </ModelFact>
        <SourceFact model={model} />
        <LicenseFact model={model} />
      </Panel>
    </>
  );
}

/** Shows the size, the source and the licence before a download, and asks before it uses mobile data. */
export function DownloadSheet({
  model,
  onClose,
}: DownloadSheetProps): ReactElement {
  const { t } = useTranslation('models');
  const isMetered = useAppStore(
    'models',
    ({ network }) => network.isOnline && network.isMetered,
  );
  const startDownload = useAppStore('models', state => state.startDownload);

  function confirmDownload(isMeteredAllowed: boolean): void {
    if (model !== null) {
      void startDownload(model.id, isMeteredAllowed);
    }
    onClose();
  }

  const footer = isMetered ? (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('download.waitForWifi')}
        onPress={() => confirmDownload(false)}
      />
      <Button
        label={t('download.useMobileData')}
        onPress={() => confirmDownload(true)}
      />
    </ButtonRow>
  ) : (
    <Button
      icon={Download}
      label={t('download.confirm')}
      onPress={() => confirmDownload(false)}
    />
  );

  return (
    <Sheet
      isOpen={model !== null}
      title={t('download.title', { name: model?.name })}
      icon={Download}
      footer={footer}
      onClose={onClose}
    >
      {model && <DownloadFacts model={model} />}
      {model && isMetered && (
        <NoticePanel
          kind="warning"
          icon={Signal}
          title={t('download.meteredTitle')}
          message={t('download.meteredMessage', {
            size: formatBytes(model.sizeBytes),
          })}
        />
      )}
    </Sheet>
  );
}
