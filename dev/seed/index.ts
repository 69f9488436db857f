import { countMembers } from '../fixtures/server';
import { seedAccounts } from './accounts';
import { seedHosting } from './listings';

/** Fills an empty development database through the API, with dates relative to today. */
export default async function seedCommunity() {
  if ((await countMembers()) > 0) return;
  console.log('Seeding the development database.');

  const sessions = await seedAccounts();
  await seedHosting(sessions);
}
