import type { Bounds } from '@/api/generated';

export type Point = { lat: number; lng: number };

export const KM_PER_DEGREE = 111.2;

const PADDING_FACTOR = 1.5;
const MIN_PADDED_RADIUS_KM = 2;

/** Returns the equivalent longitude in [-180, 180]. A map reports others after a pan around the world. */
export function wrapLongitude(lng: number) {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** `west` exceeds `east` when the bounds cross the antimeridian. */
export function getLngSpan({ west, east }: Bounds) {
  return west > east ? east - west + 360 : east - west;
}

export function getCenter(bounds: Bounds): Point {
  return { lat: (bounds.south + bounds.north) / 2, lng: wrapLongitude(bounds.west + getLngSpan(bounds) / 2) };
}

/** Converts bounds that extend past a pole or the antimeridian to the ranges that the API accepts. */
export function normalizeBounds({ south, west, north, east }: Bounds): Bounds {
  const isWholeWorld = east - west >= 360;
  return {
    south: Math.max(south, -90),
    west: isWholeWorld ? -180 : wrapLongitude(west),
    north: Math.min(north, 90),
    east: isWholeWorld ? 180 : wrapLongitude(east),
  };
}

function buildBounds({ lat, lng }: Point, latRadius: number, lngRadius: number) {
  return normalizeBounds({
    south: lat - latRadius,
    west: lng - lngRadius,
    north: lat + latRadius,
    east: lng + lngRadius,
  });
}

export function getBoundsAround(center: Point, radiusKm: number) {
  const latRadius = radiusKm / KM_PER_DEGREE;
  return buildBounds(center, latRadius, latRadius / Math.cos((center.lat * Math.PI) / 180));
}

/** Adds a margin that keeps markers on the edge of `bounds` clear of the map's edges and controls. */
export function padBounds(bounds: Bounds) {
  const getRadius = (span: number) =>
    Math.max((span * PADDING_FACTOR) / 2, MIN_PADDED_RADIUS_KM / KM_PER_DEGREE);
  return buildBounds(
    getCenter(bounds),
    getRadius(bounds.north - bounds.south),
    getRadius(getLngSpan(bounds)),
  );
}
