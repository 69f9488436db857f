import { StyleSheet } from 'react-native';

import { MapPlaceholder } from '@/components/map/AppMap';
import { QueryContent } from '@/components/QueryContent';
import { SkeletonBlock } from '@/components/Skeleton';
import { useAdapters } from '@/platform';
import { setExploreFilters, useExploreFilters } from '@/stores/explore';

import { ListingMap } from './ListingMap';
import { useMapCamera } from './use-map-camera';

export function ExploreMap() {
  return useAdapters().map.isAvailable ? <CenteredMap /> : <MapPlaceholder style={StyleSheet.absoluteFill} />;
}

function CenteredMap() {
  const searchedPlace = useExploreFilters((filters) => filters.place);
  const { camera, setCamera, showAllListings, allListingsQuery } = useMapCamera(searchedPlace);

  function clearSearch() {
    setExploreFilters({});
    void showAllListings();
  }

  return (
    <QueryContent
      query={{ ...allListingsQuery, data: camera }}
      skeleton={<SkeletonBlock aspectRatio={2 / 3} radius="card" />}
    >
      {(bounds) => <ListingMap camera={bounds} onCameraChange={setCamera} onShowAll={clearSearch} />}
    </QueryContent>
  );
}
