import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { NetworkSection } from './NetworkSection';
import { PerformanceSection } from './PerformanceSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide } = useBreakpoint();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <ScreenFrame
      appBar={<AppBar title={t('title')} onBack={navigation.goBack} />}
    >
      <ScreenScroll
        contentContainerStyle={[styles.column, isWide && styles.row]}
      >
        <View style={columnStyle}>
          <AppearanceSection />
          <PerformanceSection />
          <NetworkSection />
        </View>
        <View style={columnStyle}>
          <StorageSection />
          <AboutSection />
        </View>
      </ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: SPACING.xl },
  wideColumn: { flex: 1 },
});
