import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { listModelsForTask } from '../../services/models/modelList';
import { SPACING } from '../../theme/tokens';
import type { Model, Task } from '../../types/model';
import { formatBytes } from '../../utils/format';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { VirtualList } from '../shared/VirtualList';
import { TASK_VISUALS } from '../visual/taskVisuals';
import { DownloadSheet } from './DownloadSheet';
import { ModelPickerCard } from './ModelPickerCard';
import { useLoadModel } from './useLoadModel';

/** A longer list is virtualized and fills the window. */
const MAX_INLINE_MODEL_COUNT = 12;

interface ModelPickerSheetProps {
  task: Task;
  isOpen: boolean;
  /** The chosen model is in memory. Not called when the sheet was closed during the load. */
  onLoaded: () => void;
  onClose: () => void;
}

export function ModelPickerSheet({
  task,
  isOpen,
  onLoaded,
  onClose,
}: ModelPickerSheetProps): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const navigation = useNavigation();
  const { totalMemoryBytes } = useServices().device;
  const loadModel = useLoadModel();
  const loadedModelId = useLoadedModel(task)?.id ?? null;
  const allModels = useAppStore('models', state => state.models);
  const models = listModelsForTask(
    allModels,
    task,
    loadedModelId,
    totalMemoryBytes,
  );
  const [modelToDownload, setModelToDownload] = useState<Model | null>(null);

  const selectionRef = useRef<symbol | null>(null);
  useEffect(
    () => () => {
      selectionRef.current = null;
    },
    [isOpen],
  );

  async function selectModel(model: Model): Promise<void> {
    const selection = Symbol(model.id);
    selectionRef.current = selection;
    if ((await loadModel(model)) && selectionRef.current === selection) {
      onLoaded();
    }
  }

  function openModels(): void {
    onClose();
    navigation.navigate('Models');
  }

  function renderCard(model: Model): ReactElement {
    return (
      <ModelPickerCard
        key={model.id}
        model={model}
        onSelect={selectModel}
        onDownload={setModelToDownload}
      />
    );
  }

  const isLongList = models.length > MAX_INLINE_MODEL_COUNT;
  return (
    <>
      <Sheet
        isOpen={isOpen}
        variant={isLongList ? 'list' : 'content'}
        title={t('picker.title')}
        subtitle={t('picker.subtitle', {
          task: t(`common:tasks.${task}`),
          memory: formatBytes(totalMemoryBytes),
        })}
        icon={TASK_VISUALS[task].icon}
        accent={task}
        footer={
          <Button
            variant="outlined"
            label={t('picker.manage')}
            onPress={openModels}
          />
        }
        onClose={onClose}
      >
        {isLongList ? (
          <VirtualList
            data={models}
            keyExtractor={model => model.id}
            renderItem={({ item }) => (
              <View style={styles.row}>{renderCard(item)}</View>
            )}
          />
        ) : (
          models.map(renderCard)
        )}
        {models.length === 0 && (
          <AppText tone="muted">{t('picker.empty')}</AppText>
        )}
      </Sheet>
      <DownloadSheet
        model={modelToDownload}
        onClose={() => setModelToDownload(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
