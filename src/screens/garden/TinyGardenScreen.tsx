import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandComposer } from '../../components/commands/CommandComposer';
import { CommandScroll } from '../../components/commands/CommandScroll';
import { TwoPane } from '../../components/layout/TwoPane';
import { TaskFrame } from '../../components/models/TaskFrame';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { Panel } from '../../components/shared/Panel';
import { useAppStore } from '../../hooks/useAppContext';
import { useCommandPrefill } from '../../hooks/useCommandPrefill';
import { suggestMoves } from '../../services/garden/suggestMoves';
import type { CommandEntry } from '../../store/commandLog';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { GardenStep } from '../../types/garden';
import { GardenHelpSheet } from './GardenHelpSheet';
import { GardenPane } from './GardenPane';
import { GardenRuleList } from './GardenRuleList';
import { describeSuggestion } from './gardenText';
import { GardenTurn } from './GardenTurn';
import { GardenWelcome } from './GardenWelcome';
import { MOVE_VISUALS } from './moveVisuals';
import { PlantCollection } from './PlantCollection';

/** A one-line command and its result. */
const TURN_HEIGHT = 132;

/** True when the board has nothing to show for a command, so its explanation matters more. */
function hasEndedWithoutChange({ outcome }: CommandEntry<GardenStep>): boolean {
  return outcome.status === 'understood'
    ? outcome.results.every(step => step.changes.length === 0)
    : outcome.status !== 'working';
}

export function TinyGardenScreen(): ReactElement {
  const { t } = useTranslation('garden');
  const { isWide, isShort } = useBreakpoint();
  const garden = useAppStore('garden', state => state.garden);
  const entries = useAppStore('garden', state => state.entries);
  const resetGarden = useAppStore('garden', state => state.resetGarden);
  const [openSheet, setOpenSheet] = useState<'help' | 'reset' | null>(null);
  useCommandPrefill('garden');

  const latestEntry = entries.at(-1);
  const suggestions = suggestMoves(garden).map(move => {
    const command = describeSuggestion(t, move);
    return { label: command, command, icon: MOVE_VISUALS[move.kind].icon };
  });

  return (
    <>
      <TaskFrame
        task="garden"
        actions={[
          {
            icon: RotateCcw,
            label: t('reset.open'),
            onPress: () => setOpenSheet('reset'),
          },
          {
            icon: CircleQuestionMark,
            label: t('help.title'),
            onPress: () => setOpenSheet('help'),
          },
        ]}
      >
        <TwoPane
          sideWidth={isShort ? '44%' : '56%'}
          side={
            <GardenPane reservedHeight={SPACING.md}>
              <PlantCollection tally={garden.harvestTally} />
            </GardenPane>
          }
        >
          {isWide ? (
            <CommandScroll latestEntryId={latestEntry?.id}>
              <GardenWelcome />
              {entries.length === 0 && (
                <Panel>
                  <GardenRuleList />
                </Panel>
              )}
              {entries.map(entry => (
                <GardenTurn key={entry.id} entry={entry} />
              ))}
            </CommandScroll>
          ) : (
            <GardenPane
              reservedHeight={TURN_HEIGHT}
              areChildrenPreferred={
                latestEntry && hasEndedWithoutChange(latestEntry)
              }
            >
              {latestEntry ? (
                <GardenTurn key={latestEntry.id} entry={latestEntry} />
              ) : (
                <GardenWelcome />
              )}
            </GardenPane>
          )}
          <CommandComposer
            task="garden"
            placeholder={t('placeholder')}
            suggestions={suggestions}
          />
        </TwoPane>
      </TaskFrame>
      <GardenHelpSheet
        isOpen={openSheet === 'help'}
        tally={garden.harvestTally}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'reset'}
        icon={RotateCcw}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
        onConfirm={resetGarden}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
