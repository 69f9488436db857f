import type { Bounds } from '@/api/generated';
import { getLngSpan, type Point } from '@/lib/geo';

export type Vector = { x: number; y: number };
export type Size = { width: number; height: number };

/** `center` is in Web Mercator units, in which the world is the unit square. `scale` is pixels per unit. */
export type Camera = { center: Vector; scale: number };
export type Viewport = Camera & Size;

const MAX_LAT = 85;
const MAX_SCALE = 256 * 2 ** 17;

export function project({ lat, lng }: Point): Vector {
  const latRadians = (Math.max(-MAX_LAT, Math.min(lat, MAX_LAT)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** Returns the pixel of the copy of `point` that is nearest to the centre. */
export function toPixel(point: Point, { center, scale, width, height }: Viewport): Vector {
  const { x, y } = project(point);
  const offsetX = x - center.x - Math.round(x - center.x);
  return { x: offsetX * scale + width / 2, y: (y - center.y) * scale + height / 2 };
}

export function toPoint(pixel: Vector, { center, scale, width, height }: Viewport): Point {
  const x = center.x + (pixel.x - width / 2) / scale;
  const y = center.y + (pixel.y - height / 2) / scale;
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  const northWest = toPoint({ x: 0, y: 0 }, viewport);
  const southEast = toPoint({ x: viewport.width, y: viewport.height }, viewport);
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

export function fitCamera(bounds: Bounds, size: Size): Camera {
  const topLeft = project({ lat: bounds.north, lng: bounds.west });
  const bottomRight = project({ lat: bounds.south, lng: bounds.west + getLngSpan(bounds) });
  const scale = Math.min(size.width / (bottomRight.x - topLeft.x), size.height / (bottomRight.y - topLeft.y));
  return {
    center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    scale: clampScale(scale, size),
  };
}

export function zoomCamera(viewport: Viewport, levelCount: number): Camera {
  return { center: viewport.center, scale: clampScale(viewport.scale * 2 ** levelCount, viewport) };
}

export function panCamera({ center, scale }: Camera, offset: Vector): Camera {
  return {
    center: { x: center.x - offset.x / scale, y: Math.max(0, Math.min(center.y - offset.y / scale, 1)) },
    scale,
  };
}

function clampScale(scale: number, { width }: Size) {
  return Math.max(width, Math.min(scale, MAX_SCALE));
}
