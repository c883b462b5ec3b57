import CircleStop from 'lucide-react-native/icons/circle-stop';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '../../hooks/useConversation';
import { useErrorText } from '../../hooks/useErrorText';
import { RADII, SPACING } from '../../theme/tokens';
import type { ConversationTask, Message } from '../../types/conversation';
import { MarkdownText } from '../markdown/MarkdownText';
import { AppText } from '../shared/AppText';
import { NoticePanel } from '../shared/NoticePanel';
import { Panel } from '../shared/Panel';
import { Icon } from '../visual/Icon';
import { PulsingDots } from '../visual/PulsingDots';
import { getReplyOutcome, type ReplyOutcome } from './getReplyOutcome';
import { ReasoningBlock } from './ReasoningBlock';
import { ReplyFooter } from './ReplyFooter';

interface AssistantMessageProps {
  task: ConversationTask;
  message: Message;
  /** False for the text before a tool call, which gets no statistics or actions. */
  isTurnEnd: boolean;
  toolCallCount: number;
  onRegenerate?: () => void;
  onReasoningExpand: () => void;
}

/** The only subscriber to a message's live output, so a token renders nothing else. */
export function AssistantMessage({
  task,
  message,
  isTurnEnd,
  toolCallCount,
  onRegenerate,
  onReasoningExpand,
}: AssistantMessageProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const getErrorText = useErrorText();
  const liveOutput = useConversation(
    task,
    state => state.liveOutputs[message.id],
  );
  const { text, reasoning, reasoningMs } = liveOutput ?? message;
  const isStreaming = message.status === 'streaming';
  // Text that was cut off may end inside a Markdown construct, just like text that streams.
  const isIncomplete =
    message.status !== 'done' || message.isTruncated === true;
  const outcome = isTurnEnd ? getReplyOutcome(message) : null;

  return (
    <View style={styles.message}>
      {!!reasoning && (
        <ReasoningBlock
          text={reasoning}
          isStreaming={isStreaming && text === ''}
          durationMs={reasoningMs}
          onExpand={onReasoningExpand}
        />
      )}
      {isStreaming && text === '' && !reasoning && (
        <Panel
          accessible
          role="progressbar"
          aria-label={t('reply.waiting')}
          style={[styles.reply, styles.waiting]}
        >
          <PulsingDots size={6} />
        </Panel>
      )}
      {(text !== '' || outcome !== null) && (
        <Panel style={styles.reply}>
          {text !== '' && (
            <MarkdownText text={text} isStreaming={isIncomplete} />
          )}
          {outcome !== null && <OutcomeNote outcome={outcome} />}
          {!isStreaming && isTurnEnd && (
            <ReplyFooter
              message={message}
              toolCallCount={toolCallCount}
              onRegenerate={message.error ? undefined : onRegenerate}
            />
          )}
        </Panel>
      )}
      {message.error && (
        <NoticePanel
          kind="error"
          isAnnounced={false}
          message={getErrorText(message.error)}
          actions={
            onRegenerate && [
              {
                label: t('common:retry'),
                icon: RefreshCw,
                onPress: onRegenerate,
              },
            ]
          }
        />
      )}
    </View>
  );
}

function OutcomeNote({ outcome }: { outcome: ReplyOutcome }): ReactElement {
  const { t } = useTranslation('chat');
  const isStopped = outcome === 'stopped' || outcome === 'stoppedEarly';
  const tone = isStopped ? 'muted' : 'warning';
  return (
    <View style={styles.note}>
      <Icon icon={isStopped ? CircleStop : Info} size={16} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.noteText}>
        {t(`reply.outcomes.${outcome}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.md },
  reply: { borderRadius: RADII.message, borderTopLeftRadius: SPACING.xs },
  waiting: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 19,
  },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
