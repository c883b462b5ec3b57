import AudioLines from 'lucide-react-native/icons/audio-lines';
import Brain from 'lucide-react-native/icons/brain';
import Image from 'lucide-react-native/icons/image';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import type { Model } from '../../types/model';
import { AppText } from '../shared/AppText';
import { Icon } from '../visual/Icon';

export function AbilityTags({ model }: { model: Model }): ReactElement | null {
  const { t } = useTranslation('models');
  const styles = useStyles();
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

  if (abilities.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {abilities.map(({ label, icon }) => (
        <View key={label} style={styles.tag}>
          <Icon icon={icon} size={12} tone="muted" />
          <AppText variant="caption" tone="muted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.tag,
    backgroundColor: accents.neutral.tint,
  },
  label: { fontFamily: FONTS.medium },
}));
