import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { PermissionPanel } from '../../components/shared/PermissionPanel';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import { useAppStore } from '../../hooks/useAppContext';

/** Offers the camera and the gallery. When one is unavailable, it says why and offers the other. */
export function PhotoChooser(): ReactElement {
  const { t } = useTranslation('image');
  const navigation = useNavigation();
  const accessError = useAppStore('photo', state => state.accessError);
  const isPreparing = useAppStore('photo', state => state.isPreparing);
  const requestCamera = useAppStore('photo', state => state.requestCamera);
  const pickPhoto = useAppStore('photo', state => state.pickPhoto);

  const cameraAction: ButtonProps = {
    label: t('chooser.takePhoto'),
    icon: Camera,
    isDisabled: isPreparing,
    async onPress() {
      if (await requestCamera()) {
        navigation.navigate('Camera');
      }
    },
  };
  const galleryAction: ButtonProps = {
    label: t('chooser.pickPhoto'),
    icon: Images,
    isBusy: isPreparing,
    onPress: pickPhoto,
  };
  const isCameraBlocked =
    accessError === 'cameraDenied' || accessError === 'cameraUnavailable';

  return (
    <EmptyState
      {...TASK_VISUALS.image}
      title={t('chooser.title')}
      message={t('chooser.message')}
    >
      {accessError === 'cameraDenied' && (
        <PermissionPanel permission="camera" />
      )}
      {accessError === 'photosDenied' && (
        <PermissionPanel permission="photos" />
      )}
      {accessError === 'cameraUnavailable' && (
        <NoticePanel
          kind="warning"
          icon={CameraOff}
          title={t('chooser.noCameraTitle')}
          message={t('chooser.noCameraMessage')}
        />
      )}
      <Button {...(isCameraBlocked ? galleryAction : cameraAction)} />
      <Button
        variant="outlined"
        {...(isCameraBlocked ? cameraAction : galleryAction)}
      />
    </EmptyState>
  );
}
