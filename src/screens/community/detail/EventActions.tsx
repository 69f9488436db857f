import dayjs from 'dayjs';

import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { useAddToCalendar } from '@/hooks/use-add-to-calendar';
import { getToday } from '@/lib/calendar-date';
import { useSearchStays } from '@/screens/travel/use-search-stays';

import { type EventPost, getEventStayDates } from '../event-time';

/** A calendar entry needs an end, and an event may have none. */
const DEFAULT_DURATION_HOURS = 2;

export function EventActions({ event }: { event: EventPost }) {
  const addToCalendar = useAddToCalendar();
  const searchStays = useSearchStays();

  function addEventToCalendar() {
    void addToCalendar({
      title: event.title,
      location: event.place.label,
      notes: event.body,
      start: event.eventStart,
      end: event.eventEnd ?? dayjs(event.eventStart).add(DEFAULT_DURATION_HOURS, 'hour').toISOString(),
      timeZone: event.place.timeZone,
    });
  }

  return (
    <MenuGroup>
      <MenuRow icon="calendar-outline" label="Add to calendar" onPress={addEventToCalendar} />
      <MenuRow
        icon="bed-outline"
        label={`Find a stay in ${event.place.city}`}
        onPress={() => searchStays(event.place, getEventStayDates(event, getToday()))}
      />
    </MenuGroup>
  );
}
