import { useAppStore, useServices } from '../../hooks/useAppContext';

/** The user's address, or the configured one. Empty when there is neither. */
export function useCatalogAddress(): string {
  const { config } = useServices();
  return useAppStore(
    'settings',
    state => state.catalogUrl ?? config.catalogUrl,
  );
}
