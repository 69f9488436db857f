import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import type { Bounds, MapMarker } from '@/api/generated';
import { listMapMarkersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListingRow } from '@/components/ListingRow';
import { AppMap } from '@/components/map/AppMap';
import { APPROXIMATE_RADIUS_KM } from '@/components/map/AreaMap';
import { normalizeBounds, padBounds, type Point } from '@/lib/geo';
import { playSelectionHaptic } from '@/lib/haptics';
import { buildFilterQuery, useExploreFilters } from '@/stores/explore';
import { createStyles } from '@/theme';

import { LocateButton } from './LocateButton';
import { MapNotice } from './MapNotice';
import { buildMapViewMarker } from './markers';
import { StackedListingsSheet } from './StackedListingsSheet';
import { getCityBounds } from './use-map-camera';

/** Every movement of the map is a new query, so unused results are released quickly. */
const MARKER_CACHE_TIME_MS = 30_000;

type ListingMapProps = { camera: Bounds; onCameraChange: (camera: Bounds) => void; onShowAll: () => void };

export function ListingMap({ camera, onCameraChange, onShowAll }: ListingMapProps) {
  const styles = useStyles();
  const filterQuery = buildFilterQuery(useExploreFilters());
  const [visibleBounds, setVisibleBounds] = useState<Bounds>();
  const [pressedMarker, setPressedMarker] = useState<MapMarker>();
  const [stackedPoint, setStackedPoint] = useState<Point>();

  const query = useQuery({
    ...listMapMarkersOptions({ query: { ...(visibleBounds ?? camera), ...filterQuery } }),
    enabled: visibleBounds !== undefined,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: MARKER_CACHE_TIME_MS,
    meta: { persist: false },
  });
  const markers = query.data ?? [];
  const selectedMarker = markers.find(({ listing }) => listing && listing.id === pressedMarker?.listing?.id);

  function selectMarker(marker: MapMarker) {
    playSelectionHaptic();
    setPressedMarker(marker);
    if (marker.bounds) onCameraChange(padBounds(marker.bounds));
    else if (marker.count > 1) setStackedPoint(marker);
  }

  return (
    <>
      <AppMap
        label="Map of stays"
        camera={camera}
        // The centre is clear of the listing's card.
        focusPoint={pressedMarker?.listing ? pressedMarker : undefined}
        markers={markers.map((marker) =>
          buildMapViewMarker(marker, marker === selectedMarker, () => selectMarker(marker)),
        )}
        circle={selectedMarker && { center: selectedMarker, radiusKm: APPROXIMATE_RADIUS_KM }}
        onPress={() => setPressedMarker(undefined)}
        onBoundsChange={(bounds) => setVisibleBounds(normalizeBounds(bounds))}
        style={styles.map}
      />
      <View style={styles.overlay}>
        <LocateButton onLocate={(position) => onCameraChange(getCityBounds(position))} />
        {selectedMarker?.listing && <ListingRow floating listing={selectedMarker.listing} />}
        {query.isError && (
          <MapNotice
            message="We couldn’t load stays here"
            action={{ label: 'Retry', busy: query.isFetching, onPress: () => void query.refetch() }}
          />
        )}
        {query.isSuccess && !query.isPlaceholderData && markers.length === 0 && (
          <MapNotice message="No stays in this area" action={{ label: 'Show all', onPress: onShowAll }} />
        )}
      </View>
      {stackedPoint && (
        <StackedListingsSheet point={stackedPoint} onClose={() => setStackedPoint(undefined)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: { flex: 1, marginTop: spacing.xs },
  overlay: {
    position: 'absolute',
    right: spacing.md,
    // Google's terms require its logo, in the bottom corner, to stay visible.
    bottom: spacing.xxl,
    left: spacing.md,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
}));
