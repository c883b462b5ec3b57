import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { CopyButton } from '../../components/shared/CopyButton';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { Sheet } from '../../components/shared/Sheet';
import { useAppStore } from '../../hooks/useAppContext';
import { SourceText } from './SourceText';

interface StepDetailsSheetProps {
  isOpen: boolean;
  messageId: string | null;
  onClose: () => void;
}

/** The model's arguments may not be JSON; they are then shown as they are. */
function indentJson(text: string): string {
  try {
    return JSON.stringify(JSON.parse(text), null, 2);
  } catch {
    return text;
  }
}

export function StepDetailsSheet({
  isOpen,
  messageId,
  onClose,
}: StepDetailsSheetProps): ReactElement {
  const { t } = useTranslation('skills');
  const message = useAppStore('skillsConversation', state =>
    state.messages.find(({ id }) => id === messageId),
  );
  const argumentsText = indentJson(message?.toolArguments || '{}');
  const resultText = message?.text ?? '';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={Wrench}
      accent="skills"
      title={t('step.details')}
      subtitle={message?.toolName || t('step.unnamed')}
    >
      <View>
        <SectionHeading
          title={t('step.arguments')}
          trailing={
            <CopyButton text={argumentsText} label={t('step.copyArguments')} />
          }
        />
        <SourceText text={argumentsText} />
      </View>
      <View>
        <SectionHeading
          title={t('step.result')}
          trailing={
            resultText !== '' && (
              <CopyButton text={resultText} label={t('step.copyResult')} />
            )
          }
        />
        {resultText === '' ? (
          <AppText tone="muted">{t('step.noResult')}</AppText>
        ) : (
          <SourceText text={resultText} />
        )}
      </View>
    </Sheet>
  );
}
