import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/navigation/types';
import { ConversationScreen } from '../../components/chat/ConversationScreen';
import { useConversation } from '../../hooks/useConversation';
import type { Message } from '../../types/conversation';
import { ToolMessageCard } from './cards/ToolMessageCard';
import { SkillOptions } from './SkillOptions';
import { SkillsEmptyState } from './SkillsEmptyState';
import { StepDetailsSheet } from './StepDetailsSheet';

export function AgentSkillsScreen({
  navigation,
}: RootScreenProps<'AgentSkills'>): ReactElement {
  const { t } = useTranslation('skills');
  const sendMessage = useConversation('skills', state => state.sendMessage);
  const [detailsMessageId, setDetailsMessageId] = useState<string | null>(null);
  const renderToolMessage = useCallback(
    (message: Message) => (
      <ToolMessageCard message={message} onShowDetails={setDetailsMessageId} />
    ),
    [],
  );
  return (
    <>
      <ConversationScreen
        task="skills"
        placeholder={t('chat.placeholder')}
        emptyState={<SkillsEmptyState onSelectExample={sendMessage} />}
        composerOptions={
          <SkillOptions onManage={() => navigation.navigate('SkillList')} />
        }
        renderToolMessage={renderToolMessage}
      />
      <StepDetailsSheet
        isOpen={detailsMessageId !== null}
        messageId={detailsMessageId}
        onClose={() => setDetailsMessageId(null)}
      />
    </>
  );
}
