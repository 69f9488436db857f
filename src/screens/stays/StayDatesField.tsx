import type { StayAvailability } from '@/api/generated';
import { RangeCalendar } from '@/components/calendar/RangeCalendar';
import type { FooterSummary } from '@/components/Footer';
import { countNights } from '@/lib/calendar-date';
import { formatCount, formatDate, formatDateRange, formatNights } from '@/lib/format';
import { canEndRange } from '@/lib/range-selection';

/** A result of `useFormField`. The value is empty until a date is chosen. */
type DateBinding = { value: string; onChange: (date: string) => void; error?: string };

type DateRules = StayAvailability & { minDate: string };

type StayDatesFieldProps = DateRules & { checkIn: DateBinding; checkOut: DateBinding };

export const dateFieldMessages = { checkIn: 'Choose your dates.', checkOut: 'Choose a check-out date.' };

export function buildDatesSummary(checkIn: string, checkOut: string): FooterSummary {
  if (!checkIn) return { title: 'Your dates', subtitle: 'Choose check-in' };
  if (!checkOut) return { title: formatDate(checkIn), subtitle: 'Choose check-out' };
  return { title: formatDateRange(checkIn, checkOut), subtitle: formatNights(checkIn, checkOut) };
}

/** The calendar allows only valid taps, but a link can prefill any dates and the rules can change. */
function describeFailedRule(checkIn: string, checkOut: string, rules: DateRules) {
  if (!checkIn || !checkOut) return undefined;
  if (checkIn < rules.minDate) return `The earliest check-in is ${formatDate(rules.minDate, 'full')}.`;
  if (countNights(checkIn, checkOut) > rules.maxNights) {
    return `The longest stay here is ${formatCount(rules.maxNights, 'night')}.`;
  }
  return canEndRange(checkIn, checkOut, rules) ? undefined : 'Some of these nights aren’t available.';
}

export function StayDatesField({ checkIn, checkOut, ...rules }: StayDatesFieldProps) {
  return (
    <RangeCalendar
      {...rules}
      value={{ start: checkIn.value, end: checkOut.value }}
      error={describeFailedRule(checkIn.value, checkOut.value, rules) ?? checkIn.error ?? checkOut.error}
      onChange={({ start = '', end = '' }) => {
        checkIn.onChange(start);
        checkOut.onChange(end);
      }}
    />
  );
}
