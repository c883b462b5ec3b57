import type { ReactElement } from 'react';

/** One plant's artwork. Stage 0 is a seed in `seedColor` beside a marker in `color`. */
export interface PlantDrawing {
  color: string;
  seedColor: string;
  /** Stages 1, 2 and 3. */
  stages: [ReactElement, ReactElement, ReactElement];
}
