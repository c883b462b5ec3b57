import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModelStorageBytes } from '../../components/models/useLibrarySummary';
import { AppText } from '../../components/shared/AppText';
import { Panel } from '../../components/shared/Panel';
import { useStorageCapacity } from '../../hooks/useStorageCapacity';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { formatBytes } from '../../utils/format';

/** One bar for the whole device: other data, then models, then free space. */
export function StorageMeter(): ReactElement {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const capacity = useStorageCapacity();
  const modelBytes = useModelStorageBytes();
  const { freeBytes, totalBytes } = capacity ?? { freeBytes: 0, totalBytes: 0 };
  const otherBytes = Math.max(0, totalBytes - freeBytes - modelBytes);

  return (
    <Panel accessible>
      <View style={styles.header}>
        <AppText variant="overline">{t('storage.title')}</AppText>
        {capacity && (
          <AppText variant="mono" tone="muted">
            {t('storage.free', { size: formatBytes(freeBytes) })}
          </AppText>
        )}
      </View>
      <View style={styles.track}>
        {capacity && (
          <View
            style={[
              styles.otherData,
              { width: `${(100 * otherBytes) / totalBytes}%` },
            ]}
          />
        )}
        {capacity && modelBytes > 0 && (
          <View
            style={[
              styles.models,
              { width: `${(100 * modelBytes) / totalBytes}%` },
            ]}
          />
        )}
      </View>
      <AppText variant="caption" tone="muted">
        {t(modelBytes > 0 ? 'storage.used' : 'storage.unused', {
          size: formatBytes(modelBytes),
        })}
      </AppText>
    </Panel>
  );
}

const BAR_HEIGHT = 10;

const useStyles = createThemedStyles(({ colors, accents }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    borderRadius: RADII.full,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  otherData: {
    flexShrink: 1,
    borderRadius: RADII.full,
    opacity: 0.55,
    backgroundColor: colors.muted,
  },
  models: {
    minWidth: BAR_HEIGHT,
    borderRadius: RADII.full,
    backgroundColor: accents.primary.fill,
  },
}));
