import { IconButton } from '@/components/IconButton';
import { showActionSheet, type SheetAction } from '@/components/overlay';
import type { ListingPreview } from '@/hooks/use-open-listing';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

export function ListingMenuButton({ listing }: { listing: ListingPreview }) {
  const navigation = useStackNavigation();
  const openProfile = useOpenProfile();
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
      onPress: () => openProfile(listing.host),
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
