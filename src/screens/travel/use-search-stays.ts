import type { Place, StayDates } from '@/api/generated';
import { useStackNavigation } from '@/navigation/stack';
import { setExploreFilters } from '@/stores/explore';

/** Returns a function that opens the Explore tab with a new search. */
export function useSearchStays() {
  const navigation = useStackNavigation();
  return (place: Place, dates: StayDates) => {
    setExploreFilters({ place, dates });
    navigation.popTo('Tabs', { screen: 'Explore' });
  };
}
