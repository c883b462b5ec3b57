import { useIsFocused } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadStatus } from '../../components/models/LoadStatus';
import { ModelStatusPill } from '../../components/models/ModelStatusPill';
import { useModelStorageBytes } from '../../components/models/useLibrarySummary';
import { useLoadModel } from '../../components/models/useLoadModel';
import { AppText } from '../../components/shared/AppText';
import { Divider } from '../../components/shared/Divider';
import { Panel } from '../../components/shared/Panel';
import { IconCircle } from '../../components/visual/IconCircle';
import { ProgressBar } from '../../components/visual/ProgressBar';
import { useAppStore } from '../../hooks/useAppContext';
import { useStorageCapacity } from '../../hooks/useStorageCapacity';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { formatBytes } from '../../utils/format';

function StorageLine(): ReactElement {
  const { t } = useTranslation('home');
  const capacity = useStorageCapacity(useIsFocused());
  const modelBytes = useModelStorageBytes();
  return (
    <>
      <View style={styles.wrappingRow}>
        <AppText variant="caption" tone="muted">
          {t('banner.storage')}
        </AppText>
        {capacity && (
          <AppText variant="mono" tone="muted" style={styles.shrinking}>
            {t(
              modelBytes > 0 ? 'banner.storageSummary' : 'banner.freeStorage',
              {
                free: formatBytes(capacity.freeBytes),
                models: formatBytes(modelBytes),
              },
            )}
          </AppText>
        )}
      </View>
      <ProgressBar
        progress={capacity ? 1 - capacity.freeBytes / capacity.totalBytes : 0}
        label={t('banner.storageUsed')}
      />
    </>
  );
}

/** The model in memory and the free storage. */
export function HomeBanner({
  isLoadStatusVisible,
}: {
  isLoadStatusVisible: boolean;
}): ReactElement {
  const { t } = useTranslation('home');
  const { isWide } = useBreakpoint();
  const loadModel = useLoadModel();
  const model = useAppStore('session', ({ session }) =>
    session.status === 'idle' ? null : session.model,
  );

  return (
    <Panel style={[styles.banner, isWide && styles.fill]}>
      <View style={styles.row}>
        <IconCircle
          icon={Cpu}
          size={44}
          isFilled={model !== null}
          accent={model === null ? 'neutral' : 'primary'}
        />
        <View style={[styles.wrappingRow, styles.fill]}>
          <View accessible style={styles.shrinking}>
            <AppText variant="overline">{t('banner.overline')}</AppText>
            <AppText variant="title" tone={model === null ? 'muted' : 'text'}>
              {model?.name ?? t('banner.none')}
            </AppText>
          </View>
          {model && <ModelStatusPill model={model} />}
        </View>
      </View>
      {isLoadStatusVisible && <LoadStatus onRetry={loadModel} />}
      <Divider />
      <StorageLine />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 10, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
