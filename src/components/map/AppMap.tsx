import { useEffect, useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Bounds } from '@/api/generated';
import type { Point } from '@/lib/geo';
import { useAdapters } from '@/platform';
import type { MapViewHandle, MapViewProps } from '@/platform/map';
import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

type AppMapProps = Omit<MapViewProps, 'ref' | 'initialBounds'> & {
  label: string;
  /** The map moves to these bounds whenever it receives a new object. */
  camera: Bounds;
  /** The map pans to this point whenever it receives a new object. */
  focusPoint?: Point;
  style?: StyleProp<ViewStyle>;
};

/** The map adapter's view with zoom buttons, or a placeholder in a build that has no map. */
export function AppMap({ label, camera, focusPoint, style, ...mapViewProps }: AppMapProps) {
  const { map } = useAdapters();
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  const appliedCamera = useRef(camera);

  useEffect(() => {
    if (appliedCamera.current !== camera) mapRef.current?.fitBounds(camera);
    appliedCamera.current = camera;
  }, [camera]);

  useEffect(() => {
    if (focusPoint) mapRef.current?.setCenter(focusPoint);
  }, [focusPoint]);

  if (!map.isAvailable) return <MapPlaceholder style={style} />;

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, mapViewProps.isStatic && styles.static, style]}
    >
      <map.View ref={mapRef} initialBounds={camera} {...mapViewProps} />
      {!mapViewProps.isStatic && (
        <View style={styles.zoomButtons}>
          <IconButton
            variant="plain"
            icon="add"
            label="Zoom in"
            onPress={() => mapRef.current?.changeZoom(1)}
          />
          <View style={styles.divider} />
          <IconButton
            variant="plain"
            icon="remove"
            label="Zoom out"
            onPress={() => mapRef.current?.changeZoom(-1)}
          />
        </View>
      )}
    </View>
  );
}

export function MapPlaceholder({ style }: Pick<AppMapProps, 'style'>) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.placeholder, style]}>
      <Icon name="map-outline" size={32} color="textMuted" />
      <AppText variant="secondary" color="textMuted" align="center">
        Maps aren’t available in this version of the app.
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  static: { pointerEvents: 'none' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  zoomButtons: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  divider: { height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.border },
}));
