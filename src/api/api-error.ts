import { isAxiosError } from 'axios';

import type { ErrorCode } from './generated';
import { zErrorBody } from './generated/zod.gen';

/** The server's codes, and two for failures that carry no error body. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'unexpected_error';

export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP status. Absent when no response arrived. */
  status?: number;
  /** The server's technical reason for each invalid field, by its dotted path. */
  fields: Record<string, string>;
  /** The `Retry-After` header, in seconds. */
  retryAfter?: number;
}

/** Describes any value that a query, a mutation or an SDK call rejects with. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return { code: 'unexpected_error', fields: {} };
  if (!error.response) return { code: 'network_error', fields: {} };

  const { status, data, headers } = error.response;
  const body = zErrorBody.safeParse(data).data;
  return {
    code: body?.code ?? (status >= 500 ? 'service_unavailable' : 'unexpected_error'),
    status,
    fields: body?.fields ?? {},
    retryAfter: Number(headers['retry-after']) || undefined,
  };
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error != null && codes.includes(toApiError(error).code);
}
