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
  const runningIds = new Set<string>();

  function readOpenRequest(requestId: string): ActionRequest | undefined {
    const request = repository.read(requestId);
    return request && isConfirmable(request) && !runningIds.has(requestId)
      ? request
      : undefined;
  }

  return {
    async confirmAction(requestId, action) {
      if (readOpenRequest(requestId) === undefined || !isActionValid(action)) {
        return;
      }
      runningIds.add(requestId);
      environment.services.haptics.trigger('light');
      const status = await runDeviceAction(action, environment).catch(
        () => 'failed' as const,
      );
      runningIds.delete(requestId);
      repository.write(requestId, { action, status });
    },
    cancelAction(requestId) {
      const request = readOpenRequest(requestId);
      if (request !== undefined) {
        repository.write(requestId, { ...request, status: 'cancelled' });
      }
    },
  };
}
