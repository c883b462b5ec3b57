import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppContext';
import { getStoredBytes } from '../../services/models/modelFiles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import type { Model } from '../../types/model';
import { BYTES_PER_MB, formatBytes, formatTokenRate } from '../../utils/format';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { Panel } from '../shared/Panel';
import { ScalePressable } from '../shared/ScalePressable';
import { AbilityTags } from './AbilityTags';
import { ModelCondition } from './ModelCondition';
import { ModelStatusPill, useDisplayStatus } from './ModelStatusPill';

interface ModelCardProps {
  model: Model;
  /** Without it the card is shown as a disabled control. */
  onPress?: (model: Model) => void;
  /** Asks for the download of an absent model. */
  onDownload: (model: Model) => void;
  isHighlighted?: boolean;
  /** Controls at the bottom of the card. */
  children?: ReactNode;
}

export function ModelCard({
  model,
  onPress,
  onDownload,
  isHighlighted = false,
  children,
}: ModelCardProps): ReactElement {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const { status, label: statusLabel } = useDisplayStatus(model);
  const decodeRate = useAppStore('benchmark', state =>
    model.state === 'ready' ? state.getDecodeRate(model.id) : undefined,
  );
  const isTooLarge = status === 'tooLarge';
  const size = formatBytes(
    model.state === 'ready' ? getStoredBytes(model) : model.sizeBytes,
  );
  const figures =
    decodeRate === undefined || isTooLarge
      ? t('card.memory', {
          size,
          memory: formatBytes(model.minRamMB * BYTES_PER_MB),
        })
      : t('card.speed', { size, speed: formatTokenRate(decodeRate) });

  return (
    <Panel
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        isTooLarge && styles.unavailable,
      ]}
    >
      <ScalePressable
        aria-label={model.name}
        accessibilityHint={`${statusLabel}. ${figures}`}
        isDisabled={onPress === undefined}
        isDimmedWhenDisabled={false}
        onPress={() => onPress?.(model)}
        style={styles.summary}
      >
        <View style={status === 'absent' && styles.besideButton}>
          <View style={styles.titleRow}>
            <AppText
              variant="title"
              tone={isTooLarge ? 'muted' : 'text'}
              style={styles.name}
            >
              {model.name}
            </AppText>
            {status !== 'absent' && <ModelStatusPill model={model} />}
          </View>
          <AppText variant="mono" tone="muted" style={styles.figures}>
            {figures}
          </AppText>
        </View>
        {!isTooLarge &&
          (model.state === 'ready' || model.state === 'absent') && (
            <AbilityTags model={model} />
          )}
      </ScalePressable>
      {status === 'absent' && (
        <IconButton
          icon={Download}
          accent="primary"
          size={40}
          label={t('download.action', { name: model.name })}
          onPress={() => onDownload(model)}
          style={styles.downloadButton}
        />
      )}
      <ModelCondition model={model} />
      {children}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  card: { flexGrow: 1 },
  highlighted: { borderColor: accents.primary.fill },
  unavailable: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  // Extends the touch target over the card's padding.
  summary: { gap: SPACING.sm, margin: -SPACING.md, padding: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  figures: { marginTop: 2 },
  besideButton: { marginRight: MIN_TOUCH_SIZE },
  downloadButton: { position: 'absolute', top: 10, right: 10 },
}));
