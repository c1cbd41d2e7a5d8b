import { addCalendarDays, addCalendarMonths, getDaysLeft, toCalendarDate } from './calendar-date';

test.each([0, 8, 23])('toCalendarDate returns the local date at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2027, 2, 20, hour, 30))).toBe('2027-03-20');
});

test.each([
  ['2027-03-20', '2027-03-20', 0],
  ['2027-03-19', '2027-03-20', -1],
  ['2027-03-20', '2027-03-10', 10],
  ['2027-11-10', '2027-11-01', 9],
])('getDaysLeft(%s, %s) is %i, also across a DST change', (expiry, today, expectedDays) => {
  expect(getDaysLeft(expiry, today)).toBe(expectedDays);
});

test('addCalendarDays counts calendar days across a DST change', () => {
  expect(addCalendarDays('2027-04-01', -30)).toBe('2027-03-02');
});

test('addCalendarMonths maps 29 February + 12 months to 28 February', () => {
  expect(addCalendarMonths('2028-02-29', 12)).toBe('2029-02-28');
});
