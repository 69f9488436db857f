import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/platform';

/** The permission is read again when the app returns to the foreground, as after a visit to Settings. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: [{ _id: 'notificationPermission' }],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  });

  async function requestPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
