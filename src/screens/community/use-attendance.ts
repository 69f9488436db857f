import { useMutation } from '@tanstack/react-query';

import { invalidateTags } from '@/api';
import type { Post } from '@/api/generated';
import { setAttendanceMutation } from '@/api/generated/@tanstack/react-query.gen';
import { showErrorToast } from '@/components/overlay';

/** The viewer's attendance and the event's count, which change at once and revert if saving fails. */
export function useAttendance(event: Post) {
  const { mutate, isPending, variables } = useMutation({
    ...setAttendanceMutation(),
    // Runs quick repeated taps in order.
    scope: { id: `attendance:${event.id}` },
    onSuccess: () => invalidateTags('post'),
    onError: showErrorToast,
  });
  // A list may have recycled this row for another event since the tap.
  const isSaving = isPending && variables.path.postId === event.id;
  const isAttending = isSaving ? variables.body.attending : event.attending;

  return {
    isAttending,
    attendeeCount: event.attendeeCount + Number(isAttending) - Number(event.attending),
    toggleAttendance: () => mutate({ path: { postId: event.id }, body: { attending: !isAttending } }),
  };
}
