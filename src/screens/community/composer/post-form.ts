import { z } from 'zod';

import type { Post, PostInput } from '@/api/generated';
import { zPlace, zPostInput } from '@/api/generated/zod.gen';
import type { ZodForm } from '@/components/form';

import { splitLocalDateTime } from '../event-time';

const optionalText = z.string().optional();

const fieldsSchema = zPostInput.pick({ kind: true, title: true, body: true, visibility: true }).extend({
  place: zPlace.optional(),
  startDate: optionalText,
  startTime: optionalText,
  endDate: optionalText,
  endTime: optionalText,
  travelDates: z.object({ start: optionalText, end: optionalText }),
});

export type PostFormValues = z.infer<typeof fieldsSchema>;
export type PostForm = ZodForm<PostFormValues>;

/** An end time without an end date is on the day of the start. */
function getEventTimes({ startDate, startTime, endDate, endTime }: PostFormValues) {
  return {
    eventStartLocal: `${startDate}T${startTime}`,
    eventEndLocal: endTime ? `${endDate || startDate}T${endTime}` : undefined,
  };
}

function validateSchedule(values: PostFormValues, context: z.RefinementCtx) {
  const addError = (field: keyof PostFormValues, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (values.kind === 'travel') {
    if (!values.place) addError('place', 'Choose where you’re going.');
    if (!values.travelDates.end) addError('travelDates', 'Choose the day you arrive and the day you leave.');
  }
  if (values.kind === 'event') {
    const { eventStartLocal, eventEndLocal } = getEventTimes(values);
    if (!values.place) addError('place', 'Choose where it takes place.');
    if (!values.startDate) addError('startDate', 'Choose a date.');
    if (!values.startTime) addError('startTime', 'Choose a time.');
    if (values.endDate && !values.endTime) addError('endTime', 'Choose a time.');
    if (values.startDate && values.startTime && eventEndLocal && eventEndLocal <= eventStartLocal) {
      addError('endTime', 'It must end after it starts.');
    }
  }
}

// `when` reports these errors together with those of the other fields.
export const postFormSchema = fieldsSchema.superRefine(validateSchedule, { when: () => true });

export function buildFormValues(post: Partial<Post>): PostFormValues {
  const start = splitLocalDateTime(post.eventStartLocal ?? '');
  const end = splitLocalDateTime(post.eventEndLocal ?? '');
  return {
    kind: post.kind ?? 'post',
    title: post.title ?? '',
    body: post.body ?? '',
    visibility: post.visibility ?? 'members',
    place: post.place,
    startDate: start.date,
    startTime: start.time,
    endDate: end.date === start.date ? '' : end.date,
    endTime: end.time,
    travelDates: { start: post.travelFrom, end: post.travelTo },
  };
}

/** Omits whatever was entered for another kind. */
export function buildPostInput(values: PostFormValues, photoKeys: string[]): PostInput {
  const { kind, title, body, visibility, place, travelDates } = values;
  return {
    kind,
    title,
    body,
    visibility,
    photoKeys,
    ...(kind === 'event' && { placeId: place?.id, ...getEventTimes(values) }),
    ...(kind === 'travel' && {
      placeId: place?.id,
      travelFrom: travelDates.start,
      travelTo: travelDates.end,
    }),
  };
}
