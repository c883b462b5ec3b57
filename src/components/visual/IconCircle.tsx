import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName } from '../../theme/themes';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  accent?: AccentName;
  /** Diameter. */
  size?: number;
  /** A solid accent in place of the tint. */
  isFilled?: boolean;
}

export function IconCircle({
  icon,
  accent = 'primary',
  size = 40,
  isFilled = false,
}: IconCircleProps): ReactElement {
  const { fill, tint, border } = useTheme().accents[accent];
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: isFilled ? fill : tint,
          borderColor: isFilled ? fill : border,
        },
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size / 2)}
        tone={isFilled ? 'onAccent' : accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
  },
});
