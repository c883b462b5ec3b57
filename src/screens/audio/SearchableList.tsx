import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/shared/SearchField';
import { VirtualList } from '../../components/shared/VirtualList';
import { SPACING } from '../../theme/tokens';

interface SearchableListProps<Item> extends FlashListProps<Item> {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
}

/** The content of a list sheet: a search field above its results. */
export function SearchableList<Item>({
  searchLabel,
  query,
  onQueryChange,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={onQueryChange}
        />
      </View>
      <VirtualList {...listProps} contentContainerStyle={styles.list} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
