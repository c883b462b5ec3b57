import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../visual/Icon';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { ScalePressable } from './ScalePressable';

interface ExampleListProps {
  examples: readonly { text: string; icon: LucideIcon }[];
  accent?: AccentName;
  onSelect: (text: string) => void;
}

/** Tappable example prompts for an EmptyState. */
export function ExampleList({
  examples,
  accent = 'primary',
  onSelect,
}: ExampleListProps): ReactElement {
  return (
    <View style={styles.list}>
      {examples.map(({ text, icon }) => (
        <ScalePressable key={text} onPress={() => onSelect(text)}>
          <Panel style={styles.example}>
            <Icon icon={icon} tone={accent} />
            <AppText style={styles.text}>{text}</AppText>
            <Icon icon={ArrowUpRight} size={16} tone="muted" />
          </Panel>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
