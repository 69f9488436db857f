import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { usePagedQuery } from '@/api';
import type { ListingSummary } from '@/api/generated';
import { listListingsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListingCard, ListingCardSkeleton } from '@/components/ListingCard';
import { PagedList } from '@/components/PagedList';
import { buildFilterQuery, useExploreFilters } from '@/stores/explore';

import type { FilterName } from './filters/FilterBar';
import { NoListings } from './NoListings';

export function ExploreList({ onOpenFilter }: { onOpenFilter: (name: FilterName) => void }) {
  const filterQuery = buildFilterQuery(useExploreFilters());
  const query = usePagedQuery(listListingsInfiniteOptions({ query: filterQuery }));
  const listRef = useRef<FlashListRef<ListingSummary>>(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      // A new search starts at the top.
      key={JSON.stringify(filterQuery)}
      ref={listRef}
      query={query}
      renderItem={({ item }) => <ListingCard listing={item} />}
      skeleton={
        <>
          <ListingCardSkeleton />
          <ListingCardSkeleton />
        </>
      }
      empty={
        <NoListings nearbyMemberCount={query.data?.pages[0]?.nearbyMemberCount} onOpenFilter={onOpenFilter} />
      }
    />
  );
}
