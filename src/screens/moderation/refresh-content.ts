import { buildTagFilter, invalidateTags, queryClient } from '@/api';

const CONTENT_TAGS = ['explore', 'member', 'post', 'review', 'travel'];

/** Applies a block, a suspension or a removal to the cache, so that no screen reopens on hidden content. */
export function refreshContent(): Promise<void> {
  queryClient.removeQueries({ ...buildTagFilter(...CONTENT_TAGS), type: 'inactive' });
  return invalidateTags(
    ...CONTENT_TAGS,
    'admission',
    'chat',
    'listing',
    'moderation',
    'notification',
    'stay',
  );
}
