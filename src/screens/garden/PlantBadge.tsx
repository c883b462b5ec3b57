import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RIPE_STAGE } from '../../types/garden';
import { PALETTE } from './artwork/palette';
import { PlantArt } from './artwork/PlantArt';

interface PlantBadgeProps {
  plant: string;
  size: number;
  stage?: number;
}

/** A plant on a tile of soil, which gives pale petals their contrast in both themes. */
export function PlantBadge({
  plant,
  size,
  stage = RIPE_STAGE,
}: PlantBadgeProps): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.26,
          paddingTop: size * 0.05,
        },
      ]}
    >
      <PlantArt plant={plant} stage={stage} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { overflow: 'hidden', backgroundColor: PALETTE.wetSoil },
});
