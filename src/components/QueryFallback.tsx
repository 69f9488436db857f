import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode, useIsOnline } from '@/api';

import type { Action } from './action';
import { EmptyState } from './EmptyState';
import { SkeletonGroup, SkeletonRows } from './Skeleton';
import { UnavailableState } from './UnavailableState';

export type QueryStatus = { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };

export type QueryFallbackOptions = {
  /** Skeleton parts in the shape of the content. Defaults to list rows. */
  skeleton?: ReactNode;
  /** Overrides the wording of the 404 state. */
  unavailable?: { title?: string; message?: string; action?: Action };
};

/** The state of a query that has no data: loading, removed, offline or failed. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
  unavailable,
}: QueryFallbackOptions & { query: QueryStatus }) {
  const isOnline = useIsOnline();
  if (!query.error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;

  if (hasErrorCode(query.error, 'not_found')) return <UnavailableState {...unavailable} />;

  const retryAction: Action = {
    label: 'Retry',
    icon: 'refresh',
    busy: query.isFetching,
    onPress: () => void query.refetch(),
  };
  return isOnline ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="We couldn’t load this"
      message={getErrorMessage(query.error)}
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not saved on this phone yet"
      message="It will load as soon as you’re back online."
      action={retryAction}
    />
  );
}
