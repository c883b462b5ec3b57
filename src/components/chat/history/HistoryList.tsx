import type { ListRenderItem } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useAppContext';
import {
  useConversation,
  useConversationStore,
} from '../../../hooks/useConversation';
import { SPACING } from '../../../theme/tokens';
import type {
  Conversation,
  ConversationTask,
} from '../../../types/conversation';
import { EmptyState } from '../../shared/EmptyState';
import { SearchField } from '../../shared/SearchField';
import { SectionHeading } from '../../shared/SectionHeading';
import { VirtualList } from '../../shared/VirtualList';
import { ConversationMenu } from './ConversationMenu';
import { groupByDate, type HistoryItem } from './groupByDate';
import { HistoryRow } from './HistoryRow';
import { useHistoryMatches } from './useHistoryMatches';

/** More rows than the tallest window shows. */
const MIN_LOADED_COUNT = 20;

interface HistoryListProps {
  task: ConversationTask;
  /** Runs after the user has opened a conversation. */
  onOpen?: () => void;
}

/** The searchable conversations of one task, for a sheet or a side pane. Needs no loaded model. */
export function HistoryList({ task, onOpen }: HistoryListProps): ReactElement {
  const { t } = useTranslation('chat');
  const { clock } = useServices();
  const store = useConversationStore(task);
  const openId = useConversation(task, state => state.conversation?.id);
  const [searchText, setSearchText] = useState('');
  const [menu, setMenu] = useState<{
    conversation: Conversation;
    isOpen: boolean;
  } | null>(null);
  const query = searchText.trim();
  const matches = useHistoryMatches(task, query);
  const items = useMemo(
    () => groupByDate(matches, clock.getTime(), t),
    [matches, clock, t],
  );

  useLayoutEffect(() => {
    if (store.getState().history.length < MIN_LOADED_COUNT) {
      store.getState().loadMoreHistory();
    }
  }, [store]);

  const loadNextPage = (): void => {
    if (query === '' && store.getState().hasMoreHistory) {
      store.getState().loadMoreHistory();
    }
  };

  // With a stable identity, a keystroke in the search field renders no row.
  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item }) =>
      item.kind === 'heading' ? (
        <SectionHeading title={item.title} style={styles.heading} />
      ) : (
        <HistoryRow
          {...item}
          isSelected={item.conversation.id === openId}
          onPress={() => {
            store.getState().openConversation(item.conversation.id);
            onOpen?.();
          }}
          onMenuPress={() =>
            setMenu({ conversation: item.conversation, isOpen: true })
          }
        />
      ),
    [store, openId, onOpen],
  );

  const emptyState =
    query === '' ? (
      <EmptyState
        variant="inline"
        icon={History}
        accent={task}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    ) : (
      <EmptyState
        variant="inline"
        icon={SearchX}
        accent={task}
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
      />
    );

  return (
    <View style={styles.fill}>
      {(items.length > 0 || searchText !== '') && (
        <View style={styles.search}>
          <SearchField
            label={t('history.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <VirtualList
        data={items}
        renderItem={renderItem}
        keyExtractor={item =>
          item.kind === 'heading' ? item.title : item.conversation.id
        }
        getItemType={item => item.kind}
        onEndReached={loadNextPage}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
      {menu && (
        <ConversationMenu
          key={menu.conversation.id}
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
