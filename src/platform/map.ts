import type { ComponentType, ReactElement, Ref } from 'react';

import type { Bounds } from '@/api/generated';
import type { Point } from '@/lib/geo';

export interface MapViewMarker {
  /** A native marker is drawn once, so its key must change whenever its content does. */
  key: string;
  point: Point;
  label: string;
  content: ReactElement;
  /** The part of the content that lies on the point. Defaults to the centre. */
  anchor?: 'bottom';
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
}

export interface MapViewHandle {
  fitBounds(bounds: Bounds): void;
  /** Keeps the zoom level. */
  setCenter(point: Point): void;
  changeZoom(levelCount: number): void;
}

/** The longitudes passed to the callbacks may lie outside [-180, 180]. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialBounds: Bounds;
  markers: MapViewMarker[];
  circle?: { center: Point; radiusKm: number };
  /** Disables every gesture. */
  isStatic?: boolean;
  onPress?: (point: Point) => void;
  /** Reports the visible bounds once the map is ready, and after each movement. */
  onBoundsChange?: (bounds: Bounds) => void;
}

export interface MapAdapter {
  /** False in a build without a Google Maps key, in which rendering `View` would crash. */
  isAvailable: boolean;
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
}
