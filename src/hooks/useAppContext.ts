import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { AppStores } from '../store/createAppStores';
import type { AppServices } from '../types/services';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
  /** Deletes every record and file, then restarts the app as a fresh install. */
  deleteAllData(): Promise<void>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('useAppContext must be called below AppContext');
  }
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

/** Subscribes to the part of one store that `selector` returns. */
export function useAppStore<Name extends keyof AppStores, Selection>(
  name: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Selection,
): Selection {
  return useStore(useAppContext().stores[name], selector);
}
