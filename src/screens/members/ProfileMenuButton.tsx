import { IconButton } from '@/components/IconButton';
import { showActionSheet } from '@/components/overlay';
import { useStackNavigation } from '@/navigation/stack';

/** Stays available on a hidden profile, because a block never prevents a report. */
export function ProfileMenuButton({ memberId, name }: { memberId: string; name?: string }) {
  const { navigate } = useStackNavigation();

  function showMenu() {
    showActionSheet(
      [
        {
          label: 'Report member',
          icon: 'flag-outline',
          onPress: () => navigate('Report', { targetType: 'member', targetId: memberId }),
        },
        {
          label: 'Block member',
          icon: 'ban-outline',
          destructive: true,
          onPress: () => navigate('BlockMember', { memberId }),
        },
      ],
      name,
    );
  }

  return <IconButton icon="ellipsis-horizontal" label="Profile options" onPress={showMenu} />;
}
