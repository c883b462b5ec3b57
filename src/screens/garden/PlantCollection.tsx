import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { SectionHeading } from '../../components/shared/SectionHeading';
import { PLANT_SPECIES } from '../../services/garden/plantNames';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { GardenState } from '../../types/garden';
import { getPlantName } from './gardenText';
import { PlantBadge } from './PlantBadge';

interface PlantCollectionProps {
  tally: GardenState['harvestTally'];
}

/** Every species, and every other plant that was harvested, with its count. */
export function PlantCollection({ tally }: PlantCollectionProps): ReactElement {
  const { t } = useTranslation('garden');
  const { isNarrow } = useBreakpoint();
  const plants = new Set([
    ...PLANT_SPECIES,
    ...tally.map(entry => entry.plant),
  ]);
  return (
    <>
      <SectionHeading title={t('collection')} />
      <View style={styles.grid}>
        {[...plants].map(plant => {
          const count = tally.find(entry => entry.plant === plant)?.count ?? 0;
          const name = getPlantName(t, plant);
          return (
            <View
              key={plant}
              accessible
              aria-label={t('tallyLabel', { name, count })}
              style={[styles.item, { width: isNarrow ? '50%' : '25%' }]}
            >
              <PlantBadge plant={plant} size={60} />
              <AppText variant="caption" isCentered style={styles.name}>
                {name}
              </AppText>
              <AppText variant="mono" tone={count > 0 ? 'garden' : 'muted'}>
                {count}
              </AppText>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  item: { alignItems: 'center' },
  name: { marginTop: SPACING.xs, textTransform: 'capitalize' },
});
