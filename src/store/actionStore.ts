import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createActionConfirmation,
  type ActionConfirmation,
} from '../services/actions/actionConfirmation';
import {
  ACTION_VOCABULARY,
  describeCurrentTime,
} from '../services/actions/actionVocabulary';
import type { ActionRequest } from '../types/deviceAction';
import { createId } from '../utils/id';
import { createCommandLog, type CommandLogState } from './commandLog';
import type { StoreContext } from './storeContext';

/** The results of an entry are ids in `requestsById`. */
export interface ActionState
  extends CommandLogState<string>, ActionConfirmation {
  requestsById: Record<string, ActionRequest>;
  /** As the latest flashlight action left it. */
  isFlashlightOn: boolean;
}

export function createActionStore(
  context: StoreContext,
): StoreApi<ActionState> {
  const { clock } = context.services;

  return createStore<ActionState>((set, get, store) => {
    function writeRequest(requestId: string, request: ActionRequest): void {
      set({ requestsById: { ...get().requestsById, [requestId]: request } });
      if (request.status === 'done' && request.action.kind === 'flashlight') {
        set({ isFlashlightOn: request.action.isOn });
      }
    }

    return {
      requestsById: {},
      isFlashlightOn: false,
      ...createActionConfirmation(context, {
        read: requestId => get().requestsById[requestId],
        write: writeRequest,
      }),
      ...createCommandLog(context, store, {
        vocabulary: ACTION_VOCABULARY,
        describeState: () => describeCurrentTime(clock.getTime()),
        getStateLifetimeMs: () =>
          millisecondsInMinute - (clock.getTime() % millisecondsInMinute),
        applyCalls: actions =>
          actions.map(action => {
            const requestId = createId(clock.getTime());
            writeRequest(requestId, { action, status: 'waiting' });
            return requestId;
          }),
      }),
    };
  });
}
