import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../components/shared/IconButton';
import { ScalePressable } from '../../components/shared/ScalePressable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { useTheme } from '../../theme/useTheme';
import type { CameraCapabilities } from '../../types/media';

const SHUTTER_SIZE = 72;
const SIDE_BUTTON_SIZE = 48;

interface CameraControlsProps {
  /** Null until the camera has started. */
  capabilities: CameraCapabilities | null;
  isFlashEnabled: boolean;
  isCapturing: boolean;
  onToggleFlash: () => void;
  onCapture: () => void;
  onFlip: () => void;
}

export function CameraControls({
  capabilities,
  isFlashEnabled,
  isCapturing,
  onToggleFlash,
  onCapture,
  onFlip,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation('image');
  const { colors } = useTheme();
  const styles = useStyles();
  const { isLandscape } = useBreakpoint();
  return (
    <View style={[styles.row, isLandscape && styles.column]}>
      <IconButton
        icon={isFlashEnabled ? Zap : ZapOff}
        label={t(isFlashEnabled ? 'camera.flashOff' : 'camera.flashOn')}
        variant={isFlashEnabled ? 'filled' : 'circle'}
        accent={isFlashEnabled ? 'warning' : undefined}
        size={SIDE_BUTTON_SIZE}
        isDisabled={!capabilities?.hasFlash}
        onPress={onToggleFlash}
      />
      <ScalePressable
        aria-label={t('camera.capture')}
        aria-busy={isCapturing}
        isDisabled={capabilities === null || isCapturing}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator color={colors.onAccent} />}
        </View>
      </ScalePressable>
      <IconButton
        icon={SwitchCamera}
        label={t('camera.flip')}
        size={SIDE_BUTTON_SIZE}
        isDisabled={!capabilities?.canFlip || isCapturing}
        onPress={onFlip}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    paddingVertical: SPACING.sm,
  },
  column: { flexDirection: 'column-reverse', gap: SPACING.xl },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: accents.image.color,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.text,
  },
}));
