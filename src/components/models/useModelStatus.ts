import { useAppStore, useServices } from '../../hooks/useAppContext';
import {
  getModelStatus,
  type ModelStatus,
} from '../../services/models/modelStatus';
import type { SessionState } from '../../types/inference';
import type { Model } from '../../types/model';

export function useModelStatus(model: Model): ModelStatus {
  const { totalMemoryBytes } = useServices().device;
  return useAppStore('models', ({ transfer, network }) =>
    getModelStatus(model, { transfer, network, totalMemoryBytes }),
  );
}

/** The session's status when it concerns this model, and `idle` otherwise. */
export function useSessionStatus(modelId: string): SessionState['status'] {
  return useAppStore('session', ({ session }) =>
    session.status !== 'idle' && session.model.id === modelId
      ? session.status
      : 'idle',
  );
}
