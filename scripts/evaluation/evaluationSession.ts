import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { NodeStandIns } from '../../dev/standIns/createNodeStandIns';
import type { AppRuntime } from '../../src/store/createAppStores';
import type { ErrorCode } from '../../src/i18n/resources';
import type { StoredError } from '../../src/types/storedError';
import { AppError } from '../../src/utils/appError';

/** All paths are absolute. */
export interface EvaluationOptions {
  source: { catalogId: string } | { weightsPath: string };
  projectorPath?: string;
  /** Replaces the length that the import form suggests. */
  contextLength?: number;
  imagePath?: string;
  audioPath?: string;
}

export interface EvaluationSession extends AppRuntime {
  services: NodeStandIns;
  options: EvaluationOptions;
  printLine(line: string): void;
}

/** Makes the next file picker return `path`. */
export function queuePickedFile(
  { services }: EvaluationSession,
  path: string,
): void {
  services.pickers.queueResult({
    uri: pathToFileURL(path).href,
    name: basename(path),
    sizeBytes: statSync(path).size,
  });
}

/** Throws an error that a store keeps in its state or in a record. */
export function assertNoError(error: StoredError | null | undefined): void {
  if (error) {
    throw error instanceof AppError
      ? error
      : new AppError(
          error.code as ErrorCode,
          `code=${error.code}`,
          error.values,
        );
  }
}

/** Runs a store action, and throws the error that it shows as a notice. */
export async function runStoreAction(
  { stores }: EvaluationSession,
  action: () => Promise<unknown>,
): Promise<void> {
  stores.notices.setState({ notice: null });
  await action();
  const { notice } = stores.notices.getState();
  assertNoError(notice?.kind === 'error' ? notice.error : null);
}
