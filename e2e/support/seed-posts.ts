import { listPosts } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { type PostKey, seedPosts } from '../../dev/seed/data/posts';

/** Returns a screen's `path` function, which puts the ID of a seeded post into `pathTemplate`. */
export function buildPostPath(key: PostKey, pathTemplate = '/posts/:postId') {
  return async ({ client }: MemberSession) => {
    const { data } = await listPosts({ client, query: { limit: 50 } });
    const post = data.items.find(({ title }) => title === seedPosts[key].content.title);
    if (!post) throw new Error(`seeded post ${key} is not in the member's feed`);
    return pathTemplate.replace(':postId', post.id);
  };
}
