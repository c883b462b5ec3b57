import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/visual/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { PhotoButton } from './PhotoButton';
import { StoredPhoto } from './StoredPhoto';

const BACKDROP_BLUR_RADIUS = 28;

interface PhotoCardProps {
  imageUri: string;
  /** Gives the card its size. */
  style: StyleProp<ViewStyle>;
}

/** The whole photo, over a blurred copy that fills the rest of the card. */
export function PhotoCard({ imageUri, style }: PhotoCardProps): ReactElement {
  const styles = useStyles();
  return (
    <PhotoButton imageUri={imageUri} style={[styles.card, style]}>
      <StoredPhoto
        path={imageUri}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <StoredPhoto
        path={imageUri}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Icon icon={Maximize2} size={16} />
      </View>
    </PhotoButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.message,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.code,
  },
  backdrop: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.panel,
  },
}));
