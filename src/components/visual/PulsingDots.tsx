import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { getToneColor, type Tone } from '../../theme/themes';
import { MOTION, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DOT_DELAYS_MS = [0, MOTION.pulseMs / 3, (2 * MOTION.pulseMs) / 3];

interface PulsingDotsProps {
  tone?: Tone;
  /** Diameter of one dot. */
  size?: number;
}

/** Decorative: the text or state beside it says that work is in progress. */
export function PulsingDots({
  tone = 'primary',
  size = 4,
}: PulsingDotsProps): ReactElement {
  const color = getToneColor(useTheme(), tone);
  return (
    <View aria-hidden style={[styles.row, { gap: size * 0.6 }]}>
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} color={color} size={size} />
      ))}
    </View>
  );
}

function Dot({
  delayMs,
  color,
  size,
}: {
  delayMs: number;
  color: string;
  size: number;
}): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // A fade is no movement, so it also runs with reduced motion.
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(0.3, { duration: MOTION.pulseMs, reduceMotion });
    const pulse = withRepeat(fade, -1, true, undefined, reduceMotion);
    opacity.value = withDelay(delayMs, pulse, reduceMotion);
    return () => cancelAnimation(opacity);
  }, [delayMs, opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: color },
        opacityStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dot: { borderRadius: RADII.full },
});
