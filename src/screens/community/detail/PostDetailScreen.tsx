import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { invalidateTags } from '@/api';
import type { Reply } from '@/api/generated';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/Skeleton';
import { formatCount } from '@/lib/format';
import type { ScreenProps } from '@/navigation/stack';
import { isTravelPlan } from '@/screens/travel/travel-plan';
import { TravelSection } from '@/screens/travel/TravelSection';

import { isEvent } from '../event-time';
import { postKinds } from '../post-kinds';
import { PostSkeleton } from '../PostSkeleton';
import { usePostDetail } from '../use-post-detail';
import { AttendanceRow } from './AttendanceRow';
import { CancelledEvent } from './CancelledEvent';
import { ContactAuthorButton } from './ContactAuthorButton';
import { EventActions } from './EventActions';
import { PostArticle } from './PostArticle';
import { PostMenuButton } from './PostMenuButton';
import { ReplyComposer } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const { query, detail, post: loadedPost } = usePostDetail(postId);
  const listRef = useRef<FlashListRef<Reply>>(null);
  const openFeed = () => navigation.popTo('Tabs', { screen: 'Community' });

  return (
    <QueryScreen
      query={{ ...query, data: loadedPost }}
      header={<Header back title="Post" />}
      skeleton={<PostSkeleton hasPhotos />}
      unavailable={{ action: { label: 'Go to Community', onPress: openFeed } }}
    >
      {(post) =>
        post.cancelled ? (
          <CancelledEvent event={post} />
        ) : (
          <Screen
            avoidKeyboard
            header={
              <Header back title={postKinds[post.kind].label} trailing={<PostMenuButton post={post} />} />
            }
            footer={
              <ReplyComposer
                postId={postId}
                onSent={() => listRef.current?.scrollToEnd({ animated: true })}
              />
            }
          >
            <PagedList
              ref={listRef}
              query={{ ...query, refetch: () => invalidateTags('post', 'travel') }}
              renderItem={({ item }) => <ReplyRow postId={postId} reply={item} />}
              skeleton={<SkeletonRows count={1} />}
              empty={
                <MenuGroup>
                  <MenuRow
                    icon="chatbubble-outline"
                    label="No replies yet"
                    description="Yours can be the first."
                  />
                </MenuGroup>
              }
              header={
                <Column gap="md">
                  <PostArticle post={post}>
                    {isEvent(post) && <AttendanceRow event={post} attendees={detail?.attendees} />}
                    {post.kind === 'opportunity' && <ContactAuthorButton author={post.author} />}
                  </PostArticle>
                  {isEvent(post) && !post.ended && <EventActions event={post} />}
                  {isTravelPlan(post) && !post.ended && <TravelSection plan={post} />}
                  <SectionTitle
                    title={post.replyCount > 0 ? formatCount(post.replyCount, 'reply', 'replies') : 'Replies'}
                  />
                </Column>
              }
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
