import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/shared/ListRow';
import { ClocheLogo } from '../../components/visual/ClocheLogo';
import { useServices } from '../../hooks/useAppContext';
import { SPACING } from '../../theme/tokens';
import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { device } = useServices();
  return (
    <SettingsSection title={t('about.title')}>
      <View style={styles.identity}>
        <ClocheLogo size={36} />
        <ListRow
          title={t('about.name')}
          value={t('about.version', { version: device.appVersion })}
          description={t('about.summary')}
          style={styles.identityText}
        />
      </View>
      <ListRow
        icon={Scale}
        title={t('licenses.title')}
        description={t('licenses.description')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  identityText: { flex: 1 },
});
