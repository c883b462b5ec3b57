import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const CELL_SIZE = 30;

/** Fills its parent with the faint grid of Home and of empty states. Render it first. */
export function GridBackdrop(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M${CELL_SIZE - 0.5} 0V${CELL_SIZE - 0.5}H0`}
              fill="none"
              stroke={colors.grid}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
});
