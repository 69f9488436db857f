import type { Place } from '@/api/generated';
import { useStackNavigation } from '@/navigation/stack';
import { setExploreFilters, type StayDates } from '@/stores/explore';

/** Returns a function that opens the Explore tab with a new search. */
export function useSearchStays() {
  const navigation = useStackNavigation();
  return (place: Place, dates: StayDates) => {
    setExploreFilters({ place, dates });
    navigation.popTo('Tabs', { screen: 'Explore' });
  };
}
