import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../hooks/useAppContext';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** The width of the stored photo at `path` divided by its height; 4:3 until it is known. */
export function usePhotoAspectRatio(path: string): number {
  const { fileSystem } = useServices();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  useEffect(() => {
    Image.getSize(
      fileSystem.getDisplayUri(path),
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(DEFAULT_ASPECT_RATIO),
    );
  }, [fileSystem, path]);
  return aspectRatio;
}
