import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import type { Tone } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button, type ButtonProps } from '../shared/Button';

interface CardActionRowProps {
  note?: string;
  tone?: Tone;
  actions: ButtonProps[];
}

/** A sentence with text buttons at its right; the buttons move below a long sentence. */
export function CardActionRow({
  note,
  tone = 'muted',
  actions,
}: CardActionRowProps): ReactElement {
  useIosAnnouncement(tone === 'error' ? note : undefined);
  return (
    <View style={styles.row}>
      {note !== undefined && (
        <AppText
          variant="caption"
          tone={tone}
          aria-live="polite"
          style={styles.note}
        >
          {note}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} variant="text" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  note: { flexShrink: 1 },
  // The buttons' touch targets are taller than their text and reach into the card's padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACING.lg,
    marginLeft: 'auto',
    marginVertical: -SPACING.sm,
  },
});
