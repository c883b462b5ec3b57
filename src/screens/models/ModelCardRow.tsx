import Gauge from 'lucide-react-native/icons/gauge';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ModelCard } from '../../components/models/ModelCard';
import { Button } from '../../components/shared/Button';
import { IconButton } from '../../components/shared/IconButton';
import { useServices } from '../../hooks/useAppContext';
import { isModelTooLarge } from '../../services/models/memoryFit';
import { SPACING } from '../../theme/tokens';
import type { Model } from '../../types/model';

export interface ModelActions {
  onOpenDetails: (model: Model) => void;
  onDownload: (model: Model) => void;
  onBenchmark: (model: Model) => void;
  onDelete: (model: Model) => void;
}

interface ModelCardRowProps extends ModelActions {
  models: Model[];
  columnCount: number;
}

export function ModelCardRow({
  models,
  columnCount,
  onOpenDetails,
  onDownload,
  onBenchmark,
  onDelete,
}: ModelCardRowProps): ReactElement {
  const { t } = useTranslation('models');
  const { totalMemoryBytes } = useServices().device;

  function renderCard(model: Model): ReactElement {
    const { name } = model;
    return (
      <ModelCard model={model} onPress={onOpenDetails} onDownload={onDownload}>
        {model.state === 'ready' && (
          <View style={styles.actions}>
            <Button
              variant="outlined"
              icon={Gauge}
              label={t('list.benchmark')}
              aria-label={t('list.benchmarkLabel', { name })}
              isDisabled={isModelTooLarge(model, totalMemoryBytes)}
              onPress={() => onBenchmark(model)}
              style={styles.fill}
            />
            <IconButton
              variant="outlined"
              icon={Trash}
              accent="error"
              label={t('list.deleteLabel', { name })}
              onPress={() => onDelete(model)}
            />
          </View>
        )}
      </ModelCard>
    );
  }

  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.fill}>
          {models[columnIndex] && renderCard(models[columnIndex])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: 'auto' },
  fill: { flex: 1 },
});
