import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { AppError, toAppError } from '../../utils/appError';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { TextField } from '../shared/TextField';
import { useCatalogAddress } from './useCatalogAddress';

interface CatalogAddressSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Saves an address only after a catalog from it has been validated. */
export function CatalogAddressSheet({
  isOpen,
  onClose,
}: CatalogAddressSheetProps): ReactElement {
  const { t } = useTranslation('models');
  const getErrorText = useErrorText();
  const savedAddress = useCatalogAddress();
  const isRefreshing = useAppStore(
    'models',
    state => state.isRefreshingCatalog,
  );
  const isBundled = useAppStore(
    'models',
    state => state.catalogRefreshedAt === null,
  );
  const refreshCatalog = useAppStore('models', state => state.refreshCatalog);
  const restoreBundledCatalog = useAppStore(
    'models',
    state => state.restoreBundledCatalog,
  );
  const showNotice = useAppStore('notices', state => state.showNotice);
  const [typedAddress, setTypedAddress] = useState<string | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  const address = typedAddress ?? savedAddress;

  function changeAddress(text: string | null): void {
    setTypedAddress(text);
    setError(null);
  }

  async function saveAddress(): Promise<void> {
    try {
      await refreshCatalog(address.trim());
      showNotice('success', t('catalog.refreshed'));
      changeAddress(null);
      onClose();
    } catch (cause) {
      setError(toAppError(cause));
    }
  }

  function restoreCatalog(): void {
    restoreBundledCatalog();
    changeAddress(null);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('catalog.title')}
      icon={Globe}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('catalog.save')}
            isBusy={isRefreshing}
            onPress={saveAddress}
          />
          {!isBundled && (
            <Button
              variant="outlined"
              label={t('catalog.restore')}
              isDisabled={isRefreshing}
              onPress={restoreCatalog}
            />
          )}
        </>
      }
    >
      <AppText tone="muted">{t('catalog.explanation')}</AppText>
      <TextField
        label={t('catalog.address')}
        hint={t('catalog.addressHint')}
        error={error && getErrorText(error)}
        placeholder="https://"
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={saveAddress}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
