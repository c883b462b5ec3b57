import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModelStorageBytes } from '../../components/models/useLibrarySummary';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { IconButton } from '../../components/shared/IconButton';
import { ListRow } from '../../components/shared/ListRow';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppContext, useAppStore } from '../../hooks/useAppContext';
import type { StorageKind } from '../../store/storageStore';
import type { AccentName } from '../../theme/themes';
import { formatBytes } from '../../utils/format';
import { SettingsSection } from './SettingsSection';

const STORAGE_ROWS: {
  kind: StorageKind;
  icon: LucideIcon;
  accent: AccentName;
}[] = [
  { kind: 'conversations', ...TASK_VISUALS.chat },
  { kind: 'recordings', ...TASK_VISUALS.audio },
  { kind: 'promptCache', icon: Zap, accent: 'warning' },
];

export function StorageSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { deleteAllData } = useAppContext();
  const showError = useAppStore('notices', state => state.showError);
  const { usage, conversationCount, measureUsage, clearStorage } = useAppStore(
    'storage',
    state => state,
  );
  const modelBytes = useModelStorageBytes();
  const [target, setTarget] = useState<StorageKind | 'deleteAll'>('deleteAll');
  const [isConfirming, setIsConfirming] = useState(false);

  // Deleting a model also deletes its cache files.
  useEffect(() => void measureUsage(), [measureUsage, modelBytes]);

  function requestConfirmation(nextTarget: typeof target): void {
    setTarget(nextTarget);
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsSection title={t('storage.title')}>
        <ListRow
          icon={TASK_VISUALS.models.icon}
          title={t('storage.models.title')}
          description={t('storage.models.description')}
          value={formatBytes(modelBytes)}
          onPress={() => navigation.navigate('Models')}
        />
        {STORAGE_ROWS.map(({ kind, icon, accent }) => (
          <ListRow
            key={kind}
            icon={icon}
            accent={accent}
            title={t(`storage.${kind}.title`)}
            description={t(`storage.${kind}.description`, {
              conversationCount,
            })}
            value={usage === null ? undefined : formatBytes(usage[kind])}
            trailing={
              <IconButton
                variant="plain"
                icon={Trash2}
                label={t(`storage.${kind}.clear`)}
                onPress={() => requestConfirmation(kind)}
              />
            }
          />
        ))}
        <ListRow
          icon={Trash2}
          accent="error"
          title={t('storage.deleteAll.title')}
          description={t('storage.deleteAll.description')}
          trailing={null}
          onPress={() => requestConfirmation('deleteAll')}
        />
      </SettingsSection>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon={Trash2}
        title={t(`storage.${target}.question`)}
        message={t(`storage.${target}.consequence`)}
        confirmLabel={
          target === 'deleteAll'
            ? t('storage.deleteAll.confirm')
            : t('common:delete')
        }
        onConfirm={() =>
          target === 'deleteAll'
            ? deleteAllData().catch(showError)
            : clearStorage(target)
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
