import { getCalendars, getLocales } from 'expo-localization';

type DeviceLocale = { languageTag: string; uses24HourClock: boolean | undefined; firstWeekday: number };

let deviceLocale: DeviceLocale | undefined;
// Constructing a formatter costs about a millisecond on Hermes, and lists format a date per row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getDeviceLocale() {
  if (!deviceLocale) {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    deviceLocale = {
      languageTag: getLocales()[0].languageTag,
      uses24HourClock: uses24hourClock ?? undefined,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
    };
  }
  return deviceLocale;
}

/** Makes the next call read the device's locale, clock format and time zone again. */
export function resetLocaleCache() {
  deviceLocale = undefined;
  formatters.clear();
}

export function getLanguageTag() {
  return getDeviceLocale().languageTag;
}

/** 0 is Sunday and 1 is Monday. */
export function getFirstWeekday() {
  return getDeviceLocale().firstWeekday;
}

export function getClockOptions(): Intl.DateTimeFormatOptions {
  const { uses24HourClock } = getDeviceLocale();
  if (uses24HourClock) return { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  return { hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock === false ? 'h12' : undefined };
}

export function formatWithOptions(
  date: Date,
  options: Intl.DateTimeFormatOptions,
  languageTag = getLanguageTag(),
) {
  const cacheKey = languageTag + JSON.stringify(options);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(date);
}
