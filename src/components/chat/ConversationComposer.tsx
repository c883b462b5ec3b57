import type { ReactElement, ReactNode } from 'react';
import { useConversation } from '../../hooks/useConversation';
import type { ConversationTask } from '../../types/conversation';
import { Composer } from './Composer';

interface ConversationComposerProps {
  task: ConversationTask;
  placeholder: string;
  options?: ReactNode;
}

/** The only subscriber to the draft, so a keystroke renders nothing else. */
export function ConversationComposer({
  task,
  placeholder,
  options,
}: ConversationComposerProps): ReactElement {
  const draft = useConversation(task, state => state.draft);
  const isBusy = useConversation(
    task,
    state => state.isReplying || state.isCheckingLength,
  );
  const setDraft = useConversation(task, state => state.setDraft);
  const sendMessage = useConversation(task, state => state.sendMessage);
  const stopReply = useConversation(task, state => state.stopReply);
  return (
    <Composer
      value={draft}
      onChangeText={setDraft}
      placeholder={placeholder}
      onSend={sendMessage}
      isBusy={isBusy}
      onStop={stopReply}
      options={options}
    />
  );
}
