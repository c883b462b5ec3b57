import type { ReactElement } from 'react';
import type { GardenMove, PlotChange } from '../../types/garden';
import { ParticleArt } from './artwork/ParticleArt';
import { PlantArt } from './artwork/PlantArt';
import type { PlotFrame, Point } from './boardGeometry';
import { Particle } from './Particle';

/** Fractions of a plot's width, in the order in which their particles start. */
const PARTICLE_COLUMNS = [0.5, 0.22, 0.78, 0.36, 0.66];
const PARTICLE_STAGGER_MS = 60;

interface MoveEffectProps {
  kind: GardenMove['kind'];
  change: PlotChange;
  frame: PlotFrame;
  /** Where a harvest flies to, relative to the board. */
  scorePosition: Point;
  delayMs: number;
}

/** On one plot: soil that scatters, water that falls, or a harvest that flies to the score. */
export function MoveEffect({
  kind,
  change,
  frame,
  scorePosition,
  delayMs,
}: MoveEffectProps): ReactElement {
  const size = frame.size * 0.15;
  const getPoint = (xFraction: number, yFraction: number): Point => ({
    x: frame.x + xFraction * frame.size,
    y: frame.y + yFraction * frame.size,
  });

  function renderParticle(column: number, index: number): ReactElement {
    const props = {
      size,
      durationMs: 380,
      delayMs: delayMs + index * PARTICLE_STAGGER_MS,
    };
    switch (kind) {
      case 'plant':
        return (
          <Particle
            key={column}
            {...props}
            from={getPoint(0.5, 0.78)}
            to={getPoint(column, 0.84)}
            arcHeight={frame.size * 0.3}
          >
            <ParticleArt kind="soil" size={size} />
          </Particle>
        );
      case 'water':
        return (
          <Particle
            key={column}
            {...props}
            from={getPoint(column, 0.08)}
            to={getPoint(column, 0.76)}
          >
            <ParticleArt kind="drop" size={size} />
          </Particle>
        );
      case 'harvest':
        return (
          <Particle
            key={column}
            {...props}
            from={getPoint(column, 0.65)}
            to={getPoint(column, 0.15)}
            endScale={1.6}
          >
            <ParticleArt kind="sparkle" size={size} />
          </Particle>
        );
    }
  }

  return (
    <>
      {PARTICLE_COLUMNS.map(renderParticle)}
      {kind === 'harvest' && (
        <Particle
          isVisibleAtStart
          from={getPoint(0.5, 0.5)}
          to={scorePosition}
          size={frame.size}
          arcHeight={frame.size * 0.4}
          endScale={0.3}
          delayMs={delayMs}
          durationMs={620}
        >
          <PlantArt
            plant={change.plant}
            stage={change.stage}
            size={frame.size}
          />
        </Particle>
      )}
    </>
  );
}
