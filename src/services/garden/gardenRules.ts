import {
  PLOT_COUNT,
  RIPE_STAGE,
  type GardenMove,
  type GardenState,
  type GardenStep,
  type Plot,
  type PlotChange,
  type RefusalReason,
} from '../../types/garden';

const EMPTY_PLOT: Plot = { stage: 0, watered: false };

export function createEmptyGarden(updatedAt: string): GardenState {
  return {
    plots: Array.from({ length: PLOT_COUNT }, () => EMPTY_PLOT),
    harvestScore: 0,
    harvestTally: [],
    lastPlotNumbers: [],
    updatedAt,
  };
}

export function isEmpty(plot: Plot): boolean {
  return plot.plant === undefined;
}

export function isRipe(plot: Plot): boolean {
  return plot.stage === RIPE_STAGE;
}

export function isGrowing(plot: Plot): boolean {
  return !isEmpty(plot) && !isRipe(plot);
}

export function findPlotNumbers(
  plots: Plot[],
  predicate: (plot: Plot) => boolean,
): number[] {
  return plots.flatMap((plot, index) => (predicate(plot) ? [index + 1] : []));
}

/** The plot after `move`, or the reason why the move does not apply to it. */
function applyToPlot(plot: Plot, move: GardenMove): Plot | RefusalReason {
  if (move.kind === 'plant') {
    return isEmpty(plot) ? { ...EMPTY_PLOT, plant: move.plant } : 'occupied';
  }
  if (isEmpty(plot)) {
    return 'empty';
  }
  if (move.kind === 'water') {
    return isRipe(plot)
      ? 'alreadyRipe'
      : { ...plot, stage: plot.stage + 1, watered: true };
  }
  return isRipe(plot) ? EMPTY_PLOT : 'notRipe';
}

function addToTally(
  tally: GardenState['harvestTally'],
  { plant }: PlotChange,
): GardenState['harvestTally'] {
  return tally.some(entry => entry.plant === plant)
    ? tally.map(entry =>
        entry.plant === plant ? { plant, count: entry.count + 1 } : entry,
      )
    : [...tally, { plant, count: 1 }];
}

/** Applies `move` to each of its plots that allows it, and reports a reason for every other one. */
export function applyMove(garden: GardenState, move: GardenMove): GardenStep {
  const changes: PlotChange[] = [];
  const refusals: GardenStep['refusals'] = [];
  const plots = garden.plots.map((plot, index) => {
    const plotNumber = index + 1;
    if (!move.plotNumbers.includes(plotNumber)) {
      return move.kind === 'water' ? { ...plot, watered: false } : plot;
    }
    const result = applyToPlot(plot, move);
    if (typeof result === 'string') {
      refusals.push({ plotNumber, reason: result });
      return plot;
    }
    const { plant, stage } = move.kind === 'harvest' ? plot : result;
    changes.push({ plotNumber, plant: plant!, stage });
    return result;
  });
  const harvested = move.kind === 'harvest' ? changes : [];
  return {
    move,
    changes,
    refusals,
    garden: {
      ...garden,
      plots: changes.length > 0 ? plots : garden.plots,
      harvestScore: garden.harvestScore + harvested.length,
      harvestTally: harvested.reduce(addToTally, garden.harvestTally),
      lastPlotNumbers: move.plotNumbers,
    },
  };
}
