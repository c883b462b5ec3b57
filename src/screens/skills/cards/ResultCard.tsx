import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ToolPayload } from '../../../types/toolPayload';
import { SKILL_VISUALS } from '../skillVisuals';
import { ArticleCard } from './ArticleCard';
import { DeviceActionCard } from './DeviceActionCard';
import { FailureCard } from './FailureCard';
import { MapCard } from './MapCard';
import { StepCard } from './StepCard';
import { SummaryCard } from './SummaryCard';

interface ResultCardProps {
  messageId: string;
  payload: ToolPayload;
  onShowDetails: () => void;
}

export function ResultCard({
  messageId,
  payload,
  onShowDetails,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation('skills');
  switch (payload.kind) {
    case 'article':
      return (
        <ArticleCard
          messageId={messageId}
          payload={payload}
          onShowDetails={onShowDetails}
        />
      );
    case 'map':
      return <MapCard query={payload.query} onShowDetails={onShowDetails} />;
    case 'summary':
      return <SummaryCard payload={payload} onShowDetails={onShowDetails} />;
    case 'action':
      return (
        <DeviceActionCard
          messageId={messageId}
          skillName={payload.skillName}
          request={payload.request}
          onShowDetails={onShowDetails}
        />
      );
    case 'failure':
      return <FailureCard payload={payload} onShowDetails={onShowDetails} />;
    case 'noArticle':
      return (
        <StepCard
          icon={SearchX}
          accent="neutral"
          overline={t('builtIn.wikipedia.name')}
          title={t('step.noArticle')}
          description={t('step.noArticleCause', { query: payload.query })}
          onShowDetails={onShowDetails}
        />
      );
    case 'response':
      return (
        <StepCard
          {...SKILL_VISUALS.http}
          overline={payload.skillName}
          title={t('step.response', { host: payload.host })}
          status="done"
          onShowDetails={onShowDetails}
        />
      );
    case 'instructions':
      return (
        <StepCard
          {...SKILL_VISUALS.instructions}
          overline={payload.skillName}
          title={t('step.instructions')}
          status="done"
          onShowDetails={onShowDetails}
        />
      );
  }
}
