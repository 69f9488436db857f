import type { RoutePaths } from '@/navigation/stack';

export type CommunityParams = {
  PostDetail: { postId: string };
  PostComposer:
    { postId?: string; kind?: string; placeId?: number; travelFrom?: string; travelTo?: string } | undefined;
};

export const communityPaths: RoutePaths<CommunityParams> = {
  PostDetail: 'posts/:postId',
  PostComposer: { path: 'post-composer', parse: { placeId: Number } },
};

export const communityScreens = <></>;
