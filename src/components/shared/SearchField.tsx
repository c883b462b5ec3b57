import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../visual/Icon';
import { BareInput } from './BareInput';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
