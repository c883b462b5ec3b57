import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, MOTION } from '../../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

export interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  isDisabled?: boolean;
  /** Pass false when the content shows the disabled state itself and must stay legible. */
  isDimmedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that shrinks while pressed, or only fades with reduced motion. */
export function ScalePressable({
  isDisabled = false,
  isDimmedWhenDisabled = true,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : MOTION.pressScale;
  const restingOpacity =
    isDisabled && isDimmedWhenDisabled ? DISABLED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.value * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.value * (1 - pressedScale) }],
  }));
  const animatePress = (target: number): void => {
    pressProgress.value = withTiming(target, { duration: MOTION.pressMs });
  };
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
    />
  );
}
