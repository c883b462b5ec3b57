import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

/** Limits `progress` to the range from 0 to 1; NaN becomes 0. */
function clampProgress(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0));
}

/** A shared value that starts at 0 and follows `progress`. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.value = withTiming(clampProgress(progress), {
      duration: MOTION.progressMs,
    });
  }, [animatedProgress, progress]);
  return animatedProgress;
}

/** Accessibility props of a progress indicator. */
export function getProgressProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
