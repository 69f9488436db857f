import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds } from '@/api/generated';
import { getCenter, getLngSpan, type Point } from '@/lib/geo';
import { useTheme } from '@/theme';
import { useMapColors } from '@/theme/map-colors';

import type { MapAdapter, MapViewMarker, MapViewProps } from '../map';
import { buildMapStyle } from './map-style';

const ANIMATION_DURATION_MS = 350;
/** Android rejects a duration of zero. */
const REDUCED_ANIMATION_DURATION_MS = 1;
/** Google Maps wraps both edges of a region, so a span of 360 degrees would become zero. */
const MAX_LNG_SPAN = 359;
/** Tracking redraws a marker on every frame. */
const MARKER_TRACKING_DURATION_MS = 500;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: Math.min(getLngSpan(bounds), MAX_LNG_SPAN),
  };
}

function GoogleMarker({ marker }: { marker: MapViewMarker }) {
  // A marker is a bitmap of its view. Without tracking, it can be captured before its text is drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.point)}
      anchor={{ x: 0.5, y: marker.anchor === 'bottom' ? 1 : 0.5 }}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracking}
      stopPropagation
      draggable={marker.onDragEnd !== undefined}
      onPress={marker.onPress}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(toPoint(nativeEvent.coordinate))}
    >
      {marker.content}
    </Marker>
  );
}

function GoogleMapView({
  ref,
  initialBounds,
  markers,
  circle,
  isStatic = false,
  onPress,
  onBoundsChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const mapStyle = useMemo(() => buildMapStyle(mapColors), [mapColors]);
  const duration = useReducedMotion() ? REDUCED_ANIMATION_DURATION_MS : ANIMATION_DURATION_MS;

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => mapRef.current?.animateToRegion(toRegion(bounds), duration),
    setCenter: (point) => mapRef.current?.animateCamera({ center: toLatLng(point) }, { duration }),
    async changeZoom(levelCount) {
      const zoom = (await mapRef.current?.getCamera())?.zoom;
      if (zoom !== undefined) mapRef.current?.animateCamera({ zoom: zoom + levelCount }, { duration });
    },
  }));

  // The event's own region is unusable: on Android its longitudeDelta is negative across the antimeridian.
  async function reportBounds() {
    if (!onBoundsChange || !mapRef.current) return;
    const { southWest, northEast } = await mapRef.current.getMapBoundaries();
    onBoundsChange({
      south: southWest.latitude,
      west: southWest.longitude,
      north: northEast.latitude,
      east: northEast.longitude,
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={toRegion(initialBounds)}
      customMapStyle={mapStyle}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={reportBounds}
      onRegionChangeComplete={reportBounds}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={mapColors.areaFill}
          strokeColor={mapColors.areaStroke}
        />
      )}
      {markers.map((marker) => (
        // A change of palette must redraw the marker too.
        <GoogleMarker key={`${marker.key} ${colors.background}`} marker={marker} />
      ))}
    </MapView>
  );
}

export const map: MapAdapter = {
  isAvailable: Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true,
  View: GoogleMapView,
};
