import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampZoom,
  dampOverscroll,
  DOUBLE_TAP_SCALE,
  fitPhoto,
  getIndexAfterSwipe,
  NO_ZOOM,
  projectOffset,
  shouldDismiss,
  zoomAroundPoint,
  type Point,
  type Size,
} from './viewer-geometry';

// Reanimated applies the end value at once when the system asks for reduced motion.
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DEFAULT_ASPECT_RATIO = 4 / 3;
const DIRECTION_LOCK_DISTANCE = 4;

type ViewerGestureOptions = {
  initialIndex: number;
  /** One entry per photo, undefined until that photo has loaded. */
  aspectRatios: (number | undefined)[];
  viewport: Size;
  onDismiss: () => void;
};

export function useViewerGestures({ initialIndex, aspectRatios, viewport, onDismiss }: ViewerGestureOptions) {
  const [index, setIndex] = useState(initialIndex);
  const pagePosition = useSharedValue(initialIndex);
  // Reanimated animates an object in place, so it always receives a copy of the constant.
  const zoom = useSharedValue({ ...NO_ZOOM });
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue<'undecided' | 'pan' | 'page' | 'dismiss'>('undecided');
  const pageCount = aspectRatios.length;
  const photo = fitPhoto(aspectRatios[index] ?? DEFAULT_ASPECT_RATIO, viewport);

  const showPage = (nextIndex: number) => {
    'worklet';
    zoom.set({ ...NO_ZOOM });
    pagePosition.set(withTiming(nextIndex, TIMING));
    scheduleOnRN(setIndex, nextIndex);
  };

  const toggleZoom = (focalPoint: Point) => {
    'worklet';
    const zoomedIn = clampZoom(zoomAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, focalPoint), photo, viewport);
    zoom.set(withTiming(zoom.get().scale > 1 ? { ...NO_ZOOM } : zoomedIn, TIMING));
  };

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => dragMode.set('undecided'))
    .onChange(({ translationX, translationY, changeX, changeY, numberOfPointers }) => {
      const { x, y, scale } = zoom.get();
      if (dragMode.get() === 'undecided') {
        if (scale > 1 || numberOfPointers > 1) dragMode.set('pan');
        else if (Math.hypot(translationX, translationY) < DIRECTION_LOCK_DISTANCE) return;
        else dragMode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss');
      }
      if (dragMode.get() === 'pan') {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
      } else if (dragMode.get() === 'page') {
        pagePosition.set(dampOverscroll(index - translationX / viewport.width, pageCount));
      } else {
        dismissOffset.set(Math.max(0, translationY));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const { x, y, scale } = zoom.get();
      if (dragMode.get() === 'pan') {
        const projectedZoom = { scale, x: projectOffset(x, velocityX), y: projectOffset(y, velocityY) };
        zoom.set(withTiming(clampZoom(projectedZoom, photo, viewport), TIMING));
      } else if (dragMode.get() === 'page') {
        showPage(getIndexAfterSwipe(index, pageCount, projectOffset(translationX, velocityX), viewport));
      } else if (shouldDismiss(projectOffset(translationY, velocityY), viewport)) {
        scheduleOnRN(onDismiss);
      } else {
        dismissOffset.set(withTiming(0, TIMING));
      }
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
    zoom.set(
      clampZoom(zoomAroundPoint(zoom.get(), zoom.get().scale * scaleChange, focalPoint), photo, viewport),
    );
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => toggleZoom({ x: x - viewport.width / 2, y: y - viewport.height / 2 }));

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(drag, pinch));
  return { gesture, index, pagePosition, zoom, dismissOffset, showPage, toggleZoom };
}
