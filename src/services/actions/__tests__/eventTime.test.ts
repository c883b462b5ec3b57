import { getEventInterval, parseEventTime } from '../eventTime';

test.each([
  '2027-01-12T15:30:00',
  '2027-01-12 15:30',
  ' 2027/1/12, 15.30 ',
  '2027-01-12 3:30 PM',
  '2027-01-12 15:30pm',
])('reads "%s" as local time', text => {
  expect(parseEventTime(text)).toEqual(new Date(2027, 0, 12, 15, 30));
});

test('reads 12:05 am as five minutes past midnight', () => {
  expect(parseEventTime('2027-01-12 12:05 am')).toEqual(
    new Date(2027, 0, 12, 0, 5),
  );
});

test('applies a UTC offset', () => {
  expect(parseEventTime('2027-01-12T15:30:00+02:00')?.toISOString()).toBe(
    '2027-01-12T13:30:00.000Z',
  );
});

test.each([
  '',
  'tomorrow',
  '2027-01-12',
  '2027-02-30T10:00:00',
  '2027-01-12T25:00:00',
  '0000-00-00T00:00:00',
  '12/01/2027 10:00',
])('rejects "%s"', text => {
  expect(parseEventTime(text)).toBeNull();
});

test('ends an event without an end time after one hour', () => {
  const { end } = getEventInterval({
    kind: 'event',
    title: 'Party',
    start: '2027-12-31 23:30',
    end: '',
  });

  expect(end).toEqual(new Date(2028, 0, 1, 0, 30));
});
