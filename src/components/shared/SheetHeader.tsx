import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { AccentName } from '../../theme/themes';
import { RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { IconCircle } from '../visual/IconCircle';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  /** Also the accessible name of the sheet, whose role is `dialog`. */
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  accent?: AccentName;
  /** The user asks to close: the close button, the scrim, a drag or Android's back button. */
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  icon,
  accent,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.header}>
        {icon && !isNarrow && <IconCircle icon={icon} accent={accent} />}
        <View style={styles.text}>
          <AppText
            variant="headline"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon={X} size={32} label={t('close')} onPress={onClose} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.strongBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: 10,
  },
  text: { flex: 1 },
}));
