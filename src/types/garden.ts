import { z } from 'zod';

export const PLOT_COUNT = 9;
export const RIPE_STAGE = 3;

/** Plots are numbered from 1, row by row. */
export const plotNumberSchema = z.int().min(1).max(PLOT_COUNT);

export const plotSchema = z.object({
  /** Absent for an empty plot. */
  plant: z.string().optional(),
  stage: z.int().min(0).max(RIPE_STAGE),
  /** True when the latest water command reached the plant. */
  watered: z.boolean(),
});
export type Plot = z.infer<typeof plotSchema>;

export const gardenStateSchema = z.object({
  plots: z.array(plotSchema).length(PLOT_COUNT),
  harvestScore: z.int().nonnegative(),
  /** A list, because the user chooses the names and one could be `__proto__`. */
  harvestTally: z.array(
    z.object({ plant: z.string(), count: z.int().positive() }),
  ),
  /** The plots that "it" and "them" refer to. */
  lastPlotNumbers: z.array(plotNumberSchema),
  updatedAt: z.iso.datetime(),
});
export type GardenState = z.infer<typeof gardenStateSchema>;

export type GardenMove =
  | { kind: 'plant'; plant: string; plotNumbers: number[] }
  | { kind: 'water' | 'harvest'; plotNumbers: number[] };

export type RefusalReason = 'occupied' | 'empty' | 'notRipe' | 'alreadyRipe';

/** What a move did to one plot. */
export interface PlotChange {
  plotNumber: number;
  plant: string;
  /** The stage after planting or watering; the ripe stage for a harvest. */
  stage: number;
}

/** One applied move, and the garden after it. */
export interface GardenStep {
  move: GardenMove;
  changes: PlotChange[];
  refusals: { plotNumber: number; reason: RefusalReason }[];
  garden: GardenState;
}
