import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { AccentName } from '../../theme/themes';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconCircle } from './IconCircle';

/** Angles are clockwise from three o'clock; diameters are fractions of the orbit's. */
const SATELLITE_SLOTS = [
  { angleDegrees: 207, diameter: 0.23, accent: 'actions' },
  { angleDegrees: 322, diameter: 0.2, accent: 'skills' },
  { angleDegrees: 43, diameter: 0.215, accent: 'success' },
] as const;

export interface OrbitIllustrationProps {
  icon: LucideIcon;
  accent?: AccentName;
  /** Up to three icons on the orbit. */
  satellites?: readonly LucideIcon[];
  /** Diameter of the orbit. */
  size?: number;
}

export function OrbitIllustration({
  icon,
  accent = 'primary',
  satellites = [],
  size = 196,
}: OrbitIllustrationProps): ReactElement {
  const { colors, accents } = useTheme();
  const radius = size / 2;
  return (
    <View aria-hidden style={[styles.orbit, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={radius}
          cy={radius}
          r={radius - 1}
          fill="none"
          stroke={accents[accent].border}
          strokeDasharray="3 4"
        />
      </Svg>
      <View style={[styles.backing, { backgroundColor: colors.page }]}>
        <IconCircle
          icon={icon}
          accent={accent}
          size={Math.round(size * 0.56)}
        />
      </View>
      {SATELLITE_SLOTS.map((slot, index) => {
        const satellite = satellites[index];
        const angle = (slot.angleDegrees * Math.PI) / 180;
        const diameter = Math.round(size * slot.diameter);
        const left = radius * (1 + Math.cos(angle)) - diameter / 2;
        const top = radius * (1 + Math.sin(angle)) - diameter / 2;
        return (
          satellite && (
            <View
              key={index}
              style={[
                styles.backing,
                styles.satellite,
                { left, top, backgroundColor: colors.page },
              ]}
            >
              <IconCircle
                icon={satellite}
                accent={slot.accent}
                size={diameter}
              />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  orbit: { alignItems: 'center', justifyContent: 'center' },
  // Keeps the orbit and the grid from showing through a translucent circle.
  backing: { borderRadius: RADII.full },
  satellite: { position: 'absolute' },
});
