import { set } from 'date-fns/set';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getEventMinutes,
  scheduleEvent,
} from '../../services/actions/eventSchedule';
import { parseEventTime } from '../../services/actions/eventTime';
import { SPACING } from '../../theme/tokens';
import type { EventAction } from '../../types/deviceAction';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { MonthCalendar } from './MonthCalendar';
import { TimeOfDayField } from './TimeOfDayField';

/** Offered with the first day chosen for an event that had no time. */
const INITIAL_HOUR = 12;
const COMMON_MINUTES = [15, 30, 60, 120, 180];

function formatMinutes(t: TFunction<'actions'>, total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [
    hours > 0 && t('schedule.hours', { hours }),
    minutes > 0 && t('schedule.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

interface EventTimeFieldsProps {
  action: EventAction;
  onChange: (action: EventAction) => void;
}

/** The day of an event and, once it has one, its time and duration. */
export function EventTimeFields({
  action,
  onChange,
}: EventTimeFieldsProps): ReactElement {
  const { t } = useTranslation('actions');
  const start = parseEventTime(action.start);
  const eventMinutes = getEventMinutes(action);
  const minuteChoices =
    eventMinutes === null || COMMON_MINUTES.includes(eventMinutes)
      ? COMMON_MINUTES
      : [eventMinutes, ...COMMON_MINUTES];

  function selectDay(day: Date): void {
    const hours = start?.getHours() ?? INITIAL_HOUR;
    const minutes = start?.getMinutes() ?? 0;
    onChange(scheduleEvent(action, set(day, { hours, minutes })));
  }

  return (
    <>
      {start === null ? (
        <AppText tone="muted">{t('schedule.chooseDay')}</AppText>
      ) : (
        <>
          <TimeOfDayField
            label={t('schedule.time')}
            value={start}
            onChange={time => onChange(scheduleEvent(action, time))}
          />
          <View role="radiogroup" aria-label={t('schedule.duration')}>
            <AppText variant="label">{t('schedule.duration')}</AppText>
            <View style={styles.choices}>
              {minuteChoices.map(minutes => (
                <Chip
                  key={minutes}
                  role="radio"
                  accent="actions"
                  label={formatMinutes(t, minutes)}
                  isSelected={minutes === eventMinutes}
                  onPress={() =>
                    onChange(scheduleEvent(action, start, minutes))
                  }
                />
              ))}
            </View>
          </View>
        </>
      )}
      <MonthCalendar selectedDay={start} onSelect={selectDay} />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
