import { findCachedItem, hasErrorCode, usePagedQuery } from '@/api';
import { getPost, listReplies, type Post, type PostDetail, type ReplyPage } from '@/api/generated';
import { getPostQueryKey } from '@/api/generated/@tanstack/react-query.gen';

type DetailPage = ReplyPage & { detail?: Omit<PostDetail, 'replies'> };

/**
 * A post and its replies as one paged query, whose first page is one request. Until that arrives,
 * `post` is the feed's copy.
 */
export function usePostDetail(postId: string) {
  const query = usePagedQuery({
    queryKey: [...getPostQueryKey({ path: { postId } }), 'paged'],
    async queryFn({ pageParam: cursor, signal }): Promise<DetailPage> {
      const request = { path: { postId }, signal };
      if (typeof cursor === 'string') return (await listReplies({ ...request, query: { cursor } })).data;

      const { replies, ...detail } = (await getPost(request)).data;
      return { ...replies, detail };
    },
  });
  const detail = query.data?.pages[0]?.detail;
  const post = hasErrorCode(query.error, 'not_found')
    ? undefined
    : (detail?.post ?? findCachedItem<Post>('listPosts', ({ id }) => id === postId));

  return { query, detail, post };
}
