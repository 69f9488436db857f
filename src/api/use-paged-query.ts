import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

type PagedQueryOptions<Data, Failure, Key extends QueryKey, PageParam> = Omit<
  UseInfiniteQueryOptions<Data, Failure, InfiniteData<Data>, Key, PageParam>,
  'initialPageParam' | 'getNextPageParam' | 'select'
>;

/** Runs generated `…InfiniteOptions` over keyset pages, and adds the flat `items` and `loadMore`. */
export function usePagedQuery<Data extends Page<unknown>, Failure, Key extends QueryKey, PageParam>(
  options: PagedQueryOptions<Data, Failure, Key, PageParam>,
) {
  // A generated page parameter is either a cursor or an object of request overrides.
  const query = useInfiniteQuery({
    ...options,
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam | undefined,
  });
  const items = useMemo(
    (): Data['items'][number][] => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );

  async function loadMore() {
    if (!query.hasNextPage) return;
    // A list reports its end once, so a call during a refetch waits for it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, loadMore };
}
