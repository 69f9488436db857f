import type { ListingSummary } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { showActionSheet, type SheetAction } from '@/components/overlay';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

export function ListingMenuButton({ listing }: { listing: ListingSummary }) {
  const navigation = useStackNavigation();
  const isHost = useViewer().id === listing.host.id;

  const hostActions: SheetAction[] = [
    { label: 'My listings', icon: 'home-outline', onPress: () => navigation.navigate('MyListings') },
    {
      label: 'Hosting preferences',
      icon: 'options-outline',
      onPress: () => navigation.navigate('HostingPreferences'),
    },
  ];
  const guestActions: SheetAction[] = [
    {
      label: 'View host’s profile',
      icon: 'person-outline',
      onPress: () => navigation.navigate('MemberProfile', { memberId: listing.host.id }),
    },
    {
      label: 'Report listing',
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'listing', targetId: listing.id }),
    },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Listing options"
      onPress={() => showActionSheet(isHost ? hostActions : guestActions)}
    />
  );
}
