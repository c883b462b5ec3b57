import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { DeviceAction } from '../../types/deviceAction';
import { AppText } from '../shared/AppText';
import { useActionDetails } from './useActionDetails';

interface ActionDetailListProps {
  action: DeviceAction;
}

/** A value that does not fit beside its label moves below it. */
export function ActionDetailList({
  action,
}: ActionDetailListProps): ReactElement {
  const { t } = useTranslation('actions');
  return (
    <View style={styles.list}>
      {useActionDetails(action).map(({ label, value, error }) => (
        <View key={label} accessible style={styles.row}>
          <AppText tone="muted">{label}</AppText>
          <AppText
            variant="label"
            tone={error ? 'error' : value ? 'text' : 'muted'}
            style={styles.value}
          >
            {error ?? (value || t('card.emptyValue'))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: 2,
  },
  value: { maxWidth: '100%' },
});
