import { formatRetryDelay } from './common';
import type { ErrorMessages } from './types';

export const authMessages = {
  wrong_code: 'That code is wrong or has expired. Check it, or send a new one.',
  resend_too_soon: ({ retryAfter }) =>
    `We’ve already sent you a code. You can ask for another ${formatRetryDelay(retryAfter)}.`,
  email_sign_in_locked: ({ retryAfter }) =>
    `Too many wrong codes were entered for this address. Try again ${formatRetryDelay(retryAfter)}.`,
  email_not_sent: 'We couldn’t send the email. Check the address and try again.',
} satisfies ErrorMessages;
