import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '../../hooks/useConversation';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { ConversationTask, Message } from '../../types/conversation';
import { BottomBar } from '../layout/BottomBar';
import { GridBackdrop } from '../layout/GridBackdrop';
import { TwoPane } from '../layout/TwoPane';
import { TaskFrame } from '../models/TaskFrame';
import type { IconButtonProps } from '../shared/IconButton';
import { Sheet } from '../shared/Sheet';
import { ConversationComposer } from './ConversationComposer';
import { ConversationMessages } from './ConversationMessages';
import { HistoryList } from './history/HistoryList';
import {
  useFocusedPrefill,
  useReplyAnnouncement,
} from './useConversationFocus';

const HISTORY_PANE_WIDTH = 300;

interface ConversationScreenProps {
  task: ConversationTask;
  /** Placeholder and accessible name of the message field. */
  placeholder: string;
  /** Fills the conversation pane, on the grid, until the first message is sent. */
  emptyState: ReactNode;
  /** The row above the message field, such as a ChipRow with ParamsChip and ContextMeter. */
  composerOptions?: ReactNode;
  /** Hides the message field, as while Ask Image has no photo. */
  isComposerHidden?: boolean;
  /** Fixed above the messages. Left out while `sidePane` is visible. */
  pinnedHeader?: ReactNode;
  /** From 700 points, replaces the history beside the conversation; the history is then a sheet. */
  sidePane?: ReactNode;
  /** Keep its identity stable, or every visible message renders again. */
  renderToolMessage?: (message: Message) => ReactNode;
}

/** A whole conversation screen: frame, messages, composer and history. */
export function ConversationScreen({
  task,
  placeholder,
  emptyState,
  composerOptions,
  isComposerHidden = false,
  pinnedHeader,
  sidePane,
  renderToolMessage,
}: ConversationScreenProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { isWide } = useBreakpoint();
  const hasModel = useLoadedModel(task) !== null;
  const conversationId = useConversation(task, state => state.conversation?.id);
  const hasImage = useConversation(task, state => state.imageUri !== null);
  const startConversation = useConversation(
    task,
    state => state.startConversation,
  );
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const closeHistory = (): void => setIsHistoryOpen(false);
  useFocusedPrefill(task);
  useReplyAnnouncement(task);

  const hasConversation = conversationId !== undefined;
  const hasHistoryPane = isWide && !sidePane && (hasModel || hasConversation);
  const historyAction: IconButtonProps = {
    icon: History,
    label: t('history.title'),
    onPress: () => setIsHistoryOpen(true),
  };
  const newAction: IconButtonProps = {
    icon: SquarePen,
    label: t('newConversation'),
    isDisabled: !hasConversation && !hasImage,
    onPress: startConversation,
  };
  const historyPane = (
    <View style={styles.historyPane}>
      <HistoryList task={task} />
    </View>
  );

  return (
    <>
      <TaskFrame
        task={task}
        actions={hasHistoryPane ? [newAction] : [historyAction, newAction]}
        isContentAlwaysVisible={hasConversation}
      >
        <TwoPane
          side={sidePane || historyPane}
          sideWidth={sidePane ? undefined : HISTORY_PANE_WIDTH}
        >
          {hasConversation && !(isWide && sidePane) && pinnedHeader}
          {hasConversation ? (
            <ConversationMessages
              key={conversationId}
              task={task}
              renderToolMessage={renderToolMessage}
            />
          ) : (
            <View style={styles.fill}>
              <GridBackdrop />
              {emptyState}
            </View>
          )}
          {hasModel && !isComposerHidden && (
            <BottomBar>
              <ConversationComposer
                task={task}
                placeholder={placeholder}
                options={composerOptions}
              />
            </BottomBar>
          )}
        </TwoPane>
      </TaskFrame>
      <Sheet
        variant="list"
        isOpen={isHistoryOpen}
        onClose={closeHistory}
        title={t('history.title')}
        subtitle={t(`common:tasks.${task}`)}
        icon={History}
        accent={task}
      >
        <HistoryList task={task} onOpen={closeHistory} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  historyPane: { flex: 1, paddingTop: SPACING.md },
});
