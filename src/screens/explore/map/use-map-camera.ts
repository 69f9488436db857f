import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryClient } from '@/api';
import type { Bounds, Place } from '@/api/generated';
import { getMapBoundsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { getBoundsAround, padBounds, type Point } from '@/lib/geo';
import { useAdapters } from '@/platform';
import type { LocationAdapter } from '@/platform/location';
import { useViewer } from '@/stores/session';

/** The radius of the server's city filter. */
const CITY_RADIUS_KM = 25;

export function getCityBounds(center: Point) {
  return getBoundsAround(center, CITY_RADIUS_KM);
}

/** Prompts only a member who has not refused before. Any failure leaves the map on its fallback. */
async function findDevicePosition(location: LocationAdapter) {
  try {
    const isAllowed = !(await location.isPermissionDenied()) && (await location.requestPermission());
    return isAllowed ? await location.getPosition() : undefined;
  } catch {
    return undefined;
  }
}

/** Loads the camera of a member without a profile city early, so that the map waits only for its markers. */
export function usePrefetchMapCamera() {
  const hasProfilePlace = useViewer().place !== undefined;
  useEffect(() => {
    if (!hasProfilePlace) void queryClient.prefetchQuery(getMapBoundsOptions());
  }, [hasProfilePlace]);
}

/**
 * The map starts on `searchedPlace`, else the device, else the profile city, else all listings.
 * It shows a fallback while the device's position is pending.
 */
export function useMapCamera(searchedPlace: Place | undefined) {
  const { location } = useAdapters();
  const profilePlace = useViewer().place;
  const [chosenCamera, setCamera] = useState(() => searchedPlace && getCityBounds(searchedPlace));
  const [nearbyCamera, setNearbyCamera] = useState(() => profilePlace && getCityBounds(profilePlace));
  const allListingsQuery = useQuery({
    ...getMapBoundsOptions(),
    enabled: !chosenCamera && !nearbyCamera,
    select: padBounds,
  });

  const [previousPlace, setPreviousPlace] = useState(searchedPlace);
  if (searchedPlace !== previousPlace) {
    setPreviousPlace(searchedPlace);
    if (searchedPlace) setCamera(getCityBounds(searchedPlace));
  }

  const hasChosenCamera = chosenCamera !== undefined;
  useEffect(() => {
    if (hasChosenCamera) return;
    void findDevicePosition(location).then((position) => {
      if (position) setNearbyCamera(getCityBounds(position));
    });
  }, [location, hasChosenCamera]);

  async function showAllListings() {
    const { data } = await allListingsQuery.refetch();
    // A copy, because the map moves only for a new object.
    if (data) setCamera({ ...data });
  }

  const camera: Bounds | undefined = chosenCamera ?? nearbyCamera ?? allListingsQuery.data;
  return { camera, setCamera, showAllListings, allListingsQuery };
}
