import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';

/** Scrolling content with the page margins and a gap of 12. */
export function ScreenScroll({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { pageMargin } = useBreakpoint();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        { padding: pageMargin, gap: SPACING.md },
        contentContainerStyle,
      ]}
    />
  );
}
