import {
  applyMove,
  createEmptyGarden,
} from '../../src/services/garden/gardenRules';
import type { GardenMove, GardenState } from '../../src/types/garden';

const expectPlanting = (
  plant: string,
  ...plotNumbers: number[]
): GardenMove => ({ kind: 'plant', plant, plotNumbers });
const expectWatering = (...plotNumbers: number[]): GardenMove => ({
  kind: 'water',
  plotNumbers,
});
const expectHarvest = (...plotNumbers: number[]): GardenMove => ({
  kind: 'harvest',
  plotNumbers,
});

export function applyMoves(
  garden: GardenState,
  moves: GardenMove[],
): GardenState {
  return moves.reduce((state, move) => applyMove(state, move).garden, garden);
}

const EMPTY = createEmptyGarden(new Date(0).toISOString());
const SEEDED: GardenState = {
  ...applyMoves(EMPTY, [
    expectPlanting('rose', 1, 2, 3),
    expectPlanting('carrot', 4, 7),
    expectPlanting('tulip', 5, 9),
  ]),
  lastPlotNumbers: [5, 9],
};
/** The roses and the tulips are ripe, and the carrots are seeds. */
const RIPE = applyMoves(SEEDED, Array(3).fill(expectWatering(1, 2, 3, 5, 9)));

/** Model-labelled: a board, a command, then the moves that it asks for. */
export const GARDEN_CASES: [
  garden: GardenState,
  command: string,
  ...expectedMoves: GardenMove[],
][] = [
  [
    EMPTY,
    'Plant sunflowers in the top row',
    expectPlanting('sunflower', 1, 2, 3),
  ],
  [EMPTY, 'plant the top row', expectPlanting('sunflower', 1, 2, 3)],
  [EMPTY, 'Put tulips along the bottom', expectPlanting('tulip', 7, 8, 9)],
  [
    EMPTY,
    'Sow carrots down the right column',
    expectPlanting('carrot', 3, 6, 9),
  ],
  [EMPTY, 'A rose in the centre, please', expectPlanting('rose', 5)],
  [EMPTY, 'Plant daisies in plots 2 and 8', expectPlanting('daisy', 2, 8)],
  [
    EMPTY,
    'lavender in the four corners',
    expectPlanting('lavender', 1, 3, 7, 9),
  ],
  [
    EMPTY,
    'Fill the whole garden with pumpkins',
    expectPlanting('pumpkin', 1, 2, 3, 4, 5, 6, 7, 8, 9),
  ],
  [
    EMPTY,
    'Plant an orchid in the bottom left plot',
    expectPlanting('orchid', 7),
  ],
  [EMPTY, 'Strawberries in 4 to 6', expectPlanting('strawberry', 4, 5, 6)],
  [EMPTY, 'plnat roses in the midle row', expectPlanting('rose', 4, 5, 6)],
  [
    EMPTY,
    'Roses in 1 and tulips in 9',
    expectPlanting('rose', 1),
    expectPlanting('tulip', 9),
  ],
  [
    EMPTY,
    'Plant a tulip in plot 3 and water it',
    expectPlanting('tulip', 3),
    expectWatering(3),
  ],
  [
    EMPTY,
    'Plant sunflowers in the top row, water it 3 times, then harvest',
    expectPlanting('sunflower', 1, 2, 3),
    ...Array(3).fill(expectWatering(1, 2, 3)),
    expectHarvest(1, 2, 3),
  ],
  [
    SEEDED,
    'Plant daisies wherever there is room',
    expectPlanting('daisy', 6, 8),
  ],
  [SEEDED, 'Water the top row', expectWatering(1, 2, 3)],
  [SEEDED, 'Water plot 7', expectWatering(7)],
  [SEEDED, 'Water the roses', expectWatering(1, 2, 3)],
  [SEEDED, 'The carrots look thirsty', expectWatering(4, 7)],
  [SEEDED, 'Water them', expectWatering(5, 9)],
  [SEEDED, 'Water everything', expectWatering(1, 2, 3, 4, 5, 7, 9)],
  [SEEDED, 'Give the left column a drink', expectWatering(1, 4, 7)],
  [
    SEEDED,
    'Water the tulips twice',
    expectWatering(5, 9),
    expectWatering(5, 9),
  ],
  [
    SEEDED,
    'Water the roses three times',
    ...Array(3).fill(expectWatering(1, 2, 3)),
  ],
  [SEEDED, 'Water everything except the roses', expectWatering(4, 5, 7, 9)],
  [SEEDED, 'Riega las rosas', expectWatering(1, 2, 3)],
  [RIPE, 'Water what is growing', expectWatering(4, 7)],
  [RIPE, 'Harvest what is ready', expectHarvest(1, 2, 3, 5, 9)],
  [RIPE, 'harvest', expectHarvest(1, 2, 3, 5, 9)],
  [RIPE, 'Harvest the top row', expectHarvest(1, 2, 3)],
  [RIPE, 'Pick the tulips', expectHarvest(5, 9)],
  [RIPE, 'Collect plots 1 and 9', expectHarvest(1, 9)],
  [RIPE, 'Cut the flower in the centre', expectHarvest(5)],
  [
    RIPE,
    'Harvest the roses and plant pumpkins there',
    expectHarvest(1, 2, 3),
    expectPlanting('pumpkin', 1, 2, 3),
  ],
  [
    RIPE,
    'Pick the tulips and water the carrots',
    expectHarvest(5, 9),
    expectWatering(4, 7),
  ],
  [SEEDED, 'Sing me a song'],
  [SEEDED, 'What time is it?'],
  [SEEDED, 'Build a fence'],
  [SEEDED, "Don't water anything"],
  [SEEDED, 'asdf qwer'],
];
