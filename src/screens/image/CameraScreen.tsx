import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../app/navigation/types';
import { Button } from '../../components/shared/Button';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { THEMES } from '../../theme/themes';
import type {
  CameraCapabilities,
  CameraHandle,
  CameraViewProps,
} from '../../types/media';
import { CameraControls } from './CameraControls';
import { PhotoFrame } from './PhotoFrame';
import { StoredPhoto } from './StoredPhoto';

export function CameraScreen({
  navigation,
}: RootScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation('image');
  const { CameraView, haptics, lifecycle } = useServices();
  const {
    capturePath,
    isPreparing,
    capturePhoto,
    acceptCapture,
    discardCapture,
    reportCameraUnavailable,
  } = useAppStore('photo', state => state);
  const isForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isForeground,
  );
  const camera = useRef<CameraHandle>(null);
  const [position, setPosition] = useState<CameraViewProps['position']>('back');
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(
    null,
  );
  const [isFlashRequested, setIsFlashRequested] = useState(false);
  const isFlashEnabled = isFlashRequested && capabilities?.hasFlash === true;

  // On entry too: a capture may have finished after the user left the last time.
  useEffect(() => {
    discardCapture();
    return discardCapture;
  }, [discardCapture]);

  function handleCapture(): void {
    if (camera.current !== null) {
      haptics.trigger('light');
      void capturePhoto(camera.current, isFlashEnabled);
    }
  }

  function handleAccept(): void {
    void acceptCapture();
    navigation.popTo('AskImage');
  }

  function handleUnavailable(): void {
    reportCameraUnavailable();
    navigation.popTo('AskImage');
  }

  const controls =
    capturePath === null ? (
      <CameraControls
        capabilities={capabilities}
        isFlashEnabled={isFlashEnabled}
        isCapturing={isPreparing}
        onToggleFlash={() => setIsFlashRequested(!isFlashEnabled)}
        onCapture={handleCapture}
        onFlip={() => setPosition(position === 'back' ? 'front' : 'back')}
      />
    ) : (
      <ButtonRow>
        <Button
          variant="outlined"
          icon={RotateCcw}
          label={t('camera.retake')}
          onPress={discardCapture}
        />
        <Button
          icon={Check}
          label={t('camera.usePhoto')}
          onPress={handleAccept}
        />
      </ButtonRow>
    );

  return (
    <PhotoFrame title={t('camera.title')} controls={controls}>
      <CameraView
        ref={camera}
        position={position}
        isActive={isForeground && capturePath === null}
        onReady={setCapabilities}
        onUnavailable={handleUnavailable}
      />
      {capturePath !== null && (
        <StoredPhoto
          path={capturePath}
          alt={t('photo.label')}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, styles.capture]}
        />
      )}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  capture: { backgroundColor: THEMES.dark.colors.bar },
});
