import { useQuery } from '@tanstack/react-query';

import type { Post } from '@/api/generated';
import { getPlaceOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zPostInput } from '@/api/generated/zod.gen';
import { Header } from '@/components/Header';
import { QueryScreen } from '@/components/QueryScreen';
import { SkeletonBlock, SkeletonLine } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/stack';

import { usePostDetail } from '../use-post-detail';
import { PostEditor } from './PostEditor';

const prefillSchema = zPostInput
  .pick({ kind: true, placeId: true, travelFrom: true, travelTo: true })
  .partial();

const skeleton = (
  <>
    <SkeletonLine width="25%" />
    <SkeletonBlock height={52} radius="input" />
    <SkeletonLine width="25%" />
    <SkeletonBlock height={140} radius="input" />
  </>
);

export function PostComposerScreen({ route: { params } }: ScreenProps<'PostComposer'>) {
  if (params?.postId) return <ExistingPostEditor postId={params.postId} />;

  // The parameters may come from a link, so invalid ones give an empty form.
  const { placeId, ...prefill } = prefillSchema.safeParse(params).data ?? {};
  return placeId ? <PlacePostEditor placeId={placeId} prefill={prefill} /> : <PostEditor post={prefill} />;
}

function ExistingPostEditor({ postId }: { postId: string }) {
  const { query, detail } = usePostDetail(postId);
  return (
    <QueryScreen
      query={{ ...query, data: detail }}
      header={<Header back="close" title="Edit post" />}
      skeleton={skeleton}
    >
      {({ post, visibilityLocked }) => <PostEditor post={post} isVisibilityLocked={visibilityLocked} />}
    </QueryScreen>
  );
}

function PlacePostEditor({ placeId, prefill }: { placeId: number; prefill: Partial<Post> }) {
  const query = useQuery(getPlaceOptions({ path: { placeId } }));
  return (
    <QueryScreen query={query} header={<Header back="close" title="New post" />} skeleton={skeleton}>
      {(place) => (
        <PostEditor
          post={{ ...prefill, place, title: prefill.kind === 'travel' ? `Visiting ${place.city}` : '' }}
        />
      )}
    </QueryScreen>
  );
}
