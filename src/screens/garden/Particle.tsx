import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from './boardGeometry';

interface ParticleProps {
  /** Centres, relative to the parent. */
  from: Point;
  to: Point;
  /** Edge length of `children`. */
  size: number;
  /** Height of the jump above the straight path. */
  arcHeight?: number;
  endScale?: number;
  /** For a particle that takes the place of something that was visible. */
  isVisibleAtStart?: boolean;
  delayMs: number;
  durationMs: number;
  children: ReactNode;
}

/** Travels once and vanishes. With reduced motion it fades where it starts. */
export function Particle({
  from,
  to,
  size,
  arcHeight = 0,
  endScale = 1,
  isVisibleAtStart = false,
  delayMs,
  durationMs,
  children,
}: ParticleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = withTiming(1, {
      duration: durationMs,
      easing: Easing.in(Easing.quad),
      reduceMotion: ReduceMotion.Never,
    });
    progress.value = withDelay(delayMs, timing, ReduceMotion.Never);
  }, [delayMs, durationMs, progress]);
  const animatedStyle = useAnimatedStyle(() => {
    const travel = isMotionReduced ? 0 : progress.value;
    const jump = 4 * arcHeight * travel * (1 - travel);
    return {
      opacity: interpolate(
        progress.value,
        [0, 0.05, 0.85, 1],
        [isVisibleAtStart ? 1 : 0, 1, 1, 0],
      ),
      transform: [
        { translateX: from.x + (to.x - from.x) * travel - size / 2 },
        { translateY: from.y + (to.y - from.y) * travel - size / 2 - jump },
        { scale: 1 + (endScale - 1) * travel },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', top: 0, left: 0 },
});
