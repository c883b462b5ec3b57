import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { useAppStore } from '../../hooks/useAppContext';
import { settingsSchema } from '../../types/settings';
import { SettingsSection } from './SettingsSection';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const themeMode = useAppStore('settings', state => state.themeMode);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  return (
    <SettingsSection title={t('theme.title')}>
      <SegmentedControl
        label={t('theme.title')}
        options={settingsSchema.shape.themeMode.options.map(value => ({
          value,
          label: t(`theme.${value}`),
        }))}
        value={themeMode}
        onChange={value => updateSettings({ themeMode: value })}
      />
    </SettingsSection>
  );
}
