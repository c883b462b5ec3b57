import Columns from 'lucide-react-native/icons/columns-2';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { Sheet } from '../../components/shared/Sheet';
import { VirtualList } from '../../components/shared/VirtualList';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import { RunListItem } from './RunListItem';

interface RunHistorySheetProps {
  isOpen: boolean;
  /** The runs chosen for a comparison so far. Null while a press opens a run. */
  selectedIds: string[] | null;
  onSelectionChange: (ids: string[]) => void;
  onClose: () => void;
}

export function RunHistorySheet({
  selectedIds,
  onSelectionChange,
  ...sheetProps
}: RunHistorySheetProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const runs = useAppStore('promptLab', state => state.runs);
  const loadMoreRuns = useAppStore('promptLab', state => state.loadMoreRuns);
  const showRuns = useAppStore('promptLab', state => state.showRuns);

  const showAndClose = (ids: string[]): void => {
    showRuns(ids);
    sheetProps.onClose();
  };
  const pressRun = (id: string): void => {
    if (selectedIds === null) {
      showAndClose([id]);
    } else {
      onSelectionChange(
        selectedIds.includes(id)
          ? selectedIds.filter(other => other !== id)
          : [...selectedIds, id].slice(-2),
      );
    }
  };
  const footer =
    selectedIds === null ? (
      <Button
        variant="outlined"
        icon={Columns}
        label={t('history.startComparison')}
        onPress={() => onSelectionChange([])}
      />
    ) : (
      <Button
        icon={Columns}
        label={t('actions.compare')}
        isDisabled={selectedIds.length < 2}
        onPress={() => showAndClose(selectedIds)}
      />
    );

  return (
    <Sheet
      {...sheetProps}
      variant={runs.length === 0 ? 'content' : 'list'}
      title={t('history.title')}
      subtitle={selectedIds === null ? undefined : t('history.chooseTwo')}
      icon={History}
      accent="promptLab"
      footer={runs.length >= 2 && footer}
    >
      {runs.length === 0 ? (
        <EmptyState
          {...TASK_VISUALS.promptLab}
          variant="inline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      ) : (
        <VirtualList
          data={runs}
          keyExtractor={run => run.id}
          onEndReached={loadMoreRuns}
          renderItem={({ item: run }) => (
            <View style={styles.item}>
              <RunListItem
                run={run}
                isChecked={selectedIds?.includes(run.id)}
                onPress={() => pressRun(run.id)}
              />
            </View>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
