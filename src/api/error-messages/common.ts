import type { ErrorMessages } from './types';

export function formatRetryDelay(seconds = 0): string {
  if (seconds <= 60) return 'in a minute';
  if (seconds <= 90 * 60) return `in ${Math.ceil(seconds / 60)} minutes`;
  return `in ${Math.ceil(seconds / 3600)} hours`;
}

export const commonMessages = {
  network_error: 'We can’t reach Porchlight. Check your connection and try again.',
  unexpected_error: 'Something went wrong. Please try again.',
  invalid_input: 'Something you entered doesn’t look right. Check it and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  access_not_granted: 'This is only open to approved members.',
  admin_required: 'Only an admin can do this.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too large to send. Try something smaller.',
  rate_limited: ({ retryAfter }) => `That’s a lot at once. Try again ${formatRetryDelay(retryAfter)}.`,
  service_unavailable: 'Porchlight isn’t available right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Please try again.',
} satisfies ErrorMessages;
