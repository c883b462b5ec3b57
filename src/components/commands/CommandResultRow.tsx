import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { AppText } from '../shared/AppText';

interface CommandResultRowProps {
  /** An IconCircle, or a picture of its size. */
  leading: ReactNode;
  overline?: string;
  title: string;
  /** Below the title. */
  children?: ReactNode;
  /** At the right end, or below the text when large text needs the width. */
  trailing?: ReactNode;
}

export function CommandResultRow({
  leading,
  overline,
  title,
  children,
  trailing,
}: CommandResultRowProps): ReactElement {
  const { isNarrow } = useBreakpoint();
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.content, isNarrow && styles.stacked]}>
        <View
          accessible
          aria-live="polite"
          style={[styles.text, !isNarrow && styles.fill]}
        >
          {overline !== undefined && (
            <AppText variant="overline" tone="actions">
              {overline}
            </AppText>
          )}
          <AppText variant="title">{title}</AppText>
          {children}
        </View>
        {trailing && <View>{trailing}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { gap: 2, maxWidth: '100%' },
  fill: { flex: 1 },
});
