import { z } from 'zod';
import type { CommandVocabulary } from '../../types/commands';
import {
  PLOT_COUNT,
  plotNumberSchema,
  type GardenMove,
  type GardenState,
} from '../../types/garden';
import { createTextSchema, defineCommandTool } from '../commands/commandTool';
import { findPlotNumbers, isEmpty, isGrowing, isRipe } from './gardenRules';
import { normalizePlantName } from './plantNames';

const plotsSchema = z
  .array(plotNumberSchema)
  .min(1)
  .max(PLOT_COUNT)
  .describe('List of plot numbers');

function normalizePlotNumbers(plotNumbers: number[]): number[] {
  return [...new Set(plotNumbers)].sort((first, second) => first - second);
}

/** The tool names are the ones that the FunctionGemma finetune was trained on. */
export const GARDEN_VOCABULARY: CommandVocabulary<GardenMove> = {
  tools: [
    defineCommandTool({
      name: 'plant_seed',
      description: 'Plants a seed in empty plots.',
      schema: z.object({
        seed: createTextSchema(
          24,
          'Plant name, singular; sunflower if not stated',
        ),
        plots: plotsSchema,
      }),
      toCall: ({ seed, plots }): GardenMove => ({
        kind: 'plant',
        plant: normalizePlantName(seed),
        plotNumbers: normalizePlotNumbers(plots),
      }),
    }),
    defineCommandTool({
      name: 'water_plots',
      description: 'Waters plots once.',
      schema: z.object({ plots: plotsSchema }),
      isRepeatable: true,
      toCall: ({ plots }): GardenMove => ({
        kind: 'water',
        plotNumbers: normalizePlotNumbers(plots),
      }),
    }),
    defineCommandTool({
      name: 'harvest_plots',
      description: 'Harvests ripe plots.',
      schema: z.object({ plots: plotsSchema }),
      toCall: ({ plots }): GardenMove => ({
        kind: 'harvest',
        plotNumbers: normalizePlotNumbers(plots),
      }),
    }),
  ],
  instructions: [
    'You tend a garden of 3x3 plots.',
    'Rows: top 1,2,3; middle 4,5,6; bottom 7,8,9. Columns: left 1,4,7; middle 2,5,8; right 3,6,9.',
    '"It" and "them" mean the last plots.',
  ].join('\n'),
  examples: [
    {
      command: 'Put daisies in the left column and water them twice',
      calls: [
        { name: 'plant_seed', arguments: { seed: 'daisy', plots: [1, 4, 7] } },
        { name: 'water_plots', arguments: { plots: [1, 4, 7] } },
        { name: 'water_plots', arguments: { plots: [1, 4, 7] } },
      ],
    },
    { command: 'Tell me a joke', calls: [] },
  ],
  // Three rows planted separately, three waterings and a harvest, with one to spare.
  maxCallCount: 8,
  functionGemmaStatePosition: 'afterTools',
};

/** Lists plot numbers by group, so that a small model can copy the list that a command refers to. */
export function describeGarden({
  plots,
  lastPlotNumbers,
}: GardenState): string {
  const plants = new Set(plots.flatMap(plot => plot.plant ?? []));
  const groups: [string, number[]][] = [
    ...[...plants].map((plant): [string, number[]] => [
      `Plots with ${plant}`,
      findPlotNumbers(plots, plot => plot.plant === plant),
    ]),
    ['Empty plots', findPlotNumbers(plots, isEmpty)],
    ['Growing plots', findPlotNumbers(plots, isGrowing)],
    ['Ripe plots', findPlotNumbers(plots, isRipe)],
    ['Last plots', lastPlotNumbers],
  ];
  return groups
    .map(
      ([label, plotNumbers]) => `${label}: ${plotNumbers.join(',') || 'none'}`,
    )
    .join('\n');
}
