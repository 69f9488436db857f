import { lazy, Suspense, useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/platform/map';

import { FakeMarker } from './FakeMarker';
import { useDrag } from './use-drag';
import { fitCamera, getVisibleBounds, panCamera, project, toPoint, zoomCamera, type Size } from './viewport';

// The canvas imports 3.6 MB of outlines, which a screen without a map should not load.
const MapCanvas = lazy(() => import('./MapCanvas'));

const IDLE_DELAY_MS = 60;
const WHEEL_PIXELS_PER_LEVEL = 200;

/** A Natural Earth map for the browser. Drag to pan, and scroll to zoom. */
export function FakeMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen below the top of the stack has no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMapView size={size} {...props} />}
    </View>
  );
}

function SizedMapView({
  ref,
  size,
  initialBounds,
  markers,
  circle,
  onPress,
  onBoundsChange,
}: MapViewProps & { size: Size }) {
  const [camera, setCamera] = useState(() => fitCamera(initialBounds, size));
  const { offset, handlers } = useDrag({
    onTap: (position) => onPress?.(toPoint(position, { ...camera, ...size })),
    onDrop: (finalOffset) => setCamera(panCamera(camera, finalOffset)),
  });
  const viewport = useMemo(() => ({ ...panCamera(camera, offset), ...size }), [camera, offset, size]);

  function changeZoom(levelCount: number) {
    setCamera((current) => zoomCamera({ ...current, ...size }, levelCount));
  }

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => setCamera(fitCamera(bounds, size)),
    setCenter: (point) => setCamera(({ scale }) => ({ center: project(point), scale })),
    changeZoom,
  }));

  const reportBounds = useEffectEvent(() => onBoundsChange?.(getVisibleBounds(viewport)));
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  return (
    <div
      onWheel={(event) => changeZoom(-event.deltaY / WHEEL_PIXELS_PER_LEVEL)}
      style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none', userSelect: 'none' }}
    >
      <div {...handlers} style={{ height: '100%', cursor: 'grab' }}>
        <Suspense>
          <MapCanvas viewport={viewport} circle={circle} />
        </Suspense>
      </div>
      {markers.map((marker) => (
        <FakeMarker key={marker.key} marker={marker} viewport={viewport} />
      ))}
    </div>
  );
}
