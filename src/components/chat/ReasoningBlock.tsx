import Brain from 'lucide-react-native/icons/brain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { formatSeconds } from '../../utils/format';
import { MarkdownText } from '../markdown/MarkdownText';
import { AppText } from '../shared/AppText';
import { Panel } from '../shared/Panel';
import { ScalePressable } from '../shared/ScalePressable';
import { Icon } from '../visual/Icon';
import { PulsingDots } from '../visual/PulsingDots';

interface ReasoningBlockProps {
  text: string;
  isStreaming: boolean;
  durationMs?: number;
  /** The user opened the block to read it. */
  onExpand: () => void;
}

/** Open while it streams and collapsed afterwards, unless the user chose otherwise. */
export const ReasoningBlock = memo(function ReasoningBlock({
  text,
  isStreaming,
  durationMs,
  onExpand,
}: ReasoningBlockProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(
    null,
  );
  const isExpanded = isExpandedByUser ?? isStreaming;

  const toggleExpanded = (): void => {
    if (!isExpanded && !isStreaming) {
      onExpand();
    }
    setIsExpandedByUser(!isExpanded);
  };

  return (
    <Panel style={styles.panel}>
      <ScalePressable
        aria-label={t('reasoning')}
        aria-expanded={isExpanded}
        aria-busy={isStreaming}
        onPress={toggleExpanded}
        style={styles.header}
      >
        <Icon icon={Brain} tone="reasoning" />
        <View style={styles.title}>
          <AppText variant="label" tone="reasoning">
            {t('reasoning')}
          </AppText>
          {isStreaming && <PulsingDots tone="reasoning" />}
          {!isStreaming && durationMs !== undefined && (
            <AppText variant="mono" tone="muted">
              {formatSeconds(durationMs)}
            </AppText>
          )}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="reasoning" />
      </ScalePressable>
      {isExpanded && (
        <View style={styles.body}>
          <MarkdownText text={text} isStreaming={isStreaming} isMuted />
        </View>
      )}
    </Panel>
  );
});

const useStyles = createThemedStyles(({ accents }) => ({
  panel: { gap: 0, paddingVertical: 0, borderRadius: RADII.message },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  body: {
    marginBottom: SPACING.md,
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderLeftColor: accents.reasoning.color,
  },
}));
