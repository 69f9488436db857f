import { useMutation, useQuery } from '@tanstack/react-query';

import { getErrorMessage, queryClient } from '@/api';
import type { NotificationPreferences } from '@/api/generated';
import {
  getNotificationPreferencesOptions,
  updateNotificationPreferencesMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/components/overlay';

/** `pendingPreferences` is the change being saved, which the screen shows until the server answers. */
export function useNotificationPreferences() {
  const queryOptions = getNotificationPreferencesOptions();
  const query = useQuery(queryOptions);
  const { mutate, isPending, variables } = useMutation({
    ...updateNotificationPreferencesMutation(),
    // A scope sends the changes one at a time, in the order in which they were made.
    scope: { id: 'notificationPreferences' },
    onSuccess: (_response, { body }) => queryClient.setQueryData(queryOptions.queryKey, body),
    onError: (error) => showToast(`That change wasn’t saved. ${getErrorMessage(error)}`, 'error'),
  });

  return {
    query,
    pendingPreferences: isPending ? variables.body : undefined,
    savePreferences: (body: NotificationPreferences) => mutate({ body }),
  };
}
