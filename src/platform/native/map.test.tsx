import { fireEvent, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker } from 'react-native-maps';

import type { MapViewHandle, MapViewProps } from '../map';
import { map } from './map';

const mockAnimateToRegion = jest.fn();
const mockAnimateCamera = jest.fn();
const mockGetMapBoundaries = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class FakeGoogleMap extends Component {
    animateToRegion = mockAnimateToRegion;
    animateCamera = mockAnimateCamera;
    getMapBoundaries = mockGetMapBoundaries;
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: FakeGoogleMap, Marker: () => null, PROVIDER_GOOGLE: 'google' };
});

const fijiBounds = { south: -20, west: 177, north: -16, east: -179 };

function renderMap(props: Partial<MapViewProps>) {
  render(<map.View initialBounds={fijiBounds} markers={[]} {...props} />);
  return screen.UNSAFE_getByType(MapView);
}

test('is unavailable without a Google Maps key', () => {
  expect(map.isAvailable).toBe(false);
});

test('fits bounds across the antimeridian with a positive span', () => {
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });

  ref.current?.fitBounds(fijiBounds);

  const expectedRegion = { latitude: -18, longitude: 179, latitudeDelta: 4, longitudeDelta: 4 };
  expect(mockAnimateToRegion).toHaveBeenCalledWith(expectedRegion, expect.any(Number));
});

test('sets the centre without a zoom level', () => {
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });

  ref.current?.setCenter({ lat: 1, lng: 2 });

  expect(mockAnimateCamera).toHaveBeenCalledWith(
    { center: { latitude: 1, longitude: 2 } },
    expect.anything(),
  );
});

test('reports the map’s boundaries after a movement', async () => {
  const onBoundsChange = jest.fn();
  mockGetMapBoundaries.mockResolvedValue({
    southWest: { latitude: -20, longitude: 177 },
    northEast: { latitude: -16, longitude: -179 },
  });

  await fireEventAsync(renderMap({ onBoundsChange }), 'regionChangeComplete');

  expect(onBoundsChange).toHaveBeenCalledWith(fijiBounds);
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('reports where a marker is dropped', () => {
  const onDragEnd = jest.fn();
  renderMap({
    markers: [{ key: 'pin', label: 'Pin', point: { lat: 0, lng: 0 }, content: <></>, onDragEnd }],
  });

  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('stops redrawing a marker after it has appeared', async () => {
  renderMap({ markers: [{ key: 'pin', label: 'Pin', point: { lat: 0, lng: 0 }, content: <></> }] });

  await waitFor(() => expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false));
});
