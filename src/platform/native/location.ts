import * as Location from 'expo-location';

import type { LocationAdapter } from '../location';

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

function roundCoordinate(degrees: number) {
  return Math.round(degrees * 100) / 100;
}

export const location: LocationAdapter = {
  async isPermissionDenied() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status === Location.PermissionStatus.DENIED;
  },

  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted;
  },

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
  },
};
