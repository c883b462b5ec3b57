import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { chunkItems } from '../../utils/chunkItems';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { IconButton } from '../shared/IconButton';
import { ScalePressable } from '../shared/ScalePressable';

const DAYS_PER_WEEK = 7;
/** Every month gets this many rows, so that the arrows stay under the finger. */
const WEEK_COUNT = 6;
const DAY_SIZE = 38;

interface MonthCalendarProps {
  selectedDay: Date | null;
  /** Receives the local midnight of the day. */
  onSelect: (day: Date) => void;
}

export function MonthCalendar({
  selectedDay,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const currentTimeMs = useServices().clock.getTime();
  const [month, setMonth] = useState(() =>
    startOfMonth(selectedDay ?? currentTimeMs),
  );
  const monthName = format(month, 'MMMM yyyy');
  useAnnouncement(monthName);
  const firstDay = startOfWeek(month, { weekStartsOn: 1 });
  const days = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDay, index),
  );

  function renderDay(day: Date): ReactElement {
    const isSelected = selectedDay !== null && isSameDay(day, selectedDay);
    const unselectedTone = isSameMonth(day, month) ? 'text' : 'muted';
    return (
      <ScalePressable
        key={day.getTime()}
        role="radio"
        aria-label={format(day, 'EEEE d MMMM yyyy')}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            isSameDay(day, currentTimeMs) && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant={isSameMonth(day, month) ? 'label' : 'caption'}
            tone={isSelected ? 'onAccent' : unselectedTone}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {day.getDate()}
          </AppText>
        </View>
      </ScalePressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.monthName}>
          {monthName}
        </AppText>
        {!isSameMonth(month, currentTimeMs) && (
          <Button
            variant="text"
            accent="actions"
            label={t('schedule.currentMonth')}
            onPress={() => setMonth(startOfMonth(currentTimeMs))}
          />
        )}
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            label={t('schedule.previousMonth')}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('schedule.nextMonth')}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
      </View>
      <View role="radiogroup" aria-label={monthName} style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {days.slice(0, DAYS_PER_WEEK).map(day => (
            <AppText
              key={day.getDay()}
              variant="overline"
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.weekday}
            >
              {format(day, 'EEEEE')}
            </AppText>
          ))}
        </View>
        {chunkItems(days, DAYS_PER_WEEK).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  monthName: { flexGrow: 1 },
  // Seven touch targets need part of the margins of a 320-point window.
  grid: { marginHorizontal: -10 },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  today: { borderWidth: 1, borderColor: accents.actions.color },
  selected: { backgroundColor: accents.actions.fill },
}));
