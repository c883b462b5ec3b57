import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';

const SPRING_CONFIG = { damping: 9, stiffness: 140, mass: 0.8 };
const START_SCALE = 0.5;
const START_TILT_DEGREES = -14;

interface SpringInProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Grows and sways into place when it mounts, or fades in with reduced motion. Change its key to repeat. */
export function SpringIn({ style, children }: SpringInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = isMotionReduced
      ? withTiming(1, {
          duration: MOTION.fadeMs,
          reduceMotion: ReduceMotion.Never,
        })
      : withSpring(1, SPRING_CONFIG);
  }, [isMotionReduced, progress]);
  const animatedStyle = useAnimatedStyle(() => {
    const remaining = isMotionReduced ? 0 : 1 - progress.value;
    return {
      opacity: isMotionReduced ? progress.value : 1,
      transform: [
        { scale: 1 - remaining * (1 - START_SCALE) },
        { rotate: `${remaining * START_TILT_DEGREES}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
