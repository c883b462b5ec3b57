import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { ScalePressable } from '../../components/shared/ScalePressable';

interface PhotoButtonProps {
  imageUri: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the photo full screen. */
export function PhotoButton({
  imageUri,
  style,
  children,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation('image');
  const navigation = useNavigation();
  return (
    <ScalePressable
      aria-label={t('photo.open')}
      onPress={() => navigation.navigate('PhotoViewer', { imageUri })}
      style={style}
    >
      {children}
    </ScalePressable>
  );
}
