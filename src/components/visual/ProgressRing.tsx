import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { AccentName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { getProgressProps, useAnimatedProgress } from './useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Accessible name. */
  label: string;
  /** Outer diameter. */
  size?: number;
  strokeWidth?: number;
  accent?: AccentName;
  /** Centred inside the ring; may be a control. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 104,
  strokeWidth = 8,
  accent = 'primary',
  children,
}: ProgressRingProps): ReactElement {
  const { colors, accents } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.value),
  }));
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View
        {...getProgressProps(label, progress)}
        style={[StyleSheet.absoluteFill, styles.startAtTop]}
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          <AnimatedCircle
            {...circleProps}
            stroke={accents[accent].fill}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
