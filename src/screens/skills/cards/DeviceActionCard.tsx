import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRequestCard } from '../../../components/actions/ActionRequestCard';
import { useAppStore } from '../../../hooks/useAppContext';
import { SPACING } from '../../../theme/tokens';
import type { ActionRequest } from '../../../types/deviceAction';
import { SKILL_VISUALS } from '../skillVisuals';
import { StepHeader } from './StepHeader';

interface DeviceActionCardProps {
  messageId: string;
  /** Tells the user who is asking. */
  skillName: string;
  request: ActionRequest;
  onShowDetails: () => void;
}

export function DeviceActionCard({
  messageId,
  skillName,
  request,
  onShowDetails,
}: DeviceActionCardProps): ReactElement {
  const confirmAction = useAppStore('skills', state => state.confirmAction);
  const cancelAction = useAppStore('skills', state => state.cancelAction);
  return (
    <View style={styles.card}>
      <StepHeader
        {...SKILL_VISUALS.device}
        overline={skillName}
        onShowDetails={onShowDetails}
      />
      <ActionRequestCard
        key={messageId}
        request={request}
        onConfirm={action => confirmAction(messageId, action)}
        onCancel={() => cancelAction(messageId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
