import { useMemo } from 'react';

import { getBoundsAround, type Point } from '@/lib/geo';
import { createStyles } from '@/theme';

import { AppMap } from './AppMap';
import { MarkerBadge } from './MarkerBadge';

/** A circle of this radius around an approximate point covers its whole grid cell. */
export const APPROXIMATE_RADIUS_KM = 0.75;

const VISIBLE_RADIUS_KM = 1.2;

/** A static map of the area around an approximate point. */
export function AreaMap({ point }: { point: Point }) {
  const styles = useStyles();
  const { lat, lng } = point;
  const camera = useMemo(() => getBoundsAround({ lat, lng }, VISIBLE_RADIUS_KM), [lat, lng]);
  return (
    <AppMap
      isStatic
      label="Map of the area"
      camera={camera}
      circle={{ center: point, radiusKm: APPROXIMATE_RADIUS_KM }}
      markers={[
        { key: 'area', point, label: 'Approximate location', content: <MarkerBadge selected icon="home" /> },
      ]}
      style={styles.map}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  map: { height: 200, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
}));
