import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { MapMarker } from '@/api/generated';
import type { Point } from '@/lib/geo';
import type { LocationAdapter } from '@/platform/location';
import { setExploreFilters } from '@/stores/explore';
import { apiMock, renderScreen } from '@/testing';
import { FakeMapView } from '@/testing/FakeMapView';
import { buildListingSummary, buildPlace } from '@/testing/listing-builders';

import { ExploreMap } from './ExploreMap';

const devicePoint = { lat: 52.5, lng: 13.4 };
const profilePoint = { lat: -1.3, lng: 36.8 };
const viewer = { place: buildPlace(profilePoint) };

const grantedLocation: LocationAdapter = {
  isPermissionDenied: async () => false,
  requestPermission: async () => true,
  getPosition: async () => devicePoint,
};

function mockMarkers(...markers: MapMarker[]) {
  apiMock.onGet(/^\/map\/markers/).reply(200, markers);
}

async function expectMapCenter({ lat, lng }: Point) {
  await waitFor(() => {
    const url = apiMock.history.get.findLast((request) => request.url?.startsWith('/map/markers'))?.url;
    const getEdge = (name: string) => Number(new URLSearchParams(url?.split('?')[1]).get(name));
    expect((getEdge('south') + getEdge('north')) / 2).toBeCloseTo(lat);
    expect((getEdge('west') + getEdge('east')) / 2).toBeCloseTo(lng);
  });
}

beforeEach(() => setExploreFilters({}));

describe('initial centre', () => {
  beforeEach(() => mockMarkers());

  test('is the searched city', async () => {
    setExploreFilters({ place: buildPlace({ lat: 41.1, lng: -8.6 }) });
    renderScreen(ExploreMap, { viewer, adapters: { location: grantedLocation } });

    await expectMapCenter({ lat: 41.1, lng: -8.6 });
  });

  test('is the device without a searched city', async () => {
    renderScreen(ExploreMap, { viewer, adapters: { location: grantedLocation } });

    await expectMapCenter(devicePoint);
  });

  test('is the profile city when location is denied', async () => {
    renderScreen(ExploreMap, { viewer });

    await expectMapCenter(profilePoint);
  });

  test('is the centre of all listings without a profile city', async () => {
    apiMock.onGet('/map/bounds').reply(200, { south: 30, west: 0, north: 50, east: 20 });
    renderScreen(ExploreMap);

    await expectMapCenter({ lat: 40, lng: 10 });
  });
});

test('does not prompt a member who has refused location', async () => {
  mockMarkers();
  const { adapters } = renderScreen(ExploreMap, { viewer });

  await screen.findByText('No stays in this area');

  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('the locate button offers Settings when location is denied', async () => {
  mockMarkers();
  const { adapters } = renderScreen(ExploreMap, { viewer });

  await userEvent.press(screen.getByRole('button', { name: 'Show my location' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(adapters.settings.openSettings).toHaveBeenCalled();
});

test('a pin shows its card from the marker’s own data', async () => {
  mockMarkers({ lat: 1, lng: 2, count: 1, listing: buildListingSummary({ title: 'Brick loft' }) });
  renderScreen(ExploreMap, { viewer });

  await userEvent.press(await screen.findByRole('button', { name: 'Brick loft' }));

  expect(screen.getByText('Brick loft')).toBeOnTheScreen();
});

test('a pressed pin moves to the centre', async () => {
  mockMarkers({ lat: 1, lng: 2, count: 1, listing: buildListingSummary({ title: 'Brick loft' }) });
  renderScreen(ExploreMap, { viewer });

  await userEvent.press(await screen.findByRole('button', { name: 'Brick loft' }));

  await expectMapCenter({ lat: 1, lng: 2 });
});

test('a cluster zooms to its bounds', async () => {
  mockMarkers({ lat: 11, lng: 21, count: 4, bounds: { south: 10, west: 20, north: 12, east: 22 } });
  renderScreen(ExploreMap, { viewer });

  await userEvent.press(await screen.findByRole('button', { name: '4 stays' }));

  await expectMapCenter({ lat: 11, lng: 21 });
});

test('stacked pins list all their listings', async () => {
  mockMarkers({ lat: 1, lng: 2, count: 2 });
  apiMock.onGet('/listings?guests=1&approxLat=1&approxLng=2').reply(200, {
    items: [
      buildListingSummary({ id: '1', title: 'Upstairs' }),
      buildListingSummary({ id: '2', title: 'Downstairs' }),
    ],
  });
  renderScreen(ExploreMap, { viewer });

  await userEvent.press(await screen.findByRole('button', { name: '2 stays' }));

  expect(await screen.findAllByText(/Upstairs|Downstairs/)).toHaveLength(2);
});

test('a build without a map shows a placeholder and never asks for location', async () => {
  const { adapters } = renderScreen(ExploreMap, {
    adapters: { map: { isAvailable: false, View: FakeMapView } },
  });

  expect(await screen.findByText(/Maps aren’t available/)).toBeOnTheScreen();
  expect(adapters.location.isPermissionDenied).not.toHaveBeenCalled();
});
