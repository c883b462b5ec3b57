import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';
import { formatDuration } from '../../services/audio/formatDuration';
import { getLanguageName } from '../../services/audio/languages';
import type { Transcript } from '../../types/transcript';

const DAYS_PER_WEEK = 7;

export function formatDay(
  createdAt: string,
  currentTimeMs: number,
  t: TFunction<'audio'>,
): string {
  const dayCount = differenceInCalendarDays(currentTimeMs, createdAt);
  if (dayCount <= 1) {
    return t(dayCount === 1 ? 'transcript.yesterday' : 'transcript.today');
  }
  if (dayCount < DAYS_PER_WEEK) {
    return format(createdAt, 'EEEE');
  }
  return format(
    createdAt,
    isSameYear(currentTimeMs, createdAt) ? 'd MMM' : 'd MMM yyyy',
  );
}

/** A clip below one second reads "0:01", not "0:00". */
export function formatLength({ durationSec }: Transcript): string {
  return formatDuration(Math.max(1, durationSec));
}

/** For example "To English · 0:12 · Monday". */
export function describeTranscript(
  transcript: Transcript,
  currentTimeMs: number,
  t: TFunction<'audio'>,
): string {
  const { targetLang, createdAt } = transcript;
  const mode =
    targetLang === undefined
      ? t('transcript.transcribed')
      : t('transcript.translated', { language: getLanguageName(targetLang) });
  return [
    mode,
    formatLength(transcript),
    formatDay(createdAt, currentTimeMs, t),
  ].join(' · ');
}
