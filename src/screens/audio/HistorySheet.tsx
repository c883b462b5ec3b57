import type { ListRenderItem } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/shared/EmptyState';
import { Sheet } from '../../components/shared/Sheet';
import { useAppStore } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import type { Transcript } from '../../types/transcript';
import { SearchableList } from './SearchableList';
import { TranscriptCard } from './TranscriptCard';
import { useScribeActions } from './useScribeActions';
import { useTranscriptMatches } from './useTranscriptMatches';

const PAGE_SIZE = 30;

interface HistorySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Every saved transcript, with a search. Needs no loaded model. */
export function HistorySheet({
  isOpen,
  onClose,
}: HistorySheetProps): ReactElement {
  const { t } = useTranslation('audio');
  return (
    <Sheet
      variant="list"
      isOpen={isOpen}
      onClose={onClose}
      title={t('list.title')}
      icon={History}
      accent="audio"
    >
      <TranscriptList onOpen={onClose} />
    </Sheet>
  );
}

function TranscriptList({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation('audio');
  const { loadTranscripts } = useScribeActions();
  const transcripts = useAppStore('transcripts', state => state.transcripts);
  const [query, setQuery] = useState('');
  const { matches, isSearching } = useTranscriptMatches(query);
  // With a stable identity, a keystroke renders only the rows that change.
  const renderItem = useCallback<ListRenderItem<Transcript>>(
    ({ item }) => (
      <View style={styles.item}>
        <TranscriptCard transcript={item} onOpen={onOpen} />
      </View>
    ),
    [onOpen],
  );

  const loadNextPage = (): void =>
    loadTranscripts(transcripts.length + PAGE_SIZE);

  useEffect(() => loadTranscripts(PAGE_SIZE), [loadTranscripts]);

  if (transcripts.length === 0) {
    return (
      <EmptyState
        variant="inline"
        icon={History}
        accent="audio"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }
  return (
    <SearchableList
      searchLabel={t('list.search')}
      query={query}
      onQueryChange={setQuery}
      data={matches}
      keyExtractor={transcript => transcript.id}
      renderItem={renderItem}
      onEndReached={isSearching ? undefined : loadNextPage}
      ListEmptyComponent={
        isSearching ? null : (
          <EmptyState
            variant="inline"
            icon={SearchX}
            accent="audio"
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.sm } });
