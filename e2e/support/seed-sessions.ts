import { createApiClient } from '../../dev/fixtures/api';
import { signIn } from '../../dev/fixtures/members';
import seedCommunity from '../../dev/seed';
import { seedMembers } from '../../dev/seed/data/members';

/** Signs each member in once for all workers, whose own sign-ins would exceed the resend limit. */
export default async function prepareSeedSessions() {
  await seedCommunity();
  const sessions = {};
  for (const handle of Object.keys(seedMembers)) {
    sessions[handle] = { ...(await signIn(`${handle}@example.org`)), client: undefined };
  }
  process.env.SEED_SESSIONS = JSON.stringify(sessions);
}

export function getSeedSession(handle) {
  const session = JSON.parse(process.env.SEED_SESSIONS)[handle];
  return { ...session, client: createApiClient(session.token) };
}
