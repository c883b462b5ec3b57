import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { EventAction } from '../../types/deviceAction';
import { getEventInterval, normalizeEventTime } from './eventTime';

/** Null unless the event has a start and a later end. */
export function getEventMinutes(action: EventAction): number | null {
  const { start, end } = getEventInterval(action);
  return start !== null && end !== null && end > start
    ? differenceInMinutes(end, start)
    : null;
}

/** Sets the start and the end. `minutes` defaults to the event's duration; null gives the default duration. */
export function scheduleEvent(
  action: EventAction,
  start: Date,
  minutes = getEventMinutes(action),
): EventAction {
  return {
    ...action,
    start: normalizeEventTime(start.toISOString()),
    end:
      minutes === null
        ? ''
        : normalizeEventTime(addMinutes(start, minutes).toISOString()),
  };
}
