import { formatRetryDelay } from './common';
import type { ErrorMessages } from './types';

export const authMessages = {
  wrong_code: 'That code is wrong or has expired. Check it, or send a new one.',
  resend_too_soon: ({ retryAfter }) =>
    `We’ve already sent you a code. You can ask for another ${formatRetryDelay(retryAfter)}.`,
  email_sign_in_locked: ({ retryAfter }) =>
    `Too many wrong codes were entered for this address. Try again ${formatRetryDelay(retryAfter)}.`,
  email_not_sent: 'We couldn’t send the email. Check the address and try again.',
  email_in_use: 'Another Porchlight account already uses that address. Choose a different one.',
  email_unchanged: 'That’s already your address. Enter the new one.',
  passkey_rejected: 'We couldn’t check that passkey. Please try again.',
  unknown_passkey: 'That passkey is no longer linked to an account. Continue with email instead.',
  too_many_passkeys: 'You have as many passkeys as an account can hold. Remove one first.',
  passkeys_unavailable: 'Your community hasn’t set up passkeys. You can always sign in by email.',
} satisfies ErrorMessages;
