import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { AccentName } from '../../theme/themes';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getProgressProps, useAnimatedProgress } from './useAnimatedProgress';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Accessible name. */
  label: string;
  accent?: AccentName;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  accent = 'primary',
  height = 5,
}: ProgressBarProps): ReactElement {
  const { colors, accents } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedProgress.value * 100}%`,
  }));
  return (
    <View
      {...getProgressProps(label, progress)}
      style={[styles.bar, { height, backgroundColor: colors.track }]}
    >
      <Animated.View
        style={[
          styles.bar,
          { height, backgroundColor: accents[accent].fill },
          widthStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.full, overflow: 'hidden' },
});
