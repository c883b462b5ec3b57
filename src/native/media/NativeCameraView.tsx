import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../types/media';
import { getAbsolutePath } from '../files/appDirectory';

const JPEG_QUALITY = 95;

interface CameraDevices {
  back?: CameraDevice;
  front?: CameraDevice;
}

/** Null while loading; the library's own hook returns undefined both then and without a camera. */
function useDefaultDevices(): CameraDevices | null {
  const [devices, setDevices] = useState<CameraDevices | null>(null);
  useEffect(() => {
    Promise.all([
      getDefaultCameraDevice('back'),
      getDefaultCameraDevice('front'),
    ]).then(
      ([back, front]) => setDevices({ back, front }),
      () => setDevices({}),
    );
  }, []);
  return devices;
}

async function savePhoto(
  output: CameraPhotoOutput,
  destinationPath: string,
  isFlashEnabled: boolean,
): Promise<void> {
  const photo = await output.capturePhoto(
    { flashMode: isFlashEnabled ? 'on' : 'off' },
    {},
  );
  try {
    // The conversion applies the sensor's orientation, and no temporary file is written.
    const image = await photo.toImageAsync();
    await image.saveToFileAsync(
      getAbsolutePath(destinationPath),
      'jpg',
      JPEG_QUALITY,
    );
    image.dispose();
  } finally {
    photo.dispose();
  }
}

export function NativeCameraView({
  ref,
  position,
  isActive,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const devices = useDefaultDevices();
  const device = devices?.[position] ?? devices?.back ?? devices?.front;
  const hasFlash = device?.hasFlash === true;
  const canFlip = devices?.back !== undefined && devices.front !== undefined;
  const isCameraMissing = devices !== null && device === undefined;
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      // The capture throws when it asks for a flash that the device lacks.
      capturePhoto: (destinationPath, isFlashEnabled) =>
        savePhoto(photoOutput, destinationPath, isFlashEnabled && hasFlash),
    }),
    [photoOutput, hasFlash],
  );

  useEffect(() => {
    if (isCameraMissing) {
      onUnavailable();
    }
  }, [isCameraMissing, onUnavailable]);

  if (device === undefined) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // The default crops the preview, so the photo would hold more than the user framed.
      resizeMode="contain"
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // A mirrored photo would show the model reversed text.
      mirrorMode="off"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => onReady({ hasFlash, canFlip })}
      onError={onUnavailable}
    />
  );
}
