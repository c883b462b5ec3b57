import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversation } from '../../hooks/useConversation';
import type { ConversationTask, Message } from '../../types/conversation';
import { Button } from '../shared/Button';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { Sheet } from '../shared/Sheet';
import { TextField } from '../shared/TextField';

interface EditMessageSheetProps {
  task: ConversationTask;
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits and resends a user message. The edit outlives an accidental close while the component stays mounted. */
export function EditMessageSheet({
  task,
  message,
  isOpen,
  onClose,
}: EditMessageSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const editMessage = useConversation(task, state => state.editMessage);
  const isCheckingLength = useConversation(
    task,
    state => state.isCheckingLength,
  );
  const hasLaterTurns = useConversation(
    task,
    state =>
      state.messages.filter(other => other.role === 'user').at(-1)?.id !==
      message.id,
  );
  const [text, setText] = useState(message.text);
  const [isConfirming, setIsConfirming] = useState(false);

  const resendMessage = async (): Promise<void> => {
    if (await editMessage(message.id, text)) {
      onClose();
    }
  };

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('edit.title')}
        icon={Pencil}
        footer={
          <Button
            label={t('edit.resend')}
            isBusy={isCheckingLength}
            isDisabled={text.trim() === ''}
            onPress={
              hasLaterTurns ? () => setIsConfirming(true) : resendMessage
            }
          />
        }
      >
        <TextField
          label={t('edit.label')}
          hint={t('edit.hint')}
          value={text}
          onChangeText={setText}
          multiline
          autoFocus
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('edit.confirmTitle')}
        message={t('edit.confirmMessage')}
        confirmLabel={t('edit.confirm')}
        isDestructive
        onConfirm={resendMessage}
      />
    </>
  );
}
