import type { DeviceAction, EventAction } from '../../types/deviceAction';
import { getEventInterval } from './eventTime';

export type ActionTextField =
  'query' | 'to' | 'subject' | 'body' | 'title' | 'start' | 'end';
export type ActionFieldError =
  | 'queryMissing'
  | 'messageMissing'
  | 'titleMissing'
  | 'timeInvalid'
  | 'endNotAfterStart';
export type ActionFieldErrors = Partial<
  Record<ActionTextField, ActionFieldError>
>;

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function findEventErrors(action: EventAction): ActionFieldErrors {
  const { start, end } = getEventInterval(action);
  const errors: ActionFieldErrors = {};
  if (isBlank(action.title)) {
    errors.title = 'titleMissing';
  }
  if (start === null) {
    errors.start = 'timeInvalid';
  }
  if (end === null && !isBlank(action.end)) {
    errors.end = 'timeInvalid';
  } else if (start !== null && end !== null && end <= start) {
    errors.end = 'endNotAfterStart';
  }
  return errors;
}

/** What the user must correct before `action` can run. */
export function findFieldErrors(action: DeviceAction): ActionFieldErrors {
  switch (action.kind) {
    case 'map':
      return isBlank(action.query) ? { query: 'queryMissing' } : {};
    case 'email':
      return isBlank(action.subject + action.body)
        ? { body: 'messageMissing' }
        : {};
    case 'event':
      return findEventErrors(action);
    default:
      return {};
  }
}

export function isActionValid(action: DeviceAction): boolean {
  return Object.keys(findFieldErrors(action)).length === 0;
}
