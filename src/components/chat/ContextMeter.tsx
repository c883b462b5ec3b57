import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { useConversation } from '../../hooks/useConversation';
import { SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { ConversationTask } from '../../types/conversation';
import { AppText } from '../shared/AppText';
import { ProgressBar } from '../visual/ProgressBar';

const WARNING_FRACTION = 0.85;
/** On a narrower window the token counts do not fit beside the chips. */
const MIN_COUNT_WINDOW_WIDTH = 340;

/** How much of the loaded model's context the open conversation occupies. */
export function ContextMeter({
  task,
}: {
  task: ConversationTask;
}): ReactElement | null {
  const { t } = useTranslation('chat');
  const { width } = useBreakpoint();
  const storedTokenCount = useConversation(
    task,
    state => state.conversation?.contextTokenCount ?? 0,
  );
  const contextLength = useAppStore('session', ({ session }) =>
    session.status === 'ready' ? session.settings.contextLength : null,
  );
  if (contextLength === null) {
    return null;
  }
  // The count may come from a model with a longer context.
  const tokenCount = Math.min(storedTokenCount, contextLength);
  const fraction = tokenCount / contextLength;
  return (
    <View style={styles.meter}>
      <AppText
        variant="mono"
        tone="muted"
        aria-hidden
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {width < MIN_COUNT_WINDOW_WIDTH
          ? `${Math.round(fraction * 100)}%`
          : `${tokenCount}/${contextLength}`}
      </AppText>
      <ProgressBar
        progress={fraction}
        height={4}
        accent={fraction >= WARNING_FRACTION ? 'warning' : 'primary'}
        label={t('context.meter', { tokenCount, contextLength })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    minWidth: 40,
    gap: 2,
    marginLeft: 'auto',
    paddingBottom: SPACING.xs,
  },
  count: { fontSize: 11, textAlign: 'right' },
});
