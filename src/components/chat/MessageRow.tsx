import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { ConversationTask, Message } from '../../types/conversation';
import { Button } from '../shared/Button';
import { AssistantMessage } from './AssistantMessage';
import { ContextBoundary } from './ContextBoundary';
import type { MessageRowData } from './createMessageRows';
import { UserBubble } from './UserBubble';

interface MessageRowProps extends MessageRowData {
  task: ConversationTask;
  /** This is the oldest message that the model still sees. */
  isContextStart: boolean;
  /** Present on the last message, while it can be answered again. */
  onRegenerate?: () => void;
  onUserMessagePress: (message: Message) => void;
  onReasoningExpand: () => void;
  renderToolMessage?: (message: Message) => ReactNode;
}

export const MessageRow = memo(function MessageRow({
  isContextStart,
  onUserMessagePress,
  renderToolMessage,
  ...assistantProps
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const { message, onRegenerate } = assistantProps;
  return (
    <View style={styles.row}>
      {isContextStart && <ContextBoundary />}
      {message.role === 'user' && (
        <Pressable
          role="button"
          accessibilityHint={t('userMessage.hint')}
          onPress={() => onUserMessagePress(message)}
          onLongPress={() => onUserMessagePress(message)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <UserBubble text={message.text} isSelectable={false} />
        </Pressable>
      )}
      {message.role === 'tool' && renderToolMessage?.(message)}
      {message.role === 'assistant' && <AssistantMessage {...assistantProps} />}
      {message.role !== 'assistant' && onRegenerate && (
        <Button
          variant="outlined"
          icon={RefreshCw}
          label={t('reply.regenerate')}
          onPress={onRegenerate}
          style={styles.regenerate}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingTop: SPACING.md },
  pressed: { opacity: 0.8 },
  regenerate: { alignSelf: 'flex-start' },
});
