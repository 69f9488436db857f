import { usePagedQuery } from '@/api';
import { listListingsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ListingRow } from '@/components/ListingRow';
import { Sheet } from '@/components/overlay';
import { QueryContent } from '@/components/QueryContent';
import { SkeletonRows } from '@/components/Skeleton';
import type { Point } from '@/lib/geo';
import { buildFilterQuery, useExploreFilters } from '@/stores/explore';

/** Lists the listings that share one approximate point, which no zoom level separates. */
export function StackedListingsSheet({ point, onClose }: { point: Point; onClose: () => void }) {
  const filterQuery = buildFilterQuery(useExploreFilters());
  const query = usePagedQuery(
    listListingsInfiniteOptions({ query: { ...filterQuery, approxLat: point.lat, approxLng: point.lng } }),
  );

  return (
    <Sheet visible title="Stays in this area" onClose={onClose}>
      <QueryContent inline query={query} skeleton={<SkeletonRows count={2} />}>
        {() => query.items.map((listing) => <ListingRow key={listing.id} listing={listing} />)}
      </QueryContent>
      {query.hasNextPage && (
        <Button variant="text" label="Show more" busy={query.isFetchingNextPage} onPress={query.loadMore} />
      )}
    </Sheet>
  );
}
