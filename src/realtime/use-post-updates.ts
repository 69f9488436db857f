import { useEffect } from 'react';

import { invalidateTags } from '@/api';

import { subscribeToFrame } from './frame-events';

function refreshPosts(): Promise<void> {
  return invalidateTags('post', 'travel');
}

/** Shows the reply or offer that a notification announces. Posts have no frame of their own. */
export function usePostUpdates(): void {
  useEffect(() => subscribeToFrame('ready', refreshPosts), []);
  useEffect(() => subscribeToFrame('badges:changed', refreshPosts), []);
}
