import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../shared/AppText';

interface UserBubbleProps {
  text: string;
  /** Pass false inside a pressable, where selection would take the touch on Android. */
  isSelectable?: boolean;
}

/** What the user sent: tinted and right-aligned. */
export function UserBubble({
  text,
  isSelectable = true,
}: UserBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText variant="message" selectable={isSelectable}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.message,
    borderTopRightRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: accents.primary.border,
    backgroundColor: accents.primary.tint,
  },
}));
