export { hasErrorCode, toApiError } from './api-error';
export { buildApiUrl, buildAuthHeaders } from './client';
export { useIsInForeground, useIsOnline } from './connectivity';
export { getErrorMessage } from './error-messages';
export { findCachedItem } from './find-cached-item';
export { buildTagFilter, invalidateTags, queryClient, uncachedQueryOptions } from './query-client';
export { type MediaSize, useMediaSource } from './use-media-source';
export { type Page, usePagedQuery } from './use-paged-query';
