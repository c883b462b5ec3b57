import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { SPACING } from '../../theme/tokens';
import { RIPE_STAGE } from '../../types/garden';
import { PlantBadge } from './PlantBadge';

/** The rules in one glance, shown before the first command. */
export function GardenWelcome(): ReactElement {
  const { t } = useTranslation('garden');
  return (
    <Panel accent="garden">
      <View style={styles.stages}>
        {Array.from({ length: RIPE_STAGE + 1 }, (_, stage) => (
          <PlantBadge key={stage} plant="sunflower" stage={stage} size={44} />
        ))}
      </View>
      <View>
        <AppText variant="title" role="heading" isCentered>
          {t('welcome.title')}
        </AppText>
        <AppText tone="muted" isCentered>
          {t('welcome.body')}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
