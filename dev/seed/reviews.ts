import { createReview } from '@/api/generated';

import type { MemberSession } from '../fixtures/members';
import { runAtTime } from '../fixtures/server';
import type { SeedSessions } from './accounts';
import { reviewsByGuests, reviewsByHosts, type SeedReview } from './data/reviews';
import type { CompletedSeedStay } from './stays';

async function createSeedReview(stay: CompletedSeedStay, author: MemberSession, [rating, text]: SeedReview) {
  await runAtTime(stay.completedAt.add(1, 'day'), () =>
    createReview({ client: author.client, path: { requestId: stay.id }, body: { rating, text } }),
  );
}

export async function seedReviews(sessions: SeedSessions, completedStays: CompletedSeedStay[]) {
  for (const stay of completedStays) {
    const guestReview = reviewsByGuests[stay.listing]?.[stay.guest];
    const hostReview = reviewsByHosts[stay.listing]?.[stay.guest];
    if (guestReview) await createSeedReview(stay, sessions[stay.guest], guestReview);
    if (hostReview) await createSeedReview(stay, sessions[stay.host], hostReview);
  }
}
