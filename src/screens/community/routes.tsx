import type { PostKind } from '@/api/generated';
import { type RoutePaths, Stack } from '@/navigation/stack';

import { PostComposerScreen } from './composer/PostComposerScreen';
import { AttendeesScreen } from './detail/AttendeesScreen';
import { PostDetailScreen } from './detail/PostDetailScreen';
import { ReplyEditorScreen } from './detail/ReplyEditorScreen';

export type CommunityParams = {
  PostDetail: { postId: string };
  PostComposer:
    | { postId?: string; kind?: PostKind; placeId?: number; travelFrom?: string; travelTo?: string }
    | undefined;
  ReplyEditor: { postId: string; replyId: string };
  Attendees: { postId: string };
};

export const communityPaths: RoutePaths<CommunityParams> = {
  PostDetail: 'posts/:postId',
  PostComposer: { path: 'post-composer', parse: { placeId: Number } },
  ReplyEditor: 'posts/:postId/replies/:replyId',
  Attendees: 'posts/:postId/attendees',
};

export const communityScreens = (
  <>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="PostComposer" component={PostComposerScreen} />
    <Stack.Screen name="ReplyEditor" component={ReplyEditorScreen} />
    <Stack.Screen name="Attendees" component={AttendeesScreen} />
  </>
);
