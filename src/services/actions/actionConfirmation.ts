import type { ActionRequest, DeviceAction } from '../../types/deviceAction';
import { isActionValid } from './fieldErrors';
import { runDeviceAction, type ActionEnvironment } from './runDeviceAction';

/** Where the owner of the cards keeps their state. */
export interface ActionRequestRepository {
  read(requestId: string): ActionRequest | undefined;
  write(requestId: string, request: ActionRequest): void;
}

export interface ActionConfirmation {
  /**
   * Runs `action`, which is the request's action with the user's corrections, and writes the outcome.
   * No effect while the request runs, after it has ended, or when `action` has a field error.
   */
  confirmAction(requestId: string, action: DeviceAction): Promise<void>;
  cancelAction(requestId: string): void;
  /** Resolves when the request's outcome has been written, or at once when it is not running. */
  waitForAction(requestId: string): Promise<void>;
}

/** True until the request has ended; the user can retry after a refusal that they can remedy. */
export function isConfirmable({ status }: ActionRequest): boolean {
  return (
    status !== 'done' && status !== 'cancelled' && status !== 'unavailable'
  );
}

export function createActionConfirmation(
  environment: ActionEnvironment,
  repository: ActionRequestRepository,
): ActionConfirmation {
  // In memory only, so that a request whose process died can be confirmed again.
  const runningActions = new Map<string, Promise<void>>();

  function readOpenRequest(requestId: string): ActionRequest | undefined {
    const request = repository.read(requestId);
    return request && isConfirmable(request) && !runningActions.has(requestId)
      ? request
      : undefined;
  }

  async function runAction(
    requestId: string,
    action: DeviceAction,
  ): Promise<void> {
    environment.services.haptics.trigger('light');
    const status = await runDeviceAction(action, environment).catch(
      () => 'failed' as const,
    );
    runningActions.delete(requestId);
    repository.write(requestId, { action, status });
  }

  return {
    async confirmAction(requestId, action) {
      if (readOpenRequest(requestId) === undefined || !isActionValid(action)) {
        return;
      }
      const completion = runAction(requestId, action);
      runningActions.set(requestId, completion);
      await completion;
    },

    waitForAction: async requestId => runningActions.get(requestId),

    cancelAction(requestId) {
      const request = readOpenRequest(requestId);
      if (request !== undefined) {
        repository.write(requestId, { ...request, status: 'cancelled' });
      }
    },
  };
}
