import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { Icon } from '../visual/Icon';

/** Says that turns were dropped; the boundary itself is usually far above the viewport. */
export function ContextLimitBanner(): ReactElement | null {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [isDismissed, setIsDismissed] = useState(false);
  useIosAnnouncement(t('context.notice'));
  if (isDismissed) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Icon icon={Info} tone="warning" />
      <AppText
        variant="caption"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t('context.notice')}
      </AppText>
      <IconButton
        icon={X}
        variant="plain"
        label={t('context.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: accents.warning.border,
    backgroundColor: accents.warning.surface,
  },
  text: { flex: 1 },
}));
