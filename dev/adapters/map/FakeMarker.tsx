import type { MapViewMarker } from '@/platform/map';

import { useDrag } from './use-drag';
import { toPixel, toPoint, type Viewport } from './viewport';

export function FakeMarker({ marker, viewport }: { marker: MapViewMarker; viewport: Viewport }) {
  const pixel = toPixel(marker.point, viewport);
  const { offset, handlers } = useDrag({
    onDrop: ({ x, y }) => marker.onDragEnd?.(toPoint({ x: pixel.x + x, y: pixel.y + y }, viewport)),
  });
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onClick={marker.onPress}
      {...(marker.onDragEnd && handlers)}
      style={{
        position: 'absolute',
        display: 'flex',
        left: pixel.x + offset.x,
        top: pixel.y + offset.y,
        translate: marker.anchor === 'bottom' ? '-50% -100%' : '-50% -50%',
        cursor: 'pointer',
      }}
    >
      {marker.content}
    </div>
  );
}
