import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

function buildPosition(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

test.each([
  [Location.PermissionStatus.DENIED, true],
  [Location.PermissionStatus.UNDETERMINED, false],
  [Location.PermissionStatus.GRANTED, false],
])('isPermissionDenied for status %s is %s', async (status, expected) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ status } as Location.LocationPermissionResponse);

  expect(await location.isPermissionDenied()).toBe(expected);
});

test('prefers a recent position to waiting for a new one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildPosition(1, 2));

  expect(await location.getPosition()).toEqual({ lat: 1, lng: 2 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('waits for a position when there is no recent one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(3, 4));

  expect(await location.getPosition()).toEqual({ lat: 3, lng: 4 });
});

test('rounds the position to about 1 km', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildPosition(38.717523, -9.128347));

  expect(await location.getPosition()).toEqual({ lat: 38.72, lng: -9.13 });
});
