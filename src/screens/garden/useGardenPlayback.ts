import { useEffect, useState } from 'react';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import type { GardenState, GardenStep } from '../../types/garden';

/** Long enough for the effects of one move to finish. */
const STEP_DURATION_MS = 900;

export interface GardenPlayback {
  garden: GardenState;
  /** The move whose effects are on screen. */
  step: GardenStep | undefined;
  /** Changes with every step, so that a repeated move restarts its effects. */
  stepKey: string;
}

/** The store applies a command at once. This shows its moves one after another, each with a haptic. */
export function useGardenPlayback(): GardenPlayback {
  const { haptics } = useServices();
  const storedGarden = useAppStore('garden', state => state.garden);
  const entry = useAppStore('garden', state => state.entries.at(-1));
  // A command that ended before the screen opened is not replayed.
  const [position, setPosition] = useState({ entry, stepIndex: Infinity });
  const stepIndex = position.entry === entry ? position.stepIndex : 0;
  const step =
    entry?.outcome.status === 'understood'
      ? entry.outcome.results[stepIndex]
      : undefined;

  useEffect(() => {
    if (step === undefined) {
      return;
    }
    if (step.changes.length === 0) {
      haptics.trigger('warning');
    } else {
      haptics.trigger(step.move.kind === 'harvest' ? 'success' : 'light');
    }
    const timer = setTimeout(
      () => setPosition({ entry, stepIndex: stepIndex + 1 }),
      STEP_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [entry, haptics, step, stepIndex]);

  return {
    garden: step?.garden ?? storedGarden,
    step,
    stepKey: `${entry?.id}/${stepIndex}`,
  };
}
