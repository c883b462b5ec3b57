import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { APP_BAR_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../shared/AppText';
import { IconButton, type IconButtonProps } from '../shared/IconButton';
import { ScalePressable } from '../shared/ScalePressable';
import { Icon } from '../visual/Icon';

export interface AppBarProps {
  title: string;
  /** Small capitals under the title, such as the model's name. */
  overline?: string;
  /** Makes the title and the overline one button, with a chevron. */
  onOverlinePress?: () => void;
  /** Accessible name of that button; defaults to the overline. */
  overlineLabel?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** Takes the place of the back button, such as the logo. */
  leading?: ReactNode;
  /** At most two. */
  actions?: readonly IconButtonProps[];
}

export function AppBar({
  title,
  overline,
  onOverlinePress,
  overlineLabel,
  onBack,
  leading,
  actions = [],
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titles = (
    <>
      <AppText
        variant="headline"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      {overline !== undefined && (
        <View style={styles.overlineRow}>
          <AppText
            variant="overline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.overline}
          >
            {overline}
          </AppText>
          {onOverlinePress && <Icon icon={ChevronDown} size={14} />}
        </View>
      )}
    </>
  );
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.row}>
        {onBack && (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
        )}
        {leading && <View style={styles.leading}>{leading}</View>}
        {onOverlinePress ? (
          <ScalePressable
            aria-label={overlineLabel ?? overline}
            onPress={() => onOverlinePress()}
            style={styles.titles}
          >
            {titles}
          </ScalePressable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        <View style={styles.actions}>
          {actions.map(action => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.bar,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: APP_BAR_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  leading: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  titles: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  overline: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
}));
