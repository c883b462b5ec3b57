import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';

interface ChipRowProps {
  /** Padding of the parent, which the row scrolls under. Defaults to the page margin. */
  parentPadding?: number;
  children: ReactNode;
}

/** One line of chips that scrolls horizontally to the edges of its parent. */
export function ChipRow({
  parentPadding,
  children,
}: ChipRowProps): ReactElement {
  const { pageMargin } = useBreakpoint();
  const padding = parentPadding ?? pageMargin;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -padding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm },
});
