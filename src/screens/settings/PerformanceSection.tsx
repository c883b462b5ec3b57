import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { ListRow } from '../../components/shared/ListRow';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { SliderRow } from '../../components/shared/SliderRow';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { getDefaultThreadCount } from '../../services/inference/engineSettings';
import { SPACING } from '../../theme/tokens';
import { settingsSchema } from '../../types/settings';
import { SettingsSection } from './SettingsSection';

export function PerformanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const { backend, threadCount, engineOverridesByModel, updateSettings } =
    useAppStore('settings', state => state);
  const [processorCount, setProcessorCount] = useState<number | null>(null);
  const overrideCount = Object.keys(engineOverridesByModel).length;

  useEffect(() => {
    device.getProcessorCount().then(setProcessorCount, showError);
  }, [device, showError]);

  return (
    <SettingsSection
      title={t('performance.title')}
      footnote={t('performance.footnote')}
    >
      <View style={styles.processor}>
        <View>
          <AppText variant="label">{t('performance.processor')}</AppText>
          <AppText variant="caption" tone="muted">
            {t(`performance.processorDescription.${device.platform}`)}
          </AppText>
        </View>
        <SegmentedControl
          label={t('performance.processor')}
          options={settingsSchema.shape.backend.options.map(value => ({
            value,
            label: t(`performance.${value}`),
          }))}
          value={backend}
          onChange={value => updateSettings({ backend: value })}
        />
      </View>
      {processorCount !== null && (
        <SliderRow
          label={t('performance.threads')}
          description={t('performance.threadsDescription', {
            recommended: getDefaultThreadCount(processorCount),
          })}
          value={threadCount ?? getDefaultThreadCount(processorCount)}
          min={1}
          max={processorCount}
          step={1}
          onChange={value => updateSettings({ threadCount: value })}
        />
      )}
      {overrideCount > 0 && (
        <ListRow
          icon={RotateCcw}
          title={t('performance.resetOverrides')}
          description={t('performance.overrideCount', { count: overrideCount })}
          trailing={null}
          onPress={() => updateSettings({ engineOverridesByModel: {} })}
        />
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  processor: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
