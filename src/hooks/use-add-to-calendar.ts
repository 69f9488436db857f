import { showToast } from '@/components/overlay';
import { useAdapters } from '@/platform';
import type { CalendarEvent } from '@/platform/calendar';

import { useSettingsPrompt } from './use-settings-prompt';

/** Returns a function that opens the system's event form and tells the member the outcome. */
export function useAddToCalendar() {
  const { calendar } = useAdapters();
  const offerSettings = useSettingsPrompt({
    title: 'Calendar access is off',
    message: 'Allow it in Settings to add this to your calendar.',
  });

  return async function addToCalendar(event: CalendarEvent) {
    try {
      const result = await calendar.addEvent(event);
      if (result === 'saved') showToast('Added to your calendar.');
      if (result === 'denied') await offerSettings();
    } catch {
      // Not reported as a crash: the native error may quote the event's address.
      showToast('We couldn’t open a calendar on this phone.', 'error');
    }
  };
}
