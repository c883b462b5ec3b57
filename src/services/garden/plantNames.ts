import { normalizeForSearch } from '../../utils/text';

/** The plants that have their own artwork. */
export const PLANT_SPECIES = [
  'sunflower',
  'tulip',
  'rose',
  'daisy',
  'lavender',
  'carrot',
  'strawberry',
  'pumpkin',
] as const;
export type PlantSpecies = (typeof PLANT_SPECIES)[number];

const UNNAMED_PLANT = 'flower';

/** The species that `plant` names in the singular or the plural, as in "Red roses". */
export function findSpecies(plant: string): PlantSpecies | undefined {
  const lastWord = normalizeForSearch(plant).split(' ').pop();
  return PLANT_SPECIES.find(species =>
    [species, `${species}s`, species.replace(/y$/, 'ies')].includes(
      lastWord ?? '',
    ),
  );
}

/** One spelling per plant, so that "Sunflowers" and "sunflower seeds" share a tally. */
export function normalizePlantName(seed: string): string {
  const name = seed
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim()
    .replace(/(^| )seeds?$/, '');
  return findSpecies(name) ?? (name || UNNAMED_PLANT);
}
