import type { TFunction } from 'i18next';
import { formatDuration } from '../../services/audio/formatDuration';
import { getLanguageName } from '../../services/audio/languages';
import type { Transcript } from '../../types/transcript';

/** A clip below one second reads "0:01", not "0:00". */
export function formatLength({ durationSec }: Transcript): string {
  return formatDuration(Math.max(1, durationSec));
}

/** For example "To English · 0:12 · Monday". */
export function describeTranscript(
  transcript: Transcript,
  dayText: string,
  t: TFunction<'audio'>,
): string {
  const { targetLang } = transcript;
  const mode =
    targetLang === undefined
      ? t('transcript.transcribed')
      : t('transcript.translated', { language: getLanguageName(targetLang) });
  return [mode, formatLength(transcript), dayText].join(' · ');
}
