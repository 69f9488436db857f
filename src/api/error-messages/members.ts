import type { ErrorMessages } from './types';

export const membersMessages = {
  already_reviewed: 'You have already reviewed this stay.',
  review_window_closed: 'Reviews close 30 days after a stay, and that time has passed.',
  stay_not_completed: 'You can leave a review from the day after check-out.',
} satisfies ErrorMessages;
