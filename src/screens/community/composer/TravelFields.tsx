import { RangeCalendar } from '@/components/calendar/RangeCalendar';
import { Field, useFormField } from '@/components/form';
import { formatTripDates } from '@/screens/travel/travel-plan';

import { PlaceField } from './PlaceField';
import type { PostForm } from './post-form';

export function TravelFields({ form }: { form: PostForm }) {
  const dates = useFormField(form, 'travelDates');
  const { start: travelFrom, end: travelTo } = dates.value;
  return (
    <>
      <PlaceField form={form} label="Destination" />
      <Field
        label="Dates"
        hint={
          travelFrom && travelTo
            ? formatTripDates({ travelFrom, travelTo })
            : 'Tap the day you arrive, then the day you leave.'
        }
      >
        <RangeCalendar {...dates} />
      </Field>
    </>
  );
}
