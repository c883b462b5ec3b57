import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogAddressSheet } from '../../components/models/CatalogAddressSheet';
import { useCatalogAddress } from '../../components/models/useCatalogAddress';
import { ListRow } from '../../components/shared/ListRow';
import { SettingsSection } from './SettingsSection';

export function NetworkSection(): ReactElement {
  const { t } = useTranslation(['settings', 'models']);
  const navigation = useNavigation();
  const catalogAddress = useCatalogAddress();
  const [isAddressOpen, setIsAddressOpen] = useState(false);
  return (
    <>
      <SettingsSection title={t('network.title')}>
        <ListRow
          icon={Activity}
          accent="success"
          title={t('activity.title')}
          description={t('network.activityDescription')}
          onPress={() => navigation.navigate('NetworkActivity')}
        />
        <ListRow
          icon={Globe}
          accent="primary"
          title={t('models:catalog.title')}
          description={catalogAddress || t('network.noCatalogAddress')}
          onPress={() => setIsAddressOpen(true)}
        />
      </SettingsSection>
      <CatalogAddressSheet
        isOpen={isAddressOpen}
        onClose={() => setIsAddressOpen(false)}
      />
    </>
  );
}
