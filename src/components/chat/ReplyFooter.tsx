import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import type { Message } from '../../types/conversation';
import { formatSeconds, formatTokenRate } from '../../utils/format';
import { AppText } from '../shared/AppText';
import { CopyButton } from '../shared/CopyButton';
import { IconButton } from '../shared/IconButton';

interface ReplyFooterProps {
  message: Message;
  /** Tool calls that the reply made. */
  toolCallCount: number;
  onRegenerate?: () => void;
}

/** The statistics and actions of a finished reply. */
export function ReplyFooter({
  message,
  toolCallCount,
  onRegenerate,
}: ReplyFooterProps): ReactElement {
  const { t } = useTranslation('chat');
  const { isNarrow } = useBreakpoint();
  const { sharing } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const { text, tokensPerSec, ttftMs } = message;
  const statistics = [
    toolCallCount > 0 &&
      t(toolCallCount === 1 ? 'reply.oneSkillUsed' : 'reply.skillsUsed', {
        toolCallCount,
      }),
    tokensPerSec !== undefined && formatTokenRate(tokensPerSec),
    toolCallCount === 0 &&
      ttftMs !== undefined &&
      t('reply.timeToStart', { duration: formatSeconds(ttftMs) }),
  ].filter(statistic => statistic !== false);
  return (
    <View style={styles.footer}>
      <AppText
        variant="mono"
        tone="muted"
        style={[styles.statistics, isNarrow && styles.ownLine]}
      >
        {statistics.map(preventLineBreaks).join(' · ')}
      </AppText>
      <View style={styles.actions}>
        {text !== '' && <CopyButton text={text} label={t('reply.copy')} />}
        {onRegenerate && (
          <IconButton
            icon={RefreshCw}
            variant="plain"
            label={t('reply.regenerate')}
            onPress={onRegenerate}
          />
        )}
        {text !== '' && (
          <IconButton
            icon={Share}
            variant="plain"
            label={t('reply.share')}
            onPress={() => sharing.shareText(text).catch(showError)}
          />
        )}
      </View>
    </View>
  );
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // The touch targets reach into the panel's padding, which aligns their icons with the text.
    marginRight: -SPACING.md,
    marginBottom: -10,
    marginTop: -SPACING.xs,
  },
  statistics: { flexGrow: 1, flexBasis: 120 },
  ownLine: { flexBasis: '100%', paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
