import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRequestCard } from '../../components/actions/ActionRequestCard';
import { CommandTurn } from '../../components/commands/CommandTurn';
import { useAppStore } from '../../hooks/useAppContext';
import type { CommandEntry } from '../../store/commandLog';
import { formatSeconds } from '../../utils/format';

interface StoredRequestCardProps {
  requestId: string;
  durationMs: number;
}

function StoredRequestCard({
  requestId,
  durationMs,
}: StoredRequestCardProps): ReactElement {
  const { t } = useTranslation('actions');
  const request = useAppStore(
    'actions',
    state => state.requestsById[requestId]!,
  );
  const confirmAction = useAppStore('actions', state => state.confirmAction);
  const cancelAction = useAppStore('actions', state => state.cancelAction);
  return (
    <ActionRequestCard
      request={request}
      caption={t('card.duration', { duration: formatSeconds(durationMs) })}
      onConfirm={action => confirmAction(requestId, action)}
      onCancel={() => cancelAction(requestId)}
    />
  );
}

interface ActionTurnProps {
  entry: CommandEntry<string>;
}

export const ActionTurn = memo(function ActionTurn({
  entry,
}: ActionTurnProps): ReactElement {
  const { t } = useTranslation('actions');
  const sendCommand = useAppStore('actions', state => state.sendCommand);
  return (
    <CommandTurn
      task="actions"
      entry={entry}
      onRetry={sendCommand}
      describeResults={requestIds =>
        t('command.awaitingConfirmation', { count: requestIds.length })
      }
      renderResults={(requestIds, durationMs) =>
        requestIds.map(requestId => (
          <StoredRequestCard
            key={requestId}
            requestId={requestId}
            durationMs={durationMs}
          />
        ))
      }
    />
  );
});
