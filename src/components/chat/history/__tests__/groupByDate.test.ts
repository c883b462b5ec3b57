import { createI18n } from '../../../../i18n/createI18n';
import { groupByDate } from '../groupByDate';

const t = createI18n().getFixedT('en', 'chat');

function getLabels(currentTime, localTimes) {
  const matches = localTimes.map(time => ({
    conversation: { updatedAt: new Date(time).toISOString() },
  }));
  return groupByDate(matches, new Date(currentTime).getTime(), t).map(
    item => item.title ?? item.timeText,
  );
}

test('groups by calendar day, then by week, then by month', () => {
  const localTimes = [
    '2027-01-11T00:05',
    '2027-01-10T23:55',
    '2027-01-09T12:00',
    '2027-01-04T12:00',
    '2026-12-30T12:00',
  ];

  expect(getLabels('2027-01-11T00:10', localTimes)).toEqual([
    'Today',
    '00:05',
    'Yesterday',
    '23:55',
    'Previous 7 days',
    '9 Jan',
    '4 Jan',
    'December 2026',
    '30 Dec',
  ]);
});

test('lists a date in the future under Today', () => {
  expect(getLabels('2027-01-11T12:00', ['2027-01-13T08:00'])).toEqual([
    'Today',
    '08:00',
  ]);
});
