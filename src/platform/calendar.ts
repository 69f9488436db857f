/** ISO timestamps, and the IANA time zone in which the event takes place. */
type TimedPeriod = { start: string; end: string; timeZone: string };
/** `YYYY-MM-DD` dates, both included. */
type AllDayPeriod = { firstDate: string; lastDate: string };

export type CalendarEvent = { title: string; location?: string; notes?: string } & (
  TimedPeriod | AllDayPeriod
);

/** Android does not report whether the event was saved, so its result is always `closed`. */
type CalendarResult = 'saved' | 'closed' | 'denied';

export interface CalendarAdapter {
  /** Opens the system's event form with these values. The app never reads the calendar. */
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}
