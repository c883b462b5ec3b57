import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Icon } from '../../components/visual/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { PhotoButton } from './PhotoButton';
import { StoredPhoto } from './StoredPhoto';

/** Keeps the photo in view above its answers, on a narrow window. */
export function PhotoStrip({ imageUri }: { imageUri: string }): ReactElement {
  const { t } = useTranslation('image');
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <PhotoButton imageUri={imageUri} style={styles.row}>
        <StoredPhoto path={imageUri} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText
            variant="overline"
            tone="image"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('photo.label')}
          </AppText>
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('photo.caption')}
          </AppText>
        </View>
        <Icon icon={Maximize2} size={18} tone="muted" />
      </PhotoButton>
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  strip: {
    borderBottomWidth: 1,
    borderBottomColor: accents.image.border,
    backgroundColor: accents.image.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { width: 72, height: 54, borderRadius: RADII.button },
  text: { flex: 1, gap: 2 },
}));
