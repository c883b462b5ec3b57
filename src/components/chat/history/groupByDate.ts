import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import type { SearchMatch } from '../../../services/conversations/searchConversations';

/** A heading, or a conversation below it. */
export type HistoryItem =
  | { kind: 'heading'; title: string }
  | ({ kind: 'conversation'; timeText: string } & SearchMatch);

function getGroupTitle(
  date: Date,
  dayCount: number,
  t: TFunction<'chat'>,
): string {
  if (dayCount <= 0) {
    return t('history.groups.today');
  }
  if (dayCount === 1) {
    return t('history.groups.yesterday');
  }
  return dayCount <= 7 ? t('history.groups.week') : format(date, 'MMMM yyyy');
}

/** Inserts a heading wherever the date group of `matches`, newest first, changes. */
export function groupByDate(
  matches: SearchMatch[],
  currentTimeMs: number,
  t: TFunction<'chat'>,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  const titles = new Set<string>();
  for (const match of matches) {
    const date = new Date(match.conversation.updatedAt);
    const dayCount = differenceInCalendarDays(currentTimeMs, date);
    const title = getGroupTitle(date, dayCount, t);
    if (!titles.has(title)) {
      titles.add(title);
      items.push({ kind: 'heading', title });
    }
    items.push({
      kind: 'conversation',
      timeText: format(date, dayCount <= 1 ? 'HH:mm' : 'd MMM'),
      ...match,
    });
  }
  return items;
}
