import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useServices } from '../../hooks/useAppContext';

interface StoredPhotoProps extends Omit<ImageProps, 'source'> {
  /** Relative to the app's directory. */
  path: string;
}

export function StoredPhoto({
  path,
  ...imageProps
}: StoredPhotoProps): ReactElement {
  const { fileSystem } = useServices();
  return (
    <Image
      source={{ uri: fileSystem.getDisplayUri(path) }}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
