import AudioLines from 'lucide-react-native/icons/audio-lines';
import Brain from 'lucide-react-native/icons/brain';
import Image from 'lucide-react-native/icons/image';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Model } from '../../types/model';
import { TagList } from './TagList';

export function AbilityTags({ model }: { model: Model }): ReactElement | null {
  const { t } = useTranslation('models');
  const abilities = [
    {
      label: t('abilities.thinking'),
      icon: Brain,
      isSupported: model.supportsThinking,
    },
    {
      label: t('abilities.images'),
      icon: Image,
      isSupported: model.supportsVision,
    },
    {
      label: t('abilities.audio'),
      icon: AudioLines,
      isSupported: model.supportsAudio,
    },
    {
      label: t('abilities.tools'),
      icon: Wrench,
      isSupported: model.tasks.includes('skills'),
    },
  ].filter(ability => ability.isSupported);

  return abilities.length === 0 ? null : <TagList tags={abilities} />;
}
