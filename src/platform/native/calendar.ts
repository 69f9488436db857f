import dayjs from 'dayjs';
// Only this entry point opens the event form without access to the member's calendars.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter, CalendarEvent } from '../calendar';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function requiresPermission() {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
}

/** Calendar apps disagree on whether an all-day event includes a day that it ends on at midnight. */
function getLocalNoon(date: string) {
  return dayjs(date).hour(12).toDate();
}

function buildPeriod(event: CalendarEvent) {
  return 'firstDate' in event
    ? { allDay: true, startDate: getLocalNoon(event.firstDate), endDate: getLocalNoon(event.lastDate) }
    : { startDate: new Date(event.start), endDate: new Date(event.end), timeZone: event.timeZone };
}

export const calendar: CalendarAdapter = {
  async addEvent(event) {
    if (requiresPermission() && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    const { title, location, notes } = event;
    const { action } = await createEventInCalendarAsync({ title, location, notes, ...buildPeriod(event) });
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
