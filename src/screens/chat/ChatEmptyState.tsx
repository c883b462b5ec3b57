import Calculator from 'lucide-react-native/icons/calculator';
import Code from 'lucide-react-native/icons/code';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/shared/EmptyState';
import { ExampleList } from '../../components/shared/ExampleList';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useConversation } from '../../hooks/useConversation';

export function ChatEmptyState(): ReactElement {
  const { t } = useTranslation('chat');
  const sendMessage = useConversation('chat', state => state.sendMessage);
  return (
    <EmptyState
      {...TASK_VISUALS.chat}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <ExampleList
        examples={[
          { icon: Lightbulb, text: t('empty.examples.explain') },
          { icon: Calculator, text: t('empty.examples.maths') },
          { icon: Code, text: t('empty.examples.code') },
        ]}
        onSelect={sendMessage}
      />
    </EmptyState>
  );
}
