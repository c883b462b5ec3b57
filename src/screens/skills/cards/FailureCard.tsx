import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import type { PayloadOfKind } from '../../../types/toolPayload';
import { StepCard } from './StepCard';

interface FailureCardProps {
  payload: PayloadOfKind<'failure'>;
  onShowDetails: () => void;
}

export function FailureCard({
  payload: { skillName, error, cause },
  onShowDetails,
}: FailureCardProps): ReactElement {
  const { t } = useTranslation('skills');
  const getErrorText = useErrorText();
  const stepProps = { overline: skillName || t('step.tool'), onShowDetails };
  const errorText = getErrorText(error);
  switch (error.code) {
    case 'offline':
      return (
        <StepCard
          {...stepProps}
          icon={WifiOff}
          accent="warning"
          title={errorText}
          description={cause && getErrorText(cause)}
        />
      );
    case 'toolDomainDenied':
      return (
        <StepCard
          {...stepProps}
          icon={ShieldOff}
          accent="neutral"
          title={t('step.denied')}
          description={errorText}
        />
      );
    default:
      return (
        <StepCard
          {...stepProps}
          icon={TriangleAlert}
          accent="error"
          title={t('step.failed')}
          description={errorText}
        />
      );
  }
}
