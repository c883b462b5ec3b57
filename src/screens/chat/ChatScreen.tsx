import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationScreen } from '../../components/chat/ConversationScreen';
import { ChatEmptyState } from './ChatEmptyState';
import { ChatOptions } from './ChatOptions';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <ConversationScreen
      task="chat"
      placeholder={t('placeholder')}
      emptyState={<ChatEmptyState />}
      composerOptions={<ChatOptions />}
    />
  );
}
