import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useConversation } from '../../hooks/useConversation';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { ConversationTask, Message } from '../../types/conversation';
import { IconButton } from '../shared/IconButton';
import { ContextLimitBanner } from './ContextLimitBanner';
import { createMessageRows, type MessageRowData } from './createMessageRows';
import { MessageRow } from './MessageRow';
import { useFollowEnd } from './useFollowEnd';

/** A conversation of up to this many messages is laid out from its start. */
const SHORT_CONVERSATION_LENGTH = 8;

interface MessageListProps {
  task: ConversationTask;
  renderToolMessage?: (message: Message) => ReactNode;
  onUserMessagePress: (message: Message) => void;
}

/** The messages of the open conversation. Give it the conversation's id as its key. */
export function MessageList({
  task,
  renderToolMessage,
  onUserMessagePress,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { pageMargin } = useBreakpoint();
  const messages = useConversation(task, state => state.messages);
  const isReplying = useConversation(task, state => state.isReplying);
  const contextStartId = useConversation(
    task,
    state => state.conversation?.firstContextMessageId,
  );
  const loadOlderMessages = useConversation(
    task,
    state => state.loadOlderMessages,
  );
  const regenerateReply = useConversation(task, state => state.regenerateReply);
  const canRegenerate = useLoadedModel(task) !== null && !isReplying;
  const rows = useMemo(() => createMessageRows(messages), [messages]);
  const [initialIndex] = useState(
    rows.length > SHORT_CONVERSATION_LENGTH ? rows.length - 1 : undefined,
  );

  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  // FlashList's own scrollToEnd scrolls after a timer, which can undo a scroll that the user has begun since.
  const scrollToEnd = useCallback(
    () =>
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [],
  );
  const { listProps, isAwayFromEnd, startFollowing, stopFollowing } =
    useFollowEnd(scrollToEnd);
  useEffect(() => {
    if (isReplying) {
      startFollowing();
    }
  }, [isReplying, startFollowing]);

  const lastMessageId = messages.at(-1)?.id;
  const renderRow = useCallback<ListRenderItem<MessageRowData>>(
    ({ item }) => (
      // The key keeps a recycled cell from inheriting the state of another message.
      <MessageRow
        key={item.message.id}
        {...item}
        task={task}
        isContextStart={item.message.id === contextStartId}
        onRegenerate={
          canRegenerate && item.message.id === lastMessageId
            ? regenerateReply
            : undefined
        }
        onUserMessagePress={onUserMessagePress}
        onReasoningExpand={stopFollowing}
        renderToolMessage={renderToolMessage}
      />
    ),
    [
      task,
      contextStartId,
      canRegenerate,
      lastMessageId,
      regenerateReply,
      onUserMessagePress,
      stopFollowing,
      renderToolMessage,
    ],
  );

  return (
    <View style={styles.fill}>
      {contextStartId !== undefined && <ContextLimitBanner />}
      <FlashList
        {...listProps}
        ref={listRef}
        aria-label={t('messageList')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        onLoad={startFollowing}
        onStartReached={loadOlderMessages}
        keyboardDismissMode={
          Platform.OS === 'android' ? 'on-drag' : 'interactive'
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: pageMargin,
          paddingBottom: SPACING.lg,
        }}
      />
      {isAwayFromEnd && (
        <IconButton
          icon={ArrowDown}
          variant="plain"
          accent="primary"
          label={t('scrollToEnd')}
          onPress={startFollowing}
          style={styles.returnButton}
        />
      )}
    </View>
  );
}

function getRowKey(row: MessageRowData): string {
  return row.message.id;
}

function getRowType(row: MessageRowData): string {
  return row.message.role;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  returnButton: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
}));
