import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibrarySummary } from '../../components/models/useLibrarySummary';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { TASKS, type Task } from '../../types/model';
import { chunkItems } from '../../utils/chunkItems';
import { TaskTile } from './TaskTile';

const TILE_NAMES = [...TASKS, 'models'] as const;

interface TileGridProps {
  onOpenTask: (task: Task) => void;
  onOpenModels: () => void;
}

export function TileGrid({
  onOpenTask,
  onOpenModels,
}: TileGridProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { isNarrow, tileColumnCount } = useBreakpoint();
  const librarySummary = useLibrarySummary();
  const rows = chunkItems(TILE_NAMES, isNarrow ? 1 : tileColumnCount);

  return (
    <>
      {rows.map(names => (
        <View key={names[0]} style={styles.row}>
          {names.map(name => (
            <TaskTile
              key={name}
              visual={TASK_VISUALS[name]}
              title={t(`common:tasks.${name}`)}
              caption={
                name === 'models' ? librarySummary : t(`captions.${name}`)
              }
              index={TILE_NAMES.indexOf(name)}
              onPress={
                name === 'models' ? onOpenModels : () => onOpenTask(name)
              }
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
});
