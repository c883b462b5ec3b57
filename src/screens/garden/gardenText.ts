import type { TFunction } from 'i18next';
import { findSpecies } from '../../services/garden/plantNames';
import { GARDEN_ROWS } from '../../services/garden/suggestMoves';
import {
  RIPE_STAGE,
  type GardenMove,
  type GardenStep,
  type Plot,
} from '../../types/garden';

type GardenTranslator = TFunction<'garden'>;

const STAGE_KEYS = ['seed', 'sprout', 'bud', 'ripe'] as const;
const MAX_LISTED_PLOT_COUNT = 3;

export function getPlantName(
  t: GardenTranslator,
  plant: string,
  count = 1,
): string {
  const species = findSpecies(plant);
  return species === undefined ? plant : t(`species.${species}`, { count });
}

function formatNumbers(t: GardenTranslator, numbers: number[]): string {
  return numbers.length > 1
    ? t('list', { head: numbers.slice(0, -1).join(', '), last: numbers.at(-1) })
    : numbers.join();
}

/** For example "the top row", "plots 1 and 5" or "7 plots". */
function formatPlots(t: GardenTranslator, plotNumbers: number[]): string {
  if (plotNumbers.length > MAX_LISTED_PLOT_COUNT) {
    return t('manyPlots', { count: plotNumbers.length });
  }
  const row = (['top', 'middle', 'bottom'] as const).find(
    name => GARDEN_ROWS[name].join() === plotNumbers.join(),
  );
  return row
    ? t(`rows.${row}`)
    : t('plots', {
        count: plotNumbers.length,
        numbers: formatNumbers(t, plotNumbers),
      });
}

export function describePlot(
  t: GardenTranslator,
  { plant, stage, watered }: Plot,
  number: number,
): string {
  if (plant === undefined) {
    return t('plot.empty', { number });
  }
  return t(watered ? 'plot.wet' : 'plot.dry', {
    number,
    name: getPlantName(t, plant),
    stage: t(`stages.${STAGE_KEYS[stage]!}`),
  });
}

/** The command that asks for `move`. */
export function describeSuggestion(
  t: GardenTranslator,
  move: GardenMove,
): string {
  const plots = formatPlots(t, move.plotNumbers);
  if (move.kind === 'plant') {
    return t('suggestions.plant', {
      name: getPlantName(t, move.plant, 2),
      plots,
    });
  }
  return move.plotNumbers.length > MAX_LISTED_PLOT_COUNT
    ? t(`suggestions.${move.kind}Many`)
    : t(`suggestions.${move.kind}`, { plots });
}

export function getStepTitle(
  t: GardenTranslator,
  { move, changes }: GardenStep,
): string {
  if (changes[0] === undefined) {
    return t(`noResults.${move.kind}`);
  }
  return t(`results.${move.kind}`, {
    name: getPlantName(t, changes[0].plant, changes.length),
    plots: formatPlots(
      t,
      changes.map(change => change.plotNumber),
    ),
  });
}

function describeProgress(
  t: GardenTranslator,
  { move, changes }: GardenStep,
): string {
  if (move.kind === 'harvest') {
    return t('details.points', { count: changes.length });
  }
  const ripened = changes.filter(change => change.stage === RIPE_STAGE);
  if (ripened[0] !== undefined) {
    return t('details.ripe', {
      count: ripened.length,
      name: getPlantName(t, ripened[0].plant),
    });
  }
  return t('details.waterings', {
    count: RIPE_STAGE - Math.max(...changes.map(change => change.stage)),
  });
}

/** What the move achieved, then one sentence for each reason of refusal. */
export function getStepDetail(t: GardenTranslator, step: GardenStep): string {
  const reasons = new Set(step.refusals.map(refusal => refusal.reason));
  const refusalSentences = [...reasons].map(reason => {
    const numbers = step.refusals
      .filter(refusal => refusal.reason === reason)
      .map(refusal => refusal.plotNumber);
    return t(`refusals.${reason}`, {
      count: numbers.length,
      numbers: formatNumbers(t, numbers),
    });
  });
  return [
    ...(step.changes.length > 0 ? [describeProgress(t, step)] : []),
    ...refusalSentences,
  ].join(' ');
}
