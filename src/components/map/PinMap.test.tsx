import { act, renderAsync } from '@testing-library/react-native';
import { useImperativeHandle, type PropsWithChildren } from 'react';

import { AdaptersContext } from '@/platform';
import type { MapViewProps } from '@/platform/map';
import { createFakeAdapters } from '@/testing';

import { PinMap } from './PinMap';

const lisbon = { lat: 38.7, lng: -9.1 };
const fitBounds = jest.fn();
const onChange = jest.fn();

const MapViewSpy = jest.fn(function MapView({ ref }: MapViewProps) {
  useImperativeHandle(ref, () => ({ fitBounds, setCenter: jest.fn(), changeZoom: jest.fn() }));
  return null;
});
const adapters = { ...createFakeAdapters(), map: { isAvailable: true, View: MapViewSpy } };

function Providers({ children }: PropsWithChildren) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

function renderPinMap() {
  return renderAsync(<PinMap point={lisbon} onChange={onChange} />, { wrapper: Providers });
}

function dragPin(lat: number, lng: number) {
  return act(async () => MapViewSpy.mock.lastCall?.[0].markers[0]?.onDragEnd?.({ lat, lng }));
}

test('wraps the longitude of a dragged pin', async () => {
  await renderPinMap();

  await dragPin(21, 200);

  expect(onChange).toHaveBeenCalledWith({ lat: 21, lng: -160 });
});

test('keeps the camera after a drag', async () => {
  const { rerenderAsync } = await renderPinMap();

  await dragPin(38.8, -9.2);
  await rerenderAsync(<PinMap point={{ lat: 38.8, lng: -9.2 }} onChange={onChange} />);

  expect(fitBounds).not.toHaveBeenCalled();
});

test('recentres when the caller moves the pin', async () => {
  const { rerenderAsync } = await renderPinMap();

  await rerenderAsync(<PinMap point={{ lat: 41.1, lng: -8.6 }} onChange={onChange} />);

  expect(fitBounds).toHaveBeenCalledTimes(1);
});
