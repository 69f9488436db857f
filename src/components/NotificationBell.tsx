import { useBadgeCounts } from '@/hooks/use-badge-counts';
import { useStackNavigation } from '@/navigation/stack';

import { IconButton } from './IconButton';

export function NotificationBell() {
  const { navigate } = useStackNavigation();
  const { unreadNotifications } = useBadgeCounts();

  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={unreadNotifications}
      onPress={() => navigate('Notifications')}
    />
  );
}
