import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppContext, type AppContextValue } from '../hooks/useAppContext';
import { createI18n } from '../i18n/createI18n';
import { deleteStoredData } from '../services/storage/appStorage';
import { createAppStores } from '../store/createAppStores';
import type { AppServices } from '../types/services';
import { AppShell } from './AppShell';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  const [translator] = useState(createI18n);
  const [{ runtime, restartCount }, setRun] = useState(() => ({
    runtime: createAppStores(services, translator),
    restartCount: 0,
  }));

  useEffect(() => () => void runtime.dispose(), [runtime]);

  const contextValue = useMemo<AppContextValue>(
    () => ({
      services,
      stores: runtime.stores,
      async deleteAllData() {
        try {
          await runtime.dispose();
          await deleteStoredData(services);
        } finally {
          setRun({
            runtime: createAppStores(services, translator),
            restartCount: restartCount + 1,
          });
        }
      },
    }),
    [services, translator, runtime, restartCount],
  );

  return (
    <I18nextProvider i18n={translator}>
      <AppContext value={contextValue}>
        <AppShell key={restartCount} />
      </AppContext>
    </I18nextProvider>
  );
}
