import type { ExactLocation, StayRequest } from '@/api/generated';

import { buildMemberSummary } from './builders';

export const exactLocation: ExactLocation = {
  address: 'Rua da Verónica 48',
  lat: 38.7175,
  lng: -9.1283,
  arrivalInstructions: 'The door code is 4821.',
  checkInTime: '15:00',
};

/** The viewer's pending request to Inês, far enough ahead that it never becomes a past one. */
export function buildStayRequest(overrides: Partial<StayRequest> = {}): StayRequest {
  const createdAt = '2099-03-02T09:14:00Z';
  return {
    id: 'request-id',
    status: 'pending',
    role: 'guest',
    guestId: 'viewer-id',
    hostId: 'member-id',
    otherMember: buildMemberSummary(),
    listing: { id: 'listing-id', title: 'Garden room in Graça' },
    city: 'Lisbon',
    timeZone: 'Europe/Lisbon',
    checkIn: '2099-03-12',
    checkOut: '2099-03-15',
    guests: 1,
    message: 'I am in town for a conference.',
    inProgress: false,
    hasConflict: false,
    actions: ['cancel', 'propose_dates'],
    timeline: [{ type: 'created', actor: 'guest', createdAt }],
    createdAt,
    ...overrides,
  };
}
