import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';

interface SourceTextProps {
  text: string;
  maxLineCount?: number;
}

/** Text from a model or a skill, shown verbatim and wrapped. */
export function SourceText({
  text,
  maxLineCount,
}: SourceTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText
        variant="code"
        selectable={maxLineCount === undefined}
        numberOfLines={maxLineCount}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    padding: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.code,
  },
}));
