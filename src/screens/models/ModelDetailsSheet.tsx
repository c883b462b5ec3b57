import Box from 'lucide-react-native/icons/box';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AbilityTags } from '../../components/models/AbilityTags';
import { CardActionRow } from '../../components/models/CardActionRow';
import { ModelCondition } from '../../components/models/ModelCondition';
import {
  LicenseFact,
  ModelFact,
  SourceFact,
} from '../../components/models/ModelFact';
import { TagList } from '../../components/models/TagList';
import { useSessionStatus } from '../../components/models/useModelStatus';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Panel } from '../../components/shared/Panel';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { Sheet } from '../../components/shared/Sheet';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import {
  getMemoryLimitBytes,
  isModelTooLarge,
} from '../../services/models/memoryFit';
import { sumFileSizes } from '../../services/models/modelFiles';
import type { Model } from '../../types/model';
import { BYTES_PER_MB, formatBytes, formatTokenRate } from '../../utils/format';

interface ModelDetailsSheetProps {
  /** Null closes the sheet. */
  modelId: string | null;
  onDownload: (model: Model) => void;
  onClose: () => void;
}

function ModelDetails({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const { totalMemoryBytes } = useServices().device;
  const decodeRate = useAppStore('benchmark', state =>
    state.getDecodeRate(model.id),
  );
  const overrides = useAppStore(
    'settings',
    state => state.engineOverridesByModel[model.id],
  );
  const setEngineOverrides = useAppStore(
    'settings',
    state => state.setEngineOverrides,
  );
  const contextLength = overrides?.contextLength ?? model.contextLength;
  const unlistedBytes =
    model.state === 'ready' ? 0 : model.sizeBytes - sumFileSizes(model.files);

  return (
    <>
      {!!model.description && (
        <AppText tone="muted">{model.description}</AppText>
      )}
      <AbilityTags model={model} />
      <ModelCondition model={model} />
      <Panel>
        <ModelFact label={t('facts.memory')}>
          {t('facts.memoryValue', {
            required: formatBytes(model.minRamMB * BYTES_PER_MB),
            limit: formatBytes(getMemoryLimitBytes(totalMemoryBytes)),
          })}
        </ModelFact>
        <ModelFact label={t('facts.context')}>
          {t('facts.contextValue', { tokenCount: contextLength })}
        </ModelFact>
        <ModelFact label={t('facts.speed')}>
          {decodeRate === undefined
            ? t('facts.speedUnknown')
            : formatTokenRate(decodeRate)}
        </ModelFact>
        {model.supportsMtp && (
          <ModelFact label={t('facts.mtp')}>{t('facts.mtpOn')}</ModelFact>
        )}
        <SourceFact model={model} />
        <LicenseFact model={model} />
      </Panel>
      {overrides && (
        <CardActionRow
          note={t('details.hasOverrides')}
          actions={[
            {
              label: t('common:reset'),
              onPress: () => setEngineOverrides(model.id, null),
            },
          ]}
        />
      )}
      <SectionHeading title={t('details.files')} />
      <Panel>
        {model.files.map(({ role, sizeBytes }) => (
          <ModelFact key={role} label={t(`details.roles.${role}`)}>
            {formatBytes(sizeBytes)}
          </ModelFact>
        ))}
        {unlistedBytes > 0 && (
          <ModelFact label={t('details.otherFiles')}>
            {formatBytes(unlistedBytes)}
          </ModelFact>
        )}
      </Panel>
      <SectionHeading title={t('details.tasks')} />
      <TagList
        tags={model.tasks.map(task => ({
          label: t(`common:tasks.${task}`),
          icon: TASK_VISUALS[task].icon,
          accent: task,
        }))}
      />
    </>
  );
}

export function ModelDetailsSheet({
  modelId,
  onDownload,
  onClose,
}: ModelDetailsSheetProps): ReactElement {
  const { t } = useTranslation('models');
  const { totalMemoryBytes } = useServices().device;
  const model = useAppStore('models', ({ models }) =>
    models.find(({ id }) => id === modelId),
  );
  const sessionStatus = useSessionStatus(modelId ?? '');
  const unloadModel = useAppStore('session', state => state.unloadModel);
  const showError = useAppStore('notices', state => state.showError);

  let footer: ReactElement | undefined;
  if (model?.state === 'absent') {
    footer = (
      <Button
        icon={Download}
        label={t('download.confirm')}
        isDisabled={isModelTooLarge(model, totalMemoryBytes)}
        onPress={() => onDownload(model)}
      />
    );
  } else if (sessionStatus === 'ready') {
    footer = (
      <Button
        variant="outlined"
        label={t('details.unload')}
        onPress={() => unloadModel().catch(showError)}
      />
    );
  }

  return (
    <Sheet
      isOpen={model !== undefined}
      title={model?.name ?? ''}
      icon={Box}
      footer={footer}
      onClose={onClose}
    >
      {model && <ModelDetails model={model} />}
    </Sheet>
  );
}
