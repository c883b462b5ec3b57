import type { Model, Task } from '../types/model';
import { useAppStore } from './useAppContext';

/** The model in memory, when it is tagged for `task`. */
export function useLoadedModel(task: Task): Model | null {
  return useAppStore('session', ({ session }) =>
    session.status === 'ready' && session.model.tasks.includes(task)
      ? session.model
      : null,
  );
}
