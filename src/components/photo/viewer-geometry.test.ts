import {
  clampZoom,
  dampOverscroll,
  fitPhoto,
  getIndexAfterSwipe,
  MAX_SCALE,
  NO_ZOOM,
  projectOffset,
  shouldDismiss,
  zoomAroundPoint,
} from './viewer-geometry';

const viewport = { width: 400, height: 800 };

test.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])('a photo with aspect ratio %d fits inside the viewport', (aspectRatio, expected) => {
  expect(fitPhoto(aspectRatio, viewport)).toEqual(expected);
});

test('zooming keeps the focal point in position', () => {
  expect(zoomAroundPoint(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.2, 1],
  [40, MAX_SCALE],
])('a requested scale of %d becomes %d', (requestedScale, expected) => {
  expect(zoomAroundPoint(NO_ZOOM, requestedScale, { x: 0, y: 0 }).scale).toBe(expected);
});

test('panning stops at the edge of the photo', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 0 }, { width: 400, height: 300 }, viewport).x).toBe(200);
});

test('a photo shorter than the viewport stays vertically centred', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 99 }, { width: 400, height: 300 }, viewport).y).toBe(0);
});

test.each([
  ['a long drag to the left shows the next photo', 1, -200, 0, 2],
  ['a long drag to the right shows the previous photo', 1, 200, 0, 0],
  ['a short, slow drag keeps the photo', 1, -40, -50, 1],
  ['a fast flick moves one photo only', 0, -40, -9000, 1],
  ['the last photo has no next one', 2, -300, 0, 2],
])('%s', (_name, index, offset, velocity, expectedIndex) => {
  expect(getIndexAfterSwipe(index, 3, projectOffset(offset, velocity), viewport)).toBe(expectedIndex);
});

test('dragging beyond the first photo is damped', () => {
  expect(dampOverscroll(-1, 3)).toBeCloseTo(-0.3);
});

test.each([
  [300, true],
  [60, false],
  [-300, false],
])('a vertical drag of %i dismisses the viewer: %s', (offset, expected) => {
  expect(shouldDismiss(offset, viewport)).toBe(expected);
});
