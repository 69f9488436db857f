import dayjs from 'dayjs';

import { deletePost, saveOffer } from '@/api/generated';

import { uploadPhoto } from '../fixtures/listings';
import type { MemberSession } from '../fixtures/members';
import { attendEvent, publishEvent, publishPost, publishTravelPlan, replyToPost } from '../fixtures/posts';
import { runAtTime } from '../fixtures/server';
import type { SeedSessions } from './accounts';
import { seedListings } from './data/listings';
import { type SeedPost, seedPosts } from './data/posts';
import type { SeedListingIds } from './listings';

async function createSeedPost(author: MemberSession, { content, pictures = [], event, travel }: SeedPost) {
  const photoKeys = await Promise.all(pictures.map((name) => uploadPhoto(author, name)));
  const input = { ...content, photoKeys };
  if (event) return publishEvent(author, event, input);
  return travel ? publishTravelPlan(author, travel, input) : publishPost(author, input);
}

/** Returns the calls that follow a post, in order. */
function listResponses(seed: SeedPost, postId: string, sessions: SeedSessions, listingIds: SeedListingIds) {
  const { attendees = [], replies = [], offers = [] } = seed;
  const path = { postId };
  return [
    ...attendees.map((handle) => () => attendEvent(sessions[handle], postId)),
    ...replies.map(
      ([handle, text]) =>
        () =>
          replyToPost(sessions[handle], postId, text),
    ),
    ...offers.map(([key, note]) => () => {
      const { client } = sessions[seedListings[key].host];
      return saveOffer({ client, path, body: { listingId: listingIds[key], note } });
    }),
    ...(seed.isCancelled ? [() => deletePost({ client: sessions[seed.author].client, path })] : []),
  ];
}

/** Creates the feed, oldest post first. Amara and Daniel must be connected already. */
export async function seedFeed(sessions: SeedSessions, listingIds: SeedListingIds) {
  for (const seed of Object.values<SeedPost>(seedPosts).reverse()) {
    const createdAt = dayjs().subtract(seed.hoursAgo, 'hour');
    const { id } = await runAtTime(createdAt, () => createSeedPost(sessions[seed.author], seed));

    const responses = listResponses(seed, id, sessions, listingIds);
    const intervalMinutes = (Math.min(seed.hoursAgo, 24) * 60) / (responses.length + 1);
    for (const [index, sendResponse] of responses.entries()) {
      await runAtTime<unknown>(createdAt.add((index + 1) * intervalMinutes, 'minute'), sendResponse);
    }
  }
}
