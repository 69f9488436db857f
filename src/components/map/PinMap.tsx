import { useState } from 'react';

import { getBoundsAround, wrapLongitude, type Point } from '@/lib/geo';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { AppMap } from './AppMap';
import { HomePin } from './HomePin';

const VISIBLE_RADIUS_KM = 1.5;

type PinMapProps = { point: Point; onChange: (point: Point) => void };

/** A map whose pin moves with a drag or a tap. It recentres only when the caller moves the pin. */
export function PinMap({ point, onChange }: PinMapProps) {
  const styles = useStyles();
  const [camera, setCamera] = useState(() => getBoundsAround(point, VISIBLE_RADIUS_KM));
  const [previousPoint, setPreviousPoint] = useState(point);
  const [reportedPoint, setReportedPoint] = useState<Point>();

  if (!isSamePoint(point, previousPoint)) {
    setPreviousPoint(point);
    if (!isSamePoint(point, reportedPoint)) setCamera(getBoundsAround(point, VISIBLE_RADIUS_KM));
  }

  function movePin({ lat, lng }: Point) {
    const wrappedPoint = { lat, lng: wrapLongitude(lng) };
    playSelectionHaptic();
    setReportedPoint(wrappedPoint);
    onChange(wrappedPoint);
  }

  return (
    <AppMap
      label="Map. Tap where your home is to move the pin."
      camera={camera}
      markers={[
        { key: 'pin', point, label: 'Your home', content: <HomePin />, anchor: 'bottom', onDragEnd: movePin },
      ]}
      onPress={movePin}
      style={styles.map}
    />
  );
}

function isSamePoint(first: Point, second: Point | undefined) {
  return first.lat === second?.lat && first.lng === second.lng;
}

const useStyles = createStyles(({ colors, radii }) => ({
  map: { height: 260, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
}));
