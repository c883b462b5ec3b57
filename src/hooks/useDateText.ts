import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { useServices } from './useAppContext';

const DAYS_PER_WEEK = 7;

export interface DateText {
  /** For example "today", "Monday", "2 Jan" or "25 Dec 2026". */
  day: string;
  /** For example "today 09:41". */
  dayAndTime: string;
}

/** The date of a saved record, relative to the current day. */
export function useDateText(isoDate: string): DateText {
  const { t } = useTranslation();
  const currentTimeMs = useServices().clock.getTime();

  function formatDay(): string {
    const dayCount = differenceInCalendarDays(currentTimeMs, isoDate);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'days.today' : 'days.yesterday');
    }
    if (dayCount > 0 && dayCount < DAYS_PER_WEEK) {
      return format(isoDate, 'EEEE');
    }
    return format(
      isoDate,
      isSameYear(currentTimeMs, isoDate) ? 'd MMM' : 'd MMM yyyy',
    );
  }

  const day = formatDay();
  return { day, dayAndTime: `${day} ${format(isoDate, 'HH:mm')}` };
}
