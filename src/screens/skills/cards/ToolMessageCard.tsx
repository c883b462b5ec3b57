import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../../hooks/useAppContext';
import { findToolOwner } from '../../../services/skills/skillPreview';
import { formatIdentifier } from '../../../services/skills/summaryCard';
import type { Message } from '../../../types/conversation';
import { toolPayloadSchema } from '../../../types/toolPayload';
import { getSkillVisual } from '../skillVisuals';
import { ConsentCard } from './ConsentCard';
import { DeviceActionCard } from './DeviceActionCard';
import { ResultCard } from './ResultCard';
import { StepCard, type StepStatus } from './StepCard';

const STEP_STATUSES: Record<Message['status'], StepStatus> = {
  streaming: 'running',
  done: 'done',
  stopped: 'stopped',
  error: 'failed',
};

interface ToolMessageCardProps {
  message: Message;
  onShowDetails: (messageId: string) => void;
}

/** One tool call: its open question, its result, or a plain step while it has neither. */
export function ToolMessageCard({
  message,
  onShowDetails,
}: ToolMessageCardProps): ReactElement {
  const { t } = useTranslation('skills');
  const { id, toolName = '', toolPayload, status } = message;
  const approval = useAppStore('skills', state => state.approvals[id]);
  const skill = useAppStore('skills', state =>
    findToolOwner(state.skills, toolName),
  );
  const payload = useMemo(
    () => toolPayloadSchema.safeParse(toolPayload).data,
    [toolPayload],
  );
  const showDetails = (): void => onShowDetails(id);
  const skillName = skill?.name ?? t('step.tool');

  if (approval?.kind === 'consent') {
    return (
      <ConsentCard
        message={message}
        request={approval.request}
        onShowDetails={showDetails}
      />
    );
  }
  if (approval?.kind === 'action') {
    return (
      <DeviceActionCard
        messageId={id}
        skillName={skillName}
        request={approval.request}
        onShowDetails={showDetails}
      />
    );
  }
  if (payload !== undefined) {
    return (
      <ResultCard
        messageId={id}
        payload={payload}
        onShowDetails={showDetails}
      />
    );
  }
  return (
    <StepCard
      {...(skill ? getSkillVisual(skill) : { icon: Wrench, accent: 'neutral' })}
      overline={skillName}
      title={
        skill?.id === 'wikipedia'
          ? t('step.searching')
          : formatIdentifier(toolName) || t('step.unnamed')
      }
      status={STEP_STATUSES[status]}
      onShowDetails={showDetails}
    />
  );
}
