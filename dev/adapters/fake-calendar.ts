import type { CalendarAdapter } from '@/platform/calendar';

/** Logs the event that a phone shows in its calendar's form. */
export const fakeCalendar: CalendarAdapter = {
  async addEvent(event) {
    console.info(`Calendar event: ${JSON.stringify(event)}`);
    return 'saved';
  },
};
