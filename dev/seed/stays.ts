import dayjs, { type Dayjs } from 'dayjs';

import { acceptStayRequest, cancelStayRequest, declineStayRequest, proposeStayDates } from '@/api/generated';

import { getRelativeDate, runAtTime, runPeriodicJobs } from '../fixtures/server';
import { createPendingRequest } from '../fixtures/stays';
import type { SeedSessions } from './accounts';
import { type ListingKey, seedListings } from './data/listings';
import type { MemberHandle } from './data/members';
import { featuredStays, pastGuests, pastMessages, type SeedStay } from './data/stays';
import type { SeedListingIds } from './listings';

export type CompletedSeedStay = {
  id: string;
  guest: MemberHandle;
  host: MemberHandle;
  listing: ListingKey;
  completedAt: Dayjs;
};

function getRelativeTime(dayOffset: number, minuteOffset = 0) {
  return dayjs().add(dayOffset, 'day').add(minuteOffset, 'minute');
}

function getDates({ checkInDay, checkOutDay }: Pick<SeedStay, 'checkInDay' | 'checkOutDay'>) {
  return { checkIn: getRelativeDate(checkInDay), checkOut: getRelativeDate(checkOutDay) };
}

/** At noon UTC, the day after check-out has begun in every time zone. */
function getCompletionTime({ checkOutDay }: SeedStay) {
  return dayjs(`${getRelativeDate(checkOutDay + 1)}T12:00:00Z`);
}

function buildPastStays(): SeedStay[] {
  return pastGuests.flatMap(([listing, guests], listingIndex) =>
    guests.map((guest, guestIndex) => {
      const variant = (listingIndex + guestIndex) % pastMessages.length;
      const checkInDay = -14 - 2 * listingIndex - 26 * guestIndex;
      return {
        guest,
        listing,
        requestDay: checkInDay - 12,
        checkInDay,
        checkOutDay: checkInDay + 2 + variant,
        message: pastMessages[variant] ?? '',
        decision: { action: 'accept' },
      };
    }),
  );
}

/** Makes each of the stay's calls at the time at which it happened, and returns the request's ID. */
async function createStay(stay: SeedStay, sessions: SeedSessions, listingIds: SeedListingIds) {
  const { requestDay, guests = 1, message, decision, cancellation, proposal } = stay;
  const parties = { guest: sessions[stay.guest], host: sessions[seedListings[stay.listing].host] };
  const { id } = await runAtTime(getRelativeTime(requestDay), () =>
    createPendingRequest(parties.guest, listingIds[stay.listing], { ...getDates(stay), guests, message }),
  );
  const path = { requestId: id };

  if (decision) {
    const decideRequest = decision.action === 'accept' ? acceptStayRequest : declineStayRequest;
    await runAtTime(getRelativeTime(requestDay, 146), () =>
      decideRequest({ client: parties.host.client, path, body: { note: decision.note } }),
    );
  }
  if (cancellation) {
    await runAtTime(getRelativeTime(requestDay + 5, 38), () =>
      cancelStayRequest({
        client: parties[cancellation.actor].client,
        path,
        body: { note: cancellation.note },
      }),
    );
  }
  if (proposal) {
    await runAtTime(getRelativeTime(0, -200), () =>
      proposeStayDates({ client: parties[proposal.actor].client, path, body: getDates(proposal) }),
    );
  }
  const closingTime = decision ? getCompletionTime(stay) : getRelativeTime(requestDay + 7, 60);
  if (closingTime.isBefore()) await runAtTime(closingTime, runPeriodicJobs);
  return id;
}

/** Returns the earlier stays for the reviews step. Amara's latest stay is left for her to review. */
export async function seedStays(sessions: SeedSessions, listingIds: SeedListingIds) {
  const completedStays: CompletedSeedStay[] = [];
  for (const stay of buildPastStays()) {
    const { guest, listing } = stay;
    const id = await createStay(stay, sessions, listingIds);
    completedStays.push({
      id,
      guest,
      host: seedListings[listing].host,
      listing,
      completedAt: getCompletionTime(stay),
    });
  }
  for (const stay of featuredStays) {
    await createStay(stay, sessions, listingIds);
  }
  return completedStays;
}
