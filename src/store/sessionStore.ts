import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLoadMarker,
  type InterruptedLoad,
} from '../services/inference/loadMarker';
import type { LoadOptions, SessionState } from '../types/inference';
import type { Model } from '../types/model';
import type { StoreContext } from './storeContext';

export interface SessionStoreState {
  session: SessionState;
  /** The load during which the previous process died, until the user has seen it. */
  interruptedLoad: InterruptedLoad | null;
  /** Resolves with false when the load failed, was cancelled or was superseded. */
  loadModel(model: Model, options?: LoadOptions): Promise<boolean>;
  /** Also cancels a load. */
  unloadModel(): Promise<void>;
  dismissInterruptedLoad(): void;
}

export function createSessionStore({
  modelSession,
  services,
}: StoreContext): StoreApi<SessionStoreState> {
  const loadMarker = createLoadMarker(services.storage);
  const store = createStore<SessionStoreState>(set => ({
    session: modelSession.getState(),
    interruptedLoad: loadMarker.read() ?? null,
    loadModel(model, options) {
      set({ interruptedLoad: null });
      return modelSession.load(model, options);
    },
    unloadModel: modelSession.unload,
    dismissInterruptedLoad() {
      loadMarker.remove();
      set({ interruptedLoad: null });
    },
  }));
  modelSession.subscribe(session => store.setState({ session }));
  return store;
}
