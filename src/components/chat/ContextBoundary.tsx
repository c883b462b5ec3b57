import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../shared/AppText';

/** Marks the point above which turns were dropped from the context. */
export function ContextBoundary(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.boundary}>
      <View style={styles.line} />
      <AppText variant="caption" tone="warning" isCentered style={styles.text}>
        {t('context.boundary')}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  boundary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  line: {
    flexGrow: 1,
    minWidth: SPACING.lg,
    height: 1,
    backgroundColor: accents.warning.border,
  },
  text: { flexShrink: 1 },
}));
