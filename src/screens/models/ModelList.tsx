import { format } from 'date-fns/format';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListRow } from '../../components/shared/ListRow';
import { Panel } from '../../components/shared/Panel';
import { SearchField } from '../../components/shared/SearchField';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { VirtualList } from '../../components/shared/VirtualList';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { ModelCardRow, type ModelActions } from './ModelCardRow';
import { buildModelRows, MODEL_FILTERS, type ModelFilter } from './modelRows';
import { useRevealAddedModel } from './useRevealAddedModel';
import { StorageMeter } from './StorageMeter';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_MODEL_COUNT = 12;

interface ModelListProps extends ModelActions {
  onImport: () => void;
  onEditCatalogAddress: () => void;
}

export function ModelList({
  onImport,
  onEditCatalogAddress,
  ...modelActions
}: ModelListProps): ReactElement {
  const { t } = useTranslation('models');
  const { totalMemoryBytes } = useServices().device;
  const { pageMargin, tileColumnCount } = useBreakpoint();
  const models = useAppStore('models', state => state.models);
  const refreshedAt = useAppStore('models', state => state.catalogRefreshedAt);
  const [filter, setFilter] = useState<ModelFilter>('all');
  const [query, setQuery] = useState('');
  // A card is wider than a tile.
  const columnCount = tileColumnCount - 1;
  const rows = useMemo(
    () =>
      buildModelRows(models, { filter, query, columnCount, totalMemoryBytes }),
    [models, filter, query, columnCount, totalMemoryBytes],
  );

  const listRef = useRevealAddedModel(models, rows);

  function showAllModels(): void {
    setFilter('all');
    setQuery('');
  }

  const emptyCause =
    query.trim() !== '' || filter === 'all' ? 'search' : filter;
  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      contentContainerStyle={{ padding: pageMargin }}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <SectionHeading
            title={t(`list.sections.${item.key}`)}
            style={styles.heading}
          />
        ) : (
          <ModelCardRow
            models={item.models}
            columnCount={columnCount}
            {...modelActions}
          />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageMeter />
          <SegmentedControl
            label={t('list.filter')}
            options={MODEL_FILTERS.map(value => ({
              value,
              label: t(`list.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          {(models.length >= MIN_SEARCHABLE_MODEL_COUNT || query !== '') && (
            <SearchField
              label={t('list.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          {...TASK_VISUALS.models}
          variant="inline"
          title={t(`list.empty.${emptyCause}.title`)}
          message={t(`list.empty.${emptyCause}.message`)}
          action={{
            label: t(`list.empty.${emptyCause}.action`),
            onPress: emptyCause === 'imported' ? onImport : showAllModels,
          }}
        />
      }
      ListFooterComponent={
        filter === 'all' ? (
          <Panel>
            <ListRow
              icon={Globe}
              title={t('catalog.title')}
              description={
                refreshedAt === null
                  ? t('catalog.builtIn')
                  : t('catalog.refreshedAt', {
                      date: format(refreshedAt, 'd MMM yyyy, HH:mm'),
                    })
              }
              onPress={onEditCatalogAddress}
            />
          </Panel>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
});
