import type { LoadedModelSession, ModelSession } from '../../types/inference';
import { AppError } from '../../utils/appError';

/** Throws `modelNotLoaded` unless a model is ready. */
export function getLoadedSession(
  modelSession: ModelSession,
): LoadedModelSession {
  const session = modelSession.getState();
  if (session.status !== 'ready') {
    throw new AppError(
      'modelNotLoaded',
      `Expected session status=ready, actual=${session.status}`,
    );
  }
  return session;
}
