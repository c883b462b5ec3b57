import type { GardenMove, GardenState } from '../../types/garden';
import { findPlotNumbers, isEmpty, isGrowing, isRipe } from './gardenRules';
import { PLANT_SPECIES, type PlantSpecies } from './plantNames';

export const GARDEN_ROWS = {
  top: [1, 2, 3],
  middle: [4, 5, 6],
  bottom: [7, 8, 9],
};

/** The species that the player has grown least, so that the suggestions lead through all of them. */
function selectNextSpecies({ plots, harvestTally }: GardenState): PlantSpecies {
  function countGrown(species: PlantSpecies): number {
    const harvestedCount =
      harvestTally.find(entry => entry.plant === species)?.count ?? 0;
    return harvestedCount + plots.filter(plot => plot.plant === species).length;
  }
  return PLANT_SPECIES.reduce((best, species) =>
    countGrown(species) < countGrown(best) ? species : best,
  );
}

/** Moves that the rules accept in full, the most rewarding first. There is always at least one. */
export function suggestMoves(garden: GardenState): GardenMove[] {
  const emptyNumbers = findPlotNumbers(garden.plots, isEmpty);
  const emptyRow = Object.values(GARDEN_ROWS).find(row =>
    row.every(plotNumber => emptyNumbers.includes(plotNumber)),
  );
  const moves: GardenMove[] = [
    { kind: 'harvest', plotNumbers: findPlotNumbers(garden.plots, isRipe) },
    {
      kind: 'water',
      plotNumbers: findPlotNumbers(garden.plots, isGrowing),
    },
    {
      kind: 'plant',
      plant: selectNextSpecies(garden),
      plotNumbers: emptyRow ?? emptyNumbers.slice(0, 3),
    },
  ];
  return moves.filter(move => move.plotNumbers.length > 0);
}
