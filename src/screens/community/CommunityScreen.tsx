import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { usePagedQuery } from '@/api';
import type { PostKind } from '@/api/generated';
import { listPostsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zPostKind } from '@/api/generated/zod.gen';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useStackNavigation } from '@/navigation/stack';

import { PostCard } from './feed/PostCard';
import { postKinds } from './post-kinds';
import { PostSkeleton } from './PostSkeleton';

export function CommunityScreen() {
  const navigation = useStackNavigation();
  const [kind, setKind] = useState<PostKind>();
  // The tab stays mounted, so a stale feed refetches when it regains focus and not behind other screens.
  const feed = usePagedQuery({
    ...listPostsInfiniteOptions({ query: { kind } }),
    subscribed: useIsFocused(),
  });

  const { icon, tone, pluralLabel, purpose, createLabel } = postKinds[kind ?? 'post'];
  const openComposer = () => navigation.navigate('PostComposer', { kind });

  return (
    <Screen
      header={
        <Header
          title="Community"
          subtitle="News, questions and plans"
          trailing={<IconButton icon="add" label="New post" variant="primary" onPress={openComposer} />}
        />
      }
    >
      <PagedList
        query={feed}
        getItemType={(post) => post.kind}
        renderItem={({ item }) => <PostCard post={item} />}
        header={
          <ChipRow bleed role="radiogroup" aria-label="Kind of post">
            {[undefined, ...zPostKind.options].map((option) => (
              <Chip
                key={option ?? 'all'}
                role="radio"
                label={option ? postKinds[option].pluralLabel : 'All'}
                selected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </ChipRow>
        }
        skeleton={
          <>
            <PostSkeleton hasPhotos />
            <PostSkeleton />
          </>
        }
        empty={
          <EmptyState
            icon={icon}
            tone={tone}
            title={`No ${pluralLabel.toLowerCase()} yet`}
            message={purpose}
            action={{ label: createLabel, onPress: openComposer }}
          />
        }
      />
    </Screen>
  );
}
