import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** At the right end, such as a Button with the variant `text`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  trailing,
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.xs },
});
