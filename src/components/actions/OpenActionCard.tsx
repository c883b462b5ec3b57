import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isActionValid } from '../../services/actions/fieldErrors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import type { ActionRequest, DeviceAction } from '../../types/deviceAction';
import { CommandResultRow } from '../commands/CommandResultRow';
import { Button } from '../shared/Button';
import { Divider } from '../shared/Divider';
import { IconButton } from '../shared/IconButton';
import { NoticePanel } from '../shared/NoticePanel';
import { Panel } from '../shared/Panel';
import { PermissionPanel } from '../shared/PermissionPanel';
import { Sheet } from '../shared/Sheet';
import { StatusPill } from '../shared/StatusPill';
import { IconCircle } from '../visual/IconCircle';
import { ActionDetailList } from './ActionDetailList';
import { ActionFields } from './ActionFields';
import { ACTION_ICONS, getActionKey, STATUS_ACCENTS } from './actionVisuals';

export interface OpenActionCardProps {
  request: ActionRequest;
  /** Receives the action with the user's corrections. The card is busy until the promise settles. */
  onConfirm: (action: DeviceAction) => Promise<void>;
  onCancel: () => void;
}

/** A request that waits for its confirmation, or for another attempt. */
export function OpenActionCard({
  request,
  onConfirm,
  onCancel,
}: OpenActionCardProps): ReactElement {
  const { t } = useTranslation(['actions', 'common']);
  const styles = useStyles();
  const [action, setAction] = useState(request.action);
  const [isEditing, setIsEditing] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const { status } = request;
  const actionKey = getActionKey(action);

  function confirmAction(): void {
    setIsRunning(true);
    void onConfirm(action).finally(() => setIsRunning(false));
  }

  return (
    <Panel accent="actions" style={styles.card}>
      <CommandResultRow
        leading={<IconCircle icon={ACTION_ICONS[actionKey]} accent="actions" />}
        overline={t('card.overline')}
        title={t(`kinds.${actionKey}.title`)}
        trailing={
          <StatusPill
            accent={STATUS_ACCENTS[status]}
            label={t(`status.${status}`)}
          />
        }
      />
      <Divider />
      <ActionDetailList action={action} />
      {status === 'permissionDenied' && (
        <PermissionPanel permission="calendar" />
      )}
      {status === 'offline' && (
        <NoticePanel
          kind="warning"
          title={t('explanations.offline')}
          message={t('explanations.offlineMessage')}
        />
      )}
      {status === 'failed' && (
        <NoticePanel kind="error" message={t('explanations.failed')} />
      )}
      <View style={styles.controls}>
        <IconButton
          variant="outlined"
          icon={Pencil}
          label={t('card.edit')}
          isDisabled={isRunning}
          onPress={() => setIsEditing(true)}
        />
        <Button
          variant="outlined"
          label={t('common:cancel')}
          isDisabled={isRunning}
          onPress={onCancel}
          style={styles.button}
        />
        {isActionValid(action) ? (
          <Button
            icon={Check}
            label={t(`kinds.${actionKey}.confirm`)}
            isBusy={isRunning}
            onPress={confirmAction}
            style={styles.button}
          />
        ) : (
          <Button
            label={t('card.complete')}
            style={styles.button}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('card.edit')}
        icon={ACTION_ICONS[actionKey]}
        accent="actions"
        footer={
          <Button
            label={t('common:done')}
            onPress={() => setIsEditing(false)}
          />
        }
      >
        <ActionFields action={action} onChange={setAction} />
      </Sheet>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  card: {
    gap: SPACING.md,
    boxShadow: [
      { offsetX: 0, offsetY: 0, blurRadius: 14, color: accents.actions.tint },
    ],
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
