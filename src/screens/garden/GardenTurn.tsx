import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CommandResultRow } from '../../components/commands/CommandResultRow';
import { CommandTurn } from '../../components/commands/CommandTurn';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { IconCircle } from '../../components/visual/IconCircle';
import { useAppStore } from '../../hooks/useAppContext';
import type { CommandEntry } from '../../store/commandLog';
import { SPACING } from '../../theme/tokens';
import type { GardenStep } from '../../types/garden';
import { getStepDetail, getStepTitle } from './gardenText';
import { MOVE_VISUALS } from './moveVisuals';

interface GardenTurnProps {
  entry: CommandEntry<GardenStep>;
}

export const GardenTurn = memo(function GardenTurn({
  entry,
}: GardenTurnProps): ReactElement {
  const { t } = useTranslation('garden');
  const sendCommand = useAppStore('garden', state => state.sendCommand);

  function renderStep(step: GardenStep, index: number): ReactElement {
    const { icon, accent } = MOVE_VISUALS[step.move.kind];
    return (
      <CommandResultRow
        key={index}
        leading={
          <IconCircle
            icon={icon}
            accent={step.changes.length > 0 ? accent : 'neutral'}
            size={36}
          />
        }
        title={getStepTitle(t, step)}
      >
        <AppText variant="caption" tone="muted">
          {getStepDetail(t, step)}
        </AppText>
      </CommandResultRow>
    );
  }

  return (
    <CommandTurn
      task="garden"
      entry={entry}
      onRetry={sendCommand}
      describeResults={steps =>
        steps
          .map(step => `${getStepTitle(t, step)}. ${getStepDetail(t, step)}`)
          .join(' ')
      }
      renderResults={steps => (
        <Panel style={styles.steps}>{steps.map(renderStep)}</Panel>
      )}
    />
  );
});

const styles = StyleSheet.create({
  steps: { gap: SPACING.md },
});
