import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName } from '../../theme/themes';
import { RADII, SPACING } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../shared/AppText';
import { Icon } from '../visual/Icon';

interface TagListProps {
  tags: { label: string; icon: LucideIcon; accent?: AccentName }[];
}

export function TagList({ tags }: TagListProps): ReactElement {
  const { accents } = useTheme();
  return (
    <View style={styles.row}>
      {tags.map(({ label, icon, accent }) => (
        <View
          key={label}
          style={[
            styles.tag,
            { backgroundColor: accents[accent ?? 'neutral'].tint },
          ]}
        >
          <Icon icon={icon} size={12} tone={accent ?? 'muted'} />
          <AppText
            variant="caption"
            tone={accent ?? 'muted'}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.tag,
  },
  label: { fontFamily: FONTS.medium },
});
