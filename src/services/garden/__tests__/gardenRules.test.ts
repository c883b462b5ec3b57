import fc from 'fast-check';
import { gardenStateSchema, type GardenMove } from '../../../types/garden';
import { applyMove, createEmptyGarden } from '../gardenRules';
import { describeGarden } from '../gardenVocabulary';
import { normalizePlantName } from '../plantNames';
import { suggestMoves } from '../suggestMoves';

const PLANT: GardenMove = { kind: 'plant', plant: 'rose', plotNumbers: [1] };
const WATER: GardenMove = { kind: 'water', plotNumbers: [1] };
const HARVEST: GardenMove = { kind: 'harvest', plotNumbers: [1] };

function playMoves(moves: GardenMove[]) {
  return moves.reduce(
    (garden, move) => applyMove(garden, move).garden,
    createEmptyGarden('2027-01-11T00:00:00.000Z'),
  );
}

test.each([
  ['occupied', [PLANT], PLANT],
  ['empty', [], WATER],
  ['empty', [], HARVEST],
  ['notRipe', [PLANT, WATER, WATER], HARVEST],
  ['alreadyRipe', [PLANT, WATER, WATER, WATER], WATER],
])('refuses a move with the reason %s', (reason, earlierMoves, move) => {
  expect(applyMove(playMoves(earlierMoves), move).refusals).toEqual([
    { plotNumber: 1, reason },
  ]);
});

test('dries a plot when other plots are watered', () => {
  const { plots } = playMoves([
    { ...PLANT, plotNumbers: [1, 2] },
    WATER,
    { ...WATER, plotNumbers: [2] },
  ]);

  expect(plots.slice(0, 2).map(plot => plot.watered)).toEqual([false, true]);
});

test('describes the board by plant and by state', () => {
  const garden = playMoves([
    PLANT,
    WATER,
    WATER,
    WATER,
    { kind: 'plant', plant: 'tulip', plotNumbers: [4, 5] },
  ]);

  expect(describeGarden(garden).split('\n')).toEqual([
    'Plots with rose: 1',
    'Plots with tulip: 4,5',
    'Empty plots: 2,3,6,7,8,9',
    'Growing plots: 4,5',
    'Ripe plots: 1',
    'Last plots: 4,5',
  ]);
});

test.each([
  ['Sunflowers', 'sunflower'],
  ['strawberries', 'strawberry'],
  [' red  roses ', 'rose'],
  ['pumpkin_seeds', 'pumpkin'],
  ['Primrose', 'primrose'],
  ['seeds', 'flower'],
  ['', 'flower'],
])('normalizes the seed "%s" to "%s"', (seed, expectedName) => {
  expect(normalizePlantName(seed)).toBe(expectedName);
});

describe('after any sequence of moves', () => {
  const moveArbitrary = fc.record({
    kind: fc.constantFrom('plant', 'water', 'water', 'harvest'),
    plant: fc.constantFrom('rose', 'tulip', '__proto__'),
    plotNumbers: fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 1 }),
  });

  function checkProperty(assertStep) {
    const property = fc.property(
      fc.array(moveArbitrary, { maxLength: 60, size: 'max' }),
      moveArbitrary,
      (moves, move) => {
        const before = playMoves(moves);
        assertStep(before, applyMove(before, move));
      },
    );
    fc.assert(property, { seed: 6, numRuns: 300 });
  }

  test('the state survives storage', () => {
    checkProperty((_before, { garden }) =>
      expect(
        gardenStateSchema.parse(JSON.parse(JSON.stringify(garden))),
      ).toEqual(garden),
    );
  });

  test('each plot follows the rules of planting, watering and harvesting', () => {
    checkProperty((before, { move, garden }) =>
      before.plots.forEach(({ plant, stage }, index) => {
        const kind = move.plotNumbers.includes(index + 1) ? move.kind : null;
        let expected = [plant, stage];
        if (kind === 'plant' && plant === undefined) {
          expected = [move.plant, 0];
        } else if (kind === 'water' && plant !== undefined) {
          expected = [plant, Math.min(stage + 1, 3)];
        } else if (kind === 'harvest' && stage === 3) {
          expected = [undefined, 0];
        }
        expect([garden.plots[index].plant, garden.plots[index].stage]).toEqual(
          expected,
        );
      }),
    );
  });

  test('the score rises by one for each ripe plot that is harvested', () => {
    checkProperty((before, { move, garden }) => {
      const ripeCount = move.plotNumbers.filter(
        plotNumber => before.plots[plotNumber - 1].stage === 3,
      ).length;
      expect(garden.harvestScore - before.harvestScore).toBe(
        move.kind === 'harvest' ? ripeCount : 0,
      );
    });
  });

  test('the tally adds up to the score', () => {
    checkProperty((_before, { garden }) =>
      expect(
        garden.harvestTally.reduce((sum, entry) => sum + entry.count, 0),
      ).toBe(garden.harvestScore),
    );
  });

  test('each named plot has either a change or a refusal', () => {
    checkProperty((_before, { move, changes, refusals }) =>
      expect(
        [...changes, ...refusals].map(item => item.plotNumber).sort(),
      ).toEqual(move.plotNumbers),
    );
  });

  test('there is a suggestion, and the rules accept every suggestion', () => {
    checkProperty((_before, { garden }) => {
      const refusalCounts = suggestMoves(garden).map(
        move => applyMove(garden, move).refusals.length,
      );
      expect(new Set(refusalCounts)).toEqual(new Set([0]));
    });
  });
});
