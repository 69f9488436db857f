import { EmptyState } from '@/components/EmptyState';
import { formatCount } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';
import { setExploreFilters, useExploreFilters } from '@/stores/explore';

import type { FilterName } from './filters/FilterBar';

type NoListingsProps = { nearbyMemberCount?: number; onOpenFilter: (name: FilterName) => void };

export function NoListings({ nearbyMemberCount, onOpenFilter }: NoListingsProps) {
  const navigation = useStackNavigation();
  const { place, dates, guests } = useExploreFilters();
  const criteria = [
    guests > 1 && `for ${guests} guests`,
    place && `in ${place.city}`,
    dates && 'on those dates',
  ].filter(Boolean);

  if (criteria.length === 0) {
    return (
      <EmptyState
        icon="home-outline"
        title="No homes yet"
        message="Be the first to leave the light on. A spare room or a sofa is all it takes."
        action={{ label: 'List your home', onPress: () => navigation.navigate('ListingEditor') }}
      />
    );
  }

  function shareTravelPlan() {
    navigation.navigate('PostComposer', {
      kind: 'travel',
      placeId: place?.id,
      travelFrom: dates?.checkIn,
      travelTo: dates?.checkOut,
    });
  }

  return (
    <EmptyState
      icon="bed-outline"
      title={`No stays ${criteria.join(' ')}`}
      message={
        nearbyMemberCount
          ? `${formatCount(nearbyMemberCount, 'fellow lives', 'fellows live')} there. Share your travel plan and they can offer to host you.`
          : 'Share your travel plan, and fellows can offer to host you.'
      }
      action={{ label: 'Share a travel plan', onPress: shareTravelPlan }}
      secondaryAction={
        dates
          ? { label: 'Try other dates', onPress: () => onOpenFilter('dates') }
          : { label: 'Clear filters', onPress: () => setExploreFilters({}) }
      }
    />
  );
}
