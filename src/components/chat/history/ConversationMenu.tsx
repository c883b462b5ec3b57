import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../../../hooks/useAppContext';
import { useConversationStore } from '../../../hooks/useConversation';
import { exportConversation } from '../../../services/conversations/exportConversation';
import type { Conversation } from '../../../types/conversation';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { OptionSheet } from '../../shared/OptionSheet';
import { RenameSheet } from './RenameSheet';

interface ConversationMenuProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

/** Rename, export and delete, with the sheets that they need. */
export function ConversationMenu({
  conversation,
  isOpen,
  onClose,
}: ConversationMenuProps): ReactElement {
  const { t, i18n } = useTranslation(['chat', 'common']);
  const services = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const { renameConversation, deleteConversation, readAllMessages } =
    useConversationStore(conversation.task).getState();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, title } = conversation;

  const runAction = (action: 'rename' | 'export' | 'delete'): void => {
    if (action === 'export') {
      exportConversation(
        services,
        i18n,
        conversation,
        readAllMessages(id),
      ).catch(showError);
    } else {
      setOpenSheet(action);
    }
  };

  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        options={[
          { value: 'rename', label: t('history.rename'), icon: Pencil },
          { value: 'export', label: t('history.export'), icon: FileDown },
          {
            value: 'delete',
            label: t('common:delete'),
            icon: Trash,
            isDestructive: true,
          },
        ]}
        onSelect={runAction}
      />
      <RenameSheet
        isOpen={openSheet === 'rename'}
        initialTitle={title}
        onRename={newTitle => renameConversation(id, newTitle)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        icon={Trash}
        title={t('history.deleteTitle')}
        message={t('history.deleteMessage', { title })}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={() => deleteConversation(id).catch(showError)}
      />
    </>
  );
}
