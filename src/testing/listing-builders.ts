import type { ListingDetail, ListingSummary, Place } from '@/api/generated';

import { buildMemberSummary } from './builders';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 2267057,
    label: 'Lisbon, Portugal',
    lat: 38.7167,
    lng: -9.1333,
    city: 'Lisbon',
    country: 'Portugal',
    countryCode: 'PT',
    timeZone: 'Europe/Lisbon',
    ...overrides,
  };
}

export function buildListingSummary(overrides: Partial<ListingSummary> = {}): ListingSummary {
  return {
    id: 'listing-id',
    title: 'Garden room in Graça',
    photoKey: 'photo-key',
    placeType: 'room',
    capacity: 2,
    city: 'Lisbon',
    country: 'Portugal',
    approxLat: 38.7135,
    approxLng: -9.1303,
    host: buildMemberSummary({ id: 'host-id' }),
    nextAvailable: { start: '2099-03-12', end: '2099-03-26' },
    ...overrides,
  };
}

export function buildListingDetail(overrides: Partial<ListingDetail> = {}): ListingDetail {
  return {
    ...buildListingSummary(),
    photoKeys: ['photo-key'],
    description: 'A quiet room that opens onto a shared garden.',
    rules: 'Shoes off indoors.',
    availableNights: [{ start: '2099-03-12', end: '2099-03-26' }],
    earliestCheckIn: '2099-03-02',
    maxNights: 7,
    hostNote: '',
    staysHosted: 0,
    reviews: [],
    ...overrides,
  };
}
