import { addDays, countNights, getCalendarDate } from './calendar-date';

test('a stay across a daylight saving change has whole nights', () => {
  expect(countNights('2027-03-27', '2027-03-29')).toBe(2);
});

test('adding a day reaches a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test.each([
  ['America/Los_Angeles', '2027-03-09'],
  ['Pacific/Auckland', '2027-03-10'],
])('03:00 UTC on 10 March falls in %s on %s', (timeZone, expected) => {
  expect(getCalendarDate('2027-03-10T03:00:00Z', timeZone)).toBe(expected);
});
