import type { ErrorMessages } from './types';

export const postsMessages = {
  event_cancelled: 'This event was cancelled.',
  event_time_skipped: 'The clocks go forward at that time, so it doesn’t exist. Choose another time.',
  post_ended: 'That date has already passed.',
  post_visibility_locked: 'Someone has replied in private, so this post stays with your connections.',
} satisfies ErrorMessages;
