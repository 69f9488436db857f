import type { ApiError, ApiErrorCode } from '../api-error';

/** Says what failed and what to do next, in the member's words. */
export type ErrorMessage = string | ((error: ApiError) => string);

export type ErrorMessages = Partial<Record<ApiErrorCode, ErrorMessage>>;
