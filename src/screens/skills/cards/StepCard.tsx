import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/shared/Panel';
import { StatusPill } from '../../../components/shared/StatusPill';
import type { AccentName } from '../../../theme/themes';
import { StepHeader, type StepHeaderProps } from './StepHeader';

const STATUS_ACCENTS = {
  running: 'primary',
  done: 'success',
  stopped: 'neutral',
  failed: 'error',
} as const satisfies Record<string, AccentName>;

export type StepStatus = keyof typeof STATUS_ACCENTS;

interface StepCardProps extends Omit<StepHeaderProps, 'trailing'> {
  status?: StepStatus;
}

/** A step that has no content of its own. */
export function StepCard({
  status,
  ...headerProps
}: StepCardProps): ReactElement {
  const { t } = useTranslation('skills');
  const pill = status && (
    <StatusPill
      label={t(`step.${status}`)}
      accent={STATUS_ACCENTS[status]}
      isBusy={status === 'running'}
    />
  );
  return (
    <Panel aria-live="polite">
      <StepHeader {...headerProps} trailing={pill} />
    </Panel>
  );
}
