import { getBoundsAround, getCenter, normalizeBounds, padBounds, wrapLongitude } from './geo';

test.each([
  [200, -160],
  [-190, 170],
  [740, 20],
  [180, 180],
  [-9.1333, -9.1333],
])('wraps longitude %d to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});

test('finds the centre of bounds that cross the antimeridian', () => {
  expect(getCenter({ south: -20, west: 177, north: -10, east: -171 })).toEqual({ lat: -15, lng: -177 });
});

test('normalizes bounds wider than the world to the world', () => {
  expect(normalizeBounds({ south: -95, west: -200, north: 95, east: 170 })).toEqual({
    south: -90,
    west: -180,
    north: 90,
    east: 180,
  });
});

test('bounds around a pole cover every longitude', () => {
  expect(getBoundsAround({ lat: 90, lng: 10 }, 25)).toMatchObject({ west: -180, north: 90, east: 180 });
});

test('padding gives a single point an area', () => {
  const bounds = padBounds({ south: 10, west: 20, north: 10, east: 20 });

  expect(bounds.north).toBeGreaterThan(bounds.south);
  expect(bounds.east).toBeGreaterThan(bounds.west);
});
