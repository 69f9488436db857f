import { countMembers } from '../fixtures/server';
import { seedAccounts } from './accounts';
import { seedChat } from './chat';
import { seedHosting } from './listings';
import { seedModeration } from './moderation';
import { seedNotifications } from './notifications';
import { seedFeed } from './posts';
import { seedProfiles } from './profiles';
import { seedReviews } from './reviews';
import { seedRoster } from './roster';
import { seedStays } from './stays';

/** Fills an empty development database through the API, with dates relative to today. */
export default async function seedCommunity() {
  if ((await countMembers()) > 0) return;
  console.log('Seeding the development database.');

  const sessions = await seedAccounts();
  await seedProfiles(sessions);
  await seedRoster(sessions);
  const listingIds = await seedHosting(sessions);
  const completedStays = await seedStays(sessions, listingIds);
  await seedReviews(sessions, completedStays);
  await seedChat(sessions);
  await seedFeed(sessions, listingIds);
  await seedModeration(sessions, listingIds);
  await seedNotifications(sessions);
}
