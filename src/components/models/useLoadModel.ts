import { useAppStore } from '../../hooks/useAppContext';
import type { Model } from '../../types/model';

/** Resolves with true once the model is in memory. The session's state holds a failure. */
export function useLoadModel(): (model: Model) => Promise<boolean> {
  const loadModel = useAppStore('session', state => state.loadModel);
  const showError = useAppStore('notices', state => state.showError);
  return model =>
    loadModel(model).catch(error => {
      showError(error);
      return false;
    });
}
