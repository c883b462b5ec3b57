import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { AccentName } from '../../theme/themes';
import { MOTION, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'accent' | 'isDisabled' | 'style'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one control with the role `switch`, named by its title. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} accent={rowProps.accent} />}
    />
  );
}

function SwitchIndicator({
  isOn,
  accent = 'primary',
}: {
  isOn: boolean;
  accent?: AccentName;
}): ReactElement {
  const { colors, accents } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION.fadeMs,
        }),
      },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? accents[accent].fill : colors.strongBorder },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.thumb }, positionStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full },
});
