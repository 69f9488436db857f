import { useIsFocused } from '@react-navigation/native';

import { usePagedQuery } from '@/api';
import { listListingsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListingCard, ListingCardSkeleton } from '@/components/ListingCard';
import { PagedList } from '@/components/PagedList';
import { buildFilterQuery, useExploreFilters } from '@/stores/explore';

import type { FilterName } from './filters/FilterBar';
import { NoListings } from './NoListings';

/** Every mounted card downloads its photo. At this distance the first screenful mounts three. */
const DRAW_DISTANCE = 150;

export function ExploreList({ onOpenFilter }: { onOpenFilter: (name: FilterName) => void }) {
  const filterQuery = buildFilterQuery(useExploreFilters());
  const query = usePagedQuery({
    ...listListingsInfiniteOptions({ query: filterQuery }),
    subscribed: useIsFocused(),
  });

  return (
    <PagedList
      // A new search starts at the top.
      key={JSON.stringify(filterQuery)}
      query={query}
      drawDistance={DRAW_DISTANCE}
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
