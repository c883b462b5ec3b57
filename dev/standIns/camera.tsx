import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type {
  CameraView,
  CameraViewProps,
  ImageConversion,
  ImageProcessor,
} from '../../src/types/media';
import type { FileSystem } from '../../src/types/platform';

/** The start and end markers of a JPEG file, with no picture between them. */
export const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

type CameraPosition = CameraViewProps['position'];

export interface CameraStandIn {
  /** Assign false before the view mounts to stand for a device without a camera. */
  isAvailable: boolean;
  captures: { position: CameraPosition; isFlashEnabled: boolean }[];
  getPhoto(position: CameraPosition): Uint8Array;
  renderScene(position: CameraPosition): ReactNode;
  View: CameraView;
}

export function createCamera(fileSystem: FileSystem): CameraStandIn {
  function CameraStandInView(props: CameraViewProps): ReactNode {
    const { ref, position } = props;
    const initialProps = useRef(props);

    useImperativeHandle(ref, () => ({
      async capturePhoto(destinationPath, isFlashEnabled) {
        camera.captures.push({ position, isFlashEnabled });
        await fileSystem.writeBytes(destinationPath, camera.getPhoto(position));
      },
    }));

    useEffect(() => {
      if (camera.isAvailable) {
        initialProps.current.onReady({
          hasFlash: position === 'back',
          canFlip: true,
        });
      } else {
        initialProps.current.onUnavailable();
      }
    }, [position]);

    return camera.renderScene(position);
  }

  const camera: CameraStandIn = {
    isAvailable: true,
    captures: [],
    getPhoto: () => EMPTY_JPEG,
    renderScene: () => null,
    View: CameraStandInView,
  };
  return camera;
}

export interface ImageProcessorStandIn extends ImageProcessor {
  conversions: ImageConversion[];
  /** While true, a conversion rejects, as for a file that is no picture. */
  isFailing: boolean;
}

/** Records each conversion and copies the bytes unchanged. */
export function createImageProcessor(
  fileSystem: FileSystem,
): ImageProcessorStandIn {
  const processor: ImageProcessorStandIn = {
    conversions: [],
    isFailing: false,
    async convertToJpeg(conversion) {
      processor.conversions.push(conversion);
      if (processor.isFailing) {
        throw new Error(`Cannot decode sourcePath=${conversion.sourcePath}`);
      }
      await fileSystem.writeBytes(
        conversion.destinationPath,
        await fileSystem.readBytes(conversion.sourcePath),
      );
    },
  };
  return processor;
}
