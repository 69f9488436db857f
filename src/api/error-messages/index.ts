import { type ApiErrorCode, toApiError } from '../api-error';
import { accountMessages } from './account';
import { admissionMessages } from './admission';
import { authMessages } from './auth';
import { chatMessages } from './chat';
import { commonMessages } from './common';
import { exploreMessages } from './explore';
import { listingsMessages } from './listings';
import { membersMessages } from './members';
import { moderationMessages } from './moderation';
import { notificationsMessages } from './notifications';
import { postsMessages } from './posts';
import { staysMessages } from './stays';
import { travelMessages } from './travel';
import type { ErrorMessage } from './types';

/** A code that openapi.yaml declares and no feature maps fails the type check here. */
const errorMessages = {
  ...accountMessages,
  ...admissionMessages,
  ...authMessages,
  ...chatMessages,
  ...commonMessages,
  ...exploreMessages,
  ...listingsMessages,
  ...membersMessages,
  ...moderationMessages,
  ...notificationsMessages,
  ...postsMessages,
  ...staysMessages,
  ...travelMessages,
} satisfies Record<ApiErrorCode, ErrorMessage>;

export function getErrorMessage(error: unknown): string {
  const apiError = toApiError(error);
  const message: ErrorMessage = errorMessages[apiError.code];
  return typeof message === 'string' ? message : message(apiError);
}
