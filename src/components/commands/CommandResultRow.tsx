import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../shared/AppText';

interface CommandResultRowProps {
  /** An IconCircle, or a picture of its size. */
  leading: ReactNode;
  overline?: string;
  title: string;
  /** Below the title. */
  children?: ReactNode;
  /** A status beside the title, or below a title that needs the width. */
  trailing?: ReactNode;
}

export function CommandResultRow({
  leading,
  overline,
  title,
  children,
  trailing,
}: CommandResultRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            {overline !== undefined && (
              <AppText variant="overline" tone="actions">
                {overline}
              </AppText>
            )}
            <AppText variant="title">{title}</AppText>
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1, gap: 2 },
});
