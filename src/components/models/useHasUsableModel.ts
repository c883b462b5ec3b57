import { useAppStore, useServices } from '../../hooks/useAppContext';
import { isModelUsable } from '../../services/models/modelList';
import type { Task } from '../../types/model';

/** True when a model for `task` is on the phone and fits its memory. */
export function useHasUsableModel(task: Task): boolean {
  const { totalMemoryBytes } = useServices().device;
  return useAppStore('models', ({ models }) =>
    models.some(model => isModelUsable(model, task, totalMemoryBytes)),
  );
}
