import dayjs from 'dayjs';

import { type HostingPreferences, pauseListing, updateHostingPreferences } from '@/api/generated';

import { findPlace, publishListing, uploadPhoto } from '../fixtures/listings';
import type { MemberSession } from '../fixtures/members';
import { getRelativeDate, runAtTime } from '../fixtures/server';
import type { SeedSessions } from './accounts';
import { type ListingKey, type SeedListing, seedListings } from './data/listings';
import type { MemberHandle } from './data/members';

export type SeedListingIds = Record<ListingKey, string>;

const preferencesByHost: [MemberHandle, Omit<HostingPreferences, 'acceptingGuests'>][] = [
  ['amara', { maxNights: 14, minNoticeDays: 1, note: 'I travel a lot, so give me a day or two to reply.' }],
  [
    'ines',
    { maxNights: 10, minNoticeDays: 1, note: 'Tell me what brings you to Lisbon. I love to share tips.' },
  ],
];

async function createSeedListing(host: MemberSession, seed: SeedListing, photoKeys: string[]) {
  const { title, description, rules, placeType, capacity, lat, lng, address, arrivalInstructions } = seed;
  const place = await findPlace(host, seed.city);
  const { id } = await publishListing(host, {
    publish: seed.status !== 'draft',
    title,
    description,
    rules,
    placeType,
    capacity,
    photoKeys,
    placeId: place.id,
    lat,
    lng,
    address,
    arrivalInstructions,
    checkInTime: seed.checkInTime || undefined,
    availability: seed.availability.map(({ kind, startDay, endDay }) => ({
      kind,
      start: getRelativeDate(startDay),
      end: getRelativeDate(endDay),
    })),
  });
  if (seed.status === 'paused') await pauseListing({ client: host.client, path: { listingId: id } });
  return id;
}

/** Creates every listing, each a day older than the one before it in the data. */
export async function seedHosting(sessions: SeedSessions): Promise<SeedListingIds> {
  for (const [handle, preferences] of preferencesByHost) {
    const body = { acceptingGuests: true, ...preferences };
    await updateHostingPreferences({ client: sessions[handle].client, body });
  }

  const listingIds = {} as SeedListingIds;
  for (const [index, key] of (Object.keys(seedListings) as ListingKey[]).entries()) {
    const seed = seedListings[key];
    const host = sessions[seed.host];
    const photoKeys = await Promise.all(seed.pictures.map((name) => uploadPhoto(host, name)));
    const createdAt = dayjs().subtract(index + 1, 'day');
    listingIds[key] = await runAtTime(createdAt, () => createSeedListing(host, seed, photoKeys));
  }
  return listingIds;
}
