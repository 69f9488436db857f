import { memo } from 'react';

import type { DirectoryEntry } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useStackNavigation } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

import { DirectoryCard } from './DirectoryCard';

/** Memoized, so that typing in the search field renders no row. */
export const DirectoryRow = memo(function DirectoryRow({ entry }: { entry: DirectoryEntry }) {
  const { navigate } = useStackNavigation();
  const openProfile = useOpenProfile();
  const { id: memberId, member, hosting } = entry;
  const isViewer = useViewer().id === memberId;

  return (
    <DirectoryCard
      member={member}
      hosting={hosting}
      onPress={() => openProfile(member)}
      trailing={
        isViewer ? (
          <Tag label="You" />
        ) : (
          <IconButton
            icon="chatbubble-outline"
            label={`Message ${member.name}`}
            onPress={() => navigate('Chat', { memberId })}
          />
        )
      }
    />
  );
});
