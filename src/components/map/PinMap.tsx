import { useState } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { getBoundsAround, wrapLongitude, type Point } from '@/lib/geo';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, fixedColors } from '@/theme';

import { AppMap } from './AppMap';

const VISIBLE_RADIUS_KM = 1.5;

const pin = (
  <Svg width={44} height={52} viewBox="0 0 44 52">
    <Path
      d="M22 51C13 39 4 31 4 20a18 18 0 0 1 36 0c0 11-9 19-18 31Z"
      fill={fixedColors.navy}
      stroke={fixedColors.white}
      strokeWidth={2}
      strokeLinejoin="round"
    />
    <Circle cx={22} cy={20} r={7} fill={fixedColors.amber} />
  </Svg>
);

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
        { key: 'pin', point, label: 'Your home', content: pin, anchor: 'bottom', onDragEnd: movePin },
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
