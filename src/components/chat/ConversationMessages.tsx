import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useConversation } from '../../hooks/useConversation';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import type { ConversationTask, Message } from '../../types/conversation';
import { OptionSheet } from '../shared/OptionSheet';
import { EditMessageSheet } from './EditMessageSheet';
import { MessageList } from './MessageList';

interface ConversationMessagesProps {
  task: ConversationTask;
  renderToolMessage?: (message: Message) => ReactNode;
}

/** The message list, with the menu and the editor of the user's messages. */
export function ConversationMessages(
  listProps: ConversationMessagesProps,
): ReactElement {
  const { task } = listProps;
  const { t } = useTranslation(['chat', 'common']);
  const { clipboard } = useServices();
  const showNotice = useAppStore('notices', state => state.showNotice);
  const isReplying = useConversation(task, state => state.isReplying);
  const canEdit = useLoadedModel(task) !== null && !isReplying;
  const [message, setMessage] = useState<Message | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'editor' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const openMenu = useCallback((pressedMessage: Message) => {
    setMessage(pressedMessage);
    setOpenSheet('menu');
  }, []);

  const runAction = (action: 'edit' | 'copy', { text }: Message): void => {
    if (action === 'edit') {
      setOpenSheet('editor');
    } else {
      clipboard.copyText(text);
      showNotice('success', t('common:copied'));
    }
  };

  return (
    <>
      <MessageList {...listProps} onUserMessagePress={openMenu} />
      {message && (
        <>
          <OptionSheet
            isOpen={openSheet === 'menu'}
            onClose={closeSheet}
            title={t('userMessage.title')}
            options={[
              {
                value: 'edit',
                label: t('userMessage.edit'),
                icon: Pencil,
                isDisabled: !canEdit,
              },
              { value: 'copy', label: t('common:copy'), icon: Copy },
            ]}
            onSelect={action => runAction(action, message)}
          />
          <EditMessageSheet
            key={message.id}
            task={task}
            message={message}
            isOpen={openSheet === 'editor'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
