import { getCalendars, getLocales } from 'expo-localization';

import {
  formatDate,
  formatDateRange,
  formatDaySeparator,
  formatShortAge,
  formatTime,
  formatTimeAgo,
  formatTimeOfDay,
  getFirstWeekday,
  resetLocaleCache,
} from '.';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceLocale(languageTag: string, calendar = {}) {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock: true, firstWeekday: 2, ...calendar }]);
  resetLocaleCache();
}

/** Jest cannot change the process's time zone, so this changes the default of every formatter. */
function setDeviceTimeZone(timeZone: string) {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, timeZone: options?.timeZone ?? timeZone }),
    );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00') });
  setDeviceLocale('en-GB');
});

afterEach(() => {
  jest.mocked(Intl.DateTimeFormat).mockRestore?.();
  jest.useRealTimers();
});

test.each([
  ['en-GB', '2027-03-12', '2027-03-15', '12–15 Mar'],
  ['en-US', '2027-03-12', '2027-03-15', 'Mar 12–15'],
  ['de-DE', '2027-03-12', '2027-03-15', '12.–15. März'],
  ['ja-JP', '2027-03-12', '2027-03-15', '3月12日 – 3月15日'],
  ['en-GB', '2027-03-12', '2027-03-12', '12 Mar'],
  ['en-GB', '2027-03-28', '2027-04-02', '28 Mar – 2 Apr'],
  ['en-GB', '2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
  ['en-US', '2028-03-02', '2028-03-20', 'Mar 2–20, 2028'],
])('in %s, %s to %s reads "%s"', (languageTag, start, end, expected) => {
  setDeviceLocale(languageTag);
  expect(formatDateRange(start, end)).toBe(expected);
});

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'calendar dates do not shift on a device in %s',
  (timeZone) => {
    setDeviceTimeZone(timeZone);
    expect(formatDateRange('2027-04-15', '2027-04-17')).toBe('15–17 Apr');
  },
);

test('a date in another year includes the year', () => {
  expect(formatDate('2026-03-12', 'long')).toBe('12 March 2026');
});

test('an event shows its own time zone on a device elsewhere', () => {
  setDeviceTimeZone('America/New_York');
  expect(formatTime('2027-07-10T17:00:00Z', 'Europe/Berlin')).toBe('19:00');
});

test.each([
  [true, /^00:05$/],
  [false, /^12:05\sAM$/],
])('a time follows the 24-hour setting %s', (uses24hourClock, expected) => {
  setDeviceLocale('en-US', { uses24hourClock });
  expect(formatTimeOfDay('00:05')).toMatch(expected);
});

test('the week starts on the day that the device names', () => {
  setDeviceLocale('en-US', { firstWeekday: 1 });
  expect(getFirstWeekday()).toBe(0);
});

describe.each([
  ['2027-03-10T12:02:00', 'Now', 'just now', 'Today'],
  ['2027-03-10T11:50:00', '10 min', '10 min ago', 'Today'],
  ['2027-03-09T23:00:00', '13 h', '13 h ago', 'Yesterday'],
  ['2027-03-09T08:00:00', 'Yesterday', 'yesterday', 'Yesterday'],
  ['2027-03-08T23:00:00', 'Mon', '2 days ago', 'Monday'],
  ['2027-02-18T12:00:00', '18 Feb', '18 Feb', 'Thu 18 Feb'],
])('%s, seen at noon on 10 March', (instant, shortAge, timeAgo, separator) => {
  test(`has the short age "${shortAge}"`, () => expect(formatShortAge(instant)).toBe(shortAge));
  test(`was "${timeAgo}"`, () => expect(formatTimeAgo(instant)).toBe(timeAgo));
  test(`is under the separator "${separator}"`, () => expect(formatDaySeparator(instant)).toBe(separator));
});
