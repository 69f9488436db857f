import { addDays, countNights, getMonthWeeks, getToday } from './calendar-date';

test('a stay across a daylight saving change has whole nights', () => {
  expect(countNights('2027-03-27', '2027-03-29')).toBe(2);
});

test('adding a day reaches a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

describe('getToday', () => {
  beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-03-10T03:00:00Z') }));
  afterEach(() => void jest.useRealTimers());

  test.each([
    ['America/Los_Angeles', '2027-03-09'],
    ['Pacific/Auckland', '2027-03-10'],
  ])('03:00 UTC on 10 March falls in %s on %s', (timeZone, expected) => {
    expect(getToday(timeZone)).toBe(expected);
  });

  test('a time zone that the system lacks gives the date of the device', () => {
    expect(getToday('Europe/Unknown')).toBe(getToday());
  });
});

describe('getMonthWeeks', () => {
  test.each([
    [0, 6],
    [1, 5],
    [6, 0],
  ])(
    'with first weekday %i, a month that starts on a Saturday starts at index %i',
    (firstWeekday, expected) => {
      expect(getMonthWeeks('2027-05-01', firstWeekday)[0]?.indexOf('2027-05-01')).toBe(expected);
    },
  );

  test('the last week is padded to seven days', () => {
    expect(getMonthWeeks('2027-05-01', 1).at(-1)).toEqual(['2027-05-31', ...Array(6).fill(undefined)]);
  });

  test('a February that fills four weeks has no fifth', () => {
    expect(getMonthWeeks('2027-02-01', 1)).toHaveLength(4);
  });

  test('a leap February has 29 days', () => {
    expect(getMonthWeeks('2028-02-01', 1).flat().filter(Boolean)).toHaveLength(29);
  });
});
