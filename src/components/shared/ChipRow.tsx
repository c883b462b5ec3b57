import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';

/** One line of chips that scrolls horizontally under the page margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const { pageMargin } = useBreakpoint();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -pageMargin }]}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: pageMargin },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm },
});
