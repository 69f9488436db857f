import { type ApiErrorCode, toApiError } from '../api-error';
import { admissionMessages } from './admission';
import { authMessages } from './auth';
import { chatMessages } from './chat';
import { commonMessages } from './common';
import { listingsMessages } from './listings';
import { membersMessages } from './members';
import { moderationMessages } from './moderation';
import { postsMessages } from './posts';
import { staysMessages } from './stays';
import { travelMessages } from './travel';
import type { ErrorMessage } from './types';

/** A code that openapi.yaml declares and no feature maps fails the type check here. */
const errorMessages = {
  ...admissionMessages,
  ...authMessages,
  ...chatMessages,
  ...commonMessages,
  ...listingsMessages,
  ...membersMessages,
  ...moderationMessages,
  ...postsMessages,
  ...staysMessages,
  ...travelMessages,
} satisfies Record<ApiErrorCode, ErrorMessage>;

export function getErrorMessage(error: unknown): string {
  const apiError = toApiError(error);
  const message: ErrorMessage = errorMessages[apiError.code];
  return typeof message === 'string' ? message : message(apiError);
}
