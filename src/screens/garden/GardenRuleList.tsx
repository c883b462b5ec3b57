import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/shared/ListRow';
import { SPACING } from '../../theme/tokens';
import { MOVE_VISUALS } from './moveVisuals';

export function GardenRuleList(): ReactElement {
  const { t } = useTranslation('garden');
  return (
    <View style={styles.list}>
      {(['plant', 'water', 'harvest'] as const).map(kind => (
        <ListRow
          key={kind}
          {...MOVE_VISUALS[kind]}
          title={t(`help.${kind}.title`)}
          description={t(`help.${kind}.body`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.xs } });
