import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { TwoPane } from '../../components/layout/TwoPane';
import { AppText } from '../../components/shared/AppText';
import { ListRow } from '../../components/shared/ListRow';
import { Panel } from '../../components/shared/Panel';
import { Sheet } from '../../components/shared/Sheet';
import { VirtualList } from '../../components/shared/VirtualList';
import licenses from '../../data/licenses.json';
import { SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';

type LicenseEntry = (typeof licenses)[number];

function describeLicense({ version, license }: LicenseEntry): string {
  return `${version} · ${license}`;
}

export function LicensesScreen({
  navigation,
}: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide, pageMargin } = useBreakpoint();
  const [selectedEntry, setSelectedEntry] = useState(licenses[0]!);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showLicense(entry: LicenseEntry): void {
    setSelectedEntry(entry);
    setIsSheetOpen(!isWide);
  }

  const list = (
    <VirtualList
      data={licenses}
      keyExtractor={entry => entry.name}
      renderItem={({ item }) => (
        <Panel
          accent={isWide && item === selectedEntry ? 'primary' : undefined}
          style={styles.row}
        >
          <ListRow
            title={item.name}
            description={describeLicense(item)}
            onPress={() => showLicense(item)}
          />
        </Panel>
      )}
      contentContainerStyle={{ padding: pageMargin }}
    />
  );
  const licenseText = (
    <AppText tone="muted" selectable>
      {selectedEntry.text ??
        t('licenses.noText', { license: selectedEntry.license })}
    </AppText>
  );

  return (
    <ScreenFrame
      appBar={
        <AppBar
          title={t('licenses.title')}
          overline={t('licenses.count', { count: licenses.length })}
          onBack={navigation.goBack}
        />
      }
    >
      <TwoPane side={list}>
        {isWide ? (
          <ScreenScroll key={selectedEntry.name}>
            <View>
              <AppText variant="headline" role="heading">
                {selectedEntry.name}
              </AppText>
              <AppText variant="mono" tone="muted">
                {describeLicense(selectedEntry)}
              </AppText>
            </View>
            {licenseText}
          </ScreenScroll>
        ) : (
          list
        )}
      </TwoPane>
      <Sheet
        isOpen={isSheetOpen && !isWide}
        title={selectedEntry.name}
        subtitle={describeLicense(selectedEntry)}
        onClose={() => setIsSheetOpen(false)}
      >
        {licenseText}
      </Sheet>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm, paddingVertical: SPACING.xs },
});
