import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../components/shared/StatusPill';
import { SPACING } from '../../theme/tokens';
import { PhotoCard } from './PhotoCard';
import { usePhotoAspectRatio } from './usePhotoAspectRatio';

/** The photo beside its answers, on a wide window. */
export function PhotoPane({ imageUri }: { imageUri: string }): ReactElement {
  const { t } = useTranslation('image');
  const aspectRatio = usePhotoAspectRatio(imageUri);
  return (
    <View style={styles.pane}>
      <PhotoCard imageUri={imageUri} style={[styles.card, { aspectRatio }]} />
      <StatusPill
        label={t('photo.caption')}
        accent="success"
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.md, padding: SPACING.xl },
  card: { width: '100%', flexShrink: 1, alignSelf: 'center' },
  pill: { alignSelf: 'center' },
});
