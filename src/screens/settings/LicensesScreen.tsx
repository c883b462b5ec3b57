import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { AppText } from '../../components/shared/AppText';
import { Divider } from '../../components/shared/Divider';
import { ListRow } from '../../components/shared/ListRow';
import { Sheet } from '../../components/shared/Sheet';
import { VirtualList } from '../../components/shared/VirtualList';
import licenses from '../../data/licenses.json';
import { useBreakpoint } from '../../theme/useBreakpoint';

type LicenseEntry = (typeof licenses)[number];

function describeLicense({ version, license }: LicenseEntry): string {
  return `${version} · ${license}`;
}

export function LicensesScreen({
  navigation,
}: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings');
  const { pageMargin } = useBreakpoint();
  const [selectedEntry, setSelectedEntry] = useState<LicenseEntry | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function showLicense(entry: LicenseEntry): void {
    setSelectedEntry(entry);
    setIsOpen(true);
  }

  return (
    <ScreenFrame
      appBar={<AppBar title={t('licenses.title')} onBack={navigation.goBack} />}
    >
      <VirtualList
        data={licenses}
        keyExtractor={entry => entry.name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={describeLicense(item)}
            onPress={item.text ? () => showLicense(item) : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ padding: pageMargin }}
      />
      {selectedEntry && (
        <Sheet
          isOpen={isOpen}
          title={selectedEntry.name}
          subtitle={describeLicense(selectedEntry)}
          onClose={() => setIsOpen(false)}
        >
          <AppText variant="caption" tone="muted" selectable>
            {selectedEntry.text}
          </AppText>
        </Sheet>
      )}
    </ScreenFrame>
  );
}
