import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/navigation/types';
import { PhotoFrame } from './PhotoFrame';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation('image');
  return (
    <PhotoFrame title={t('photo.label')}>
      <ZoomablePhoto path={route.params.imageUri} />
    </PhotoFrame>
  );
}
