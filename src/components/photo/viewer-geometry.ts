/** Points and offsets are measured from the centre of the viewport. Every function runs on the UI thread. */
export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

/** How far ahead a release's velocity is projected, so that a short, fast flick counts as a long drag. */
const PROJECTION_SECONDS = 0.2;
const PAGE_THRESHOLD_RATIO = 0.3;
const DISMISS_THRESHOLD_RATIO = 0.18;
const OVERSCROLL_RATIO = 0.3;

function clampValue(value: number, min: number, max: number) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The size of a photo with `aspectRatio` when it is contained in `viewport`. */
export function fitPhoto(aspectRatio: number, viewport: Size): Size {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits the offset so that no edge of the photo moves inside the viewport. */
export function clampZoom({ x, y, scale }: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photo.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Changes the scale while the part of the photo under `focalPoint` stays where it is. */
export function zoomAroundPoint(zoom: Zoom, requestedScale: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = clampValue(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio,
  };
}

export function projectOffset(offset: number, velocity: number) {
  'worklet';
  return offset + velocity * PROJECTION_SECONDS;
}

/** Slows a fractional page position that is before the first page or after the last. */
export function dampOverscroll(position: number, pageCount: number) {
  'worklet';
  const boundedPosition = clampValue(position, 0, pageCount - 1);
  return boundedPosition + (position - boundedPosition) * OVERSCROLL_RATIO;
}

/** One swipe moves at most one page. */
export function getIndexAfterSwipe(index: number, pageCount: number, projectedX: number, viewport: Size) {
  'worklet';
  if (Math.abs(projectedX) < viewport.width * PAGE_THRESHOLD_RATIO) return index;
  return clampValue(index - Math.sign(projectedX), 0, pageCount - 1);
}

export function shouldDismiss(projectedY: number, viewport: Size) {
  'worklet';
  return projectedY > viewport.height * DISMISS_THRESHOLD_RATIO;
}
