import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { EventAction } from '../../types/deviceAction';

const DEFAULT_DURATION_MINUTES = 60;

/** Groups: year, month, day, hour, minute, "a" or "p", UTC offset. */
const DATE_TIME_PATTERN =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:T|,?\s+)(\d\d?)[:.](\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])m|(Z|[+-]\d\d:?\d\d))?$/i;

/** Reads a year-first date with a time, as local time unless it has a UTC offset. Null for anything else. */
export function parseEventTime(text: string): Date | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (match === null) {
    return null;
  }
  const [, year, month, day, hourText, minute, meridiem, offset = ''] = match;
  let hour = Number(hourText);
  if (meridiem !== undefined && hour <= 12) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const [paddedMonth, paddedDay, paddedHour] = [month, day, hour].map(part =>
    String(part).padStart(2, '0'),
  );
  const date = parseISO(
    `${year}-${paddedMonth}-${paddedDay}T${paddedHour}:${minute}${offset.toUpperCase()}`,
  );
  return isValid(date) ? date : null;
}

/** The form in which a time is edited. Unparsable text is returned unchanged. */
export function normalizeEventTime(text: string): string {
  const date = parseEventTime(text);
  return date === null ? text : format(date, 'yyyy-MM-dd HH:mm');
}

/** A time that cannot be parsed is null; the current time is never substituted. */
export function getEventInterval(action: EventAction): {
  start: Date | null;
  end: Date | null;
} {
  const start = parseEventTime(action.start);
  if (action.end.trim() !== '') {
    return { start, end: parseEventTime(action.end) };
  }
  return { start, end: start && addMinutes(start, DEFAULT_DURATION_MINUTES) };
}
