import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { ScalePressable } from '../../components/shared/ScalePressable';
import { Icon } from '../../components/visual/Icon';
import { IconCircle } from '../../components/visual/IconCircle';
import type { TaskVisual } from '../../components/visual/taskVisuals';
import { MOTION, SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { useTheme } from '../../theme/useTheme';

interface TaskTileProps {
  visual: TaskVisual;
  title: string;
  caption: string;
  /** Position in the grid, which delays the entrance. */
  index: number;
  onPress: () => void;
}

export function TaskTile({
  visual: { icon, accent },
  title,
  caption,
  index,
  onPress,
}: TaskTileProps): ReactElement {
  const { color } = useTheme().accents[accent];
  const { isWide } = useBreakpoint();
  const entrance = useReducedMotion()
    ? FadeIn.duration(MOTION.fadeMs).reduceMotion(ReduceMotion.Never)
    : FadeInDown.duration(MOTION.progressMs).delay(index * MOTION.staggerMs);

  return (
    <Animated.View entering={entrance} style={styles.cell}>
      <ScalePressable
        aria-label={title}
        accessibilityHint={caption}
        onPress={() => onPress()}
        style={styles.fill}
      >
        <Panel accent={accent} style={[styles.tile, isWide && styles.wideTile]}>
          <View style={[styles.stripe, { backgroundColor: color }]} />
          <View style={styles.watermark}>
            <Icon icon={icon} tone={accent} size={isWide ? 150 : 92} />
          </View>
          <IconCircle icon={icon} accent={accent} size={isWide ? 52 : 42} />
          <View>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          </View>
        </Panel>
      </ScalePressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  fill: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 124,
    justifyContent: 'space-between',
    gap: SPACING.md,
    overflow: 'hidden',
  },
  wideTile: { minHeight: 160, padding: SPACING.lg },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  watermark: {
    position: 'absolute',
    top: -2,
    right: -SPACING.md,
    opacity: 0.1,
  },
});
