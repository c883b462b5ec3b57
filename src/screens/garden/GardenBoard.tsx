import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LawnArt } from './artwork/GroundArt';
import { getPlotFrame, type Point } from './boardGeometry';
import { GardenPlot } from './GardenPlot';
import { MoveEffect } from './MoveEffect';
import type { GardenPlayback } from './useGardenPlayback';

const PLOT_STAGGER_MS = 30;

interface GardenBoardProps {
  playback: GardenPlayback;
  size: number;
  /** Centre of the score's icon, relative to the board. */
  scorePosition: Point;
}

export function GardenBoard({
  playback: { garden, step, stepKey },
  size,
  scorePosition,
}: GardenBoardProps): ReactElement {
  return (
    <View style={[styles.board, { width: size, height: size }]}>
      <LawnArt size={size} />
      {garden.plots.map((plot, index) => (
        <GardenPlot
          key={index}
          plot={plot}
          plotNumber={index + 1}
          boardSize={size}
        />
      ))}
      <View key={stepKey} aria-hidden style={styles.effects}>
        {step?.changes.map((change, index) => (
          <MoveEffect
            key={change.plotNumber}
            kind={step.move.kind}
            change={change}
            frame={getPlotFrame(change.plotNumber, size)}
            scorePosition={scorePosition}
            delayMs={index * PLOT_STAGGER_MS}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center' },
  effects: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
