import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';

import { getBoundsAround } from '@/lib/geo';
import type { MapViewProps } from '@/platform/map';

/** Shows exactly the bounds that it is given, and each marker as a button. */
export function FakeMapView({ ref, initialBounds, markers, onBoundsChange }: MapViewProps) {
  const [bounds, setBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({
    fitBounds: setBounds,
    setCenter: (point) => setBounds(getBoundsAround(point, 1)),
    changeZoom: jest.fn(),
  }));

  const reportBounds = useEffectEvent(() => onBoundsChange?.(bounds));
  useEffect(() => reportBounds(), [bounds]);

  return markers.map(({ key, label, onPress }) => (
    <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
  ));
}
