import type { DownloadRequest, Model, ModelFile } from '../../types/model';
import { toStoredError, type AppError } from '../../utils/appError';

/** Failures of the connection or of a busy host, which may pass without the user's help. */
function isTemporaryFailure({ code, values }: AppError): boolean {
  if (code === 'httpError') {
    return Number(values.status) >= 500 || values.status === 429;
  }
  return (
    code === 'offline' ||
    code === 'connectionFailed' ||
    code === 'requestTimeout'
  );
}

export function createReadyChanges(files: ModelFile[]): Partial<Model> {
  return {
    state: 'ready',
    files,
    downloadProgress: 1,
    download: undefined,
    error: undefined,
  };
}

/** The record after a download that ended with `cause`. */
export function createFailureChanges(
  download: DownloadRequest,
  cause: AppError,
): Partial<Model> {
  const error = toStoredError(cause);
  if (cause.code === 'insufficientStorage') {
    return { download: { ...download, phase: 'paused' }, error };
  }
  if (isTemporaryFailure(cause)) {
    return { download: { ...download, phase: 'interrupted' }, error };
  }
  return { state: 'failed', download: undefined, error };
}

export function getWeightsFiles(model: Model): ModelFile[] {
  return model.files.filter(file => file.role === 'weights');
}
