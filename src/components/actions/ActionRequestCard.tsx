import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isConfirmable } from '../../services/actions/actionConfirmation';
import { CommandResultRow } from '../commands/CommandResultRow';
import { AppText } from '../shared/AppText';
import { Panel } from '../shared/Panel';
import { StatusPill } from '../shared/StatusPill';
import { IconCircle } from '../visual/IconCircle';
import { ACTION_ICONS, getActionKey, STATUS_ACCENTS } from './actionVisuals';
import { OpenActionCard, type OpenActionCardProps } from './OpenActionCard';
import { useActionDetails } from './useActionDetails';

interface ActionRequestCardProps extends OpenActionCardProps {
  /** A technical line under an ended request, such as the time that the model took. */
  caption?: string;
}

/** The confirmation card of a device action, and then its result. It holds the user's corrections: key it by request. */
export function ActionRequestCard({
  caption,
  ...cardProps
}: ActionRequestCardProps): ReactElement {
  const { t } = useTranslation('actions');
  const { action, status } = cardProps.request;
  const details = useActionDetails(action);
  const actionKey = getActionKey(action);
  const isDone = status === 'done';
  const title = t(`kinds.${actionKey}.${isDone ? 'done' : 'title'}`);
  // A request that can be confirmed again explains itself in a notice.
  const resultTexts: Partial<Record<typeof status, string>> = {
    done: title,
    cancelled: t('status.cancelled'),
    unavailable: t('explanations.unavailable'),
  };
  useAnnouncement(resultTexts[status] ?? null);
  if (isConfirmable(cardProps.request)) {
    return <OpenActionCard {...cardProps} />;
  }

  const isLit = isDone && actionKey === 'flashlightOn';
  const summary =
    action.kind === 'flashlight'
      ? ''
      : details
          .slice(0, 2)
          .flatMap(detail => detail.value || [])
          .join(' · ');
  return (
    <Panel>
      <CommandResultRow
        leading={
          <IconCircle
            icon={ACTION_ICONS[actionKey]}
            accent={isLit ? 'warning' : isDone ? 'actions' : 'neutral'}
            isFilled={isLit}
          />
        }
        title={title}
        trailing={
          <StatusPill
            accent={STATUS_ACCENTS[status]}
            label={t(`status.${status}`)}
          />
        }
      >
        {summary !== '' && (
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {summary}
          </AppText>
        )}
        {caption !== undefined && (
          <AppText variant="mono" tone="muted">
            {caption}
          </AppText>
        )}
      </CommandResultRow>
      {status === 'unavailable' && (
        <AppText>{t('explanations.unavailable')}</AppText>
      )}
    </Panel>
  );
}
