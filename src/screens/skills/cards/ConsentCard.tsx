import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { ButtonRow } from '../../../components/shared/ButtonRow';
import { Panel } from '../../../components/shared/Panel';
import { useAppStore } from '../../../hooks/useAppContext';
import { useIosAnnouncement } from '../../../hooks/useIosAnnouncement';
import type { Message } from '../../../types/conversation';
import type { ConsentRequest } from '../../../types/toolPayload';
import { SourceText } from '../SourceText';
import { StepHeader } from './StepHeader';

interface ConsentCardProps {
  message: Message;
  request: ConsentRequest;
  onShowDetails: () => void;
}

export function ConsentCard({
  message,
  request: { skillName, host },
  onShowDetails,
}: ConsentCardProps): ReactElement {
  const { t } = useTranslation('skills');
  const answerConsent = useAppStore('skills', state => state.answerConsent);
  const title = t('consent.title', { host });
  useIosAnnouncement(title);
  return (
    <Panel accent="warning" aria-live="polite">
      <StepHeader
        icon={ShieldQuestionMark}
        accent="warning"
        overline={t('consent.overline')}
        onShowDetails={onShowDetails}
      />
      {/* Never truncated: the end of a host name says who owns it. */}
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText tone="muted">{t('consent.message', { skillName })}</AppText>
      <SourceText
        text={`${message.toolName} ${message.toolArguments}`}
        maxLineCount={4}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('consent.deny')}
          onPress={() => answerConsent(message.id, 'denied')}
        />
        <Button
          label={t('consent.allow')}
          onPress={() => answerConsent(message.id, 'allowed')}
        />
      </ButtonRow>
    </Panel>
  );
}
