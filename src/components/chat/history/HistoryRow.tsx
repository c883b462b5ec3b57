import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useServices } from '../../../hooks/useAppContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADII, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { Conversation } from '../../../types/conversation';
import { AppText } from '../../shared/AppText';
import { IconButton } from '../../shared/IconButton';
import { ScalePressable } from '../../shared/ScalePressable';

/** Bold, code and heading markers, which are noise in a plain-text excerpt. */
const MARKDOWN_MARKERS = /\*\*|`+|#{2,} /g;

interface HistoryRowProps {
  conversation: Conversation;
  timeText: string;
  /** The text that a search found. */
  excerpt?: string;
  isSelected: boolean;
  onPress: () => void;
  onMenuPress: () => void;
}

export function HistoryRow({
  conversation,
  timeText,
  excerpt,
  isSelected,
  onPress,
  onMenuPress,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { fileSystem } = useServices();
  const { title, task, modelName, imageUri } = conversation;
  const { surface, border } = useTheme().accents[task];
  const details =
    excerpt?.replace(MARKDOWN_MARKERS, '') ?? `${timeText} · ${modelName}`;
  return (
    <View
      style={[
        styles.row,
        isSelected && { backgroundColor: surface, borderColor: border },
      ]}
    >
      <ScalePressable
        aria-label={title}
        accessibilityHint={details}
        aria-selected={isSelected}
        onPress={onPress}
        onLongPress={onMenuPress}
        style={styles.main}
      >
        {imageUri !== undefined && (
          <Image
            source={{ uri: fileSystem.getDisplayUri(imageUri) }}
            resizeMethod="resize"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {details}
          </AppText>
        </View>
      </ScalePressable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('history.options', { title })}
        onPress={onMenuPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: SPACING.md,
  },
  thumbnail: {
    width: 44,
    height: 44,
    borderRadius: RADII.button,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: 2 },
}));
