import dayjs from 'dayjs';

import { approveMember, rejectMember } from '@/api/generated';

import { createApplicant, signIn, type MemberSession } from '../fixtures/members';
import { grantAdmin, runAtTime } from '../fixtures/server';
import { seedMembers, type MemberHandle } from './data/members';

/** A current session for each seeded member. */
export type SeedSessions = Record<MemberHandle, MemberSession>;

const handles = Object.keys(seedMembers) as MemberHandle[];

function getJoinTime(handle: MemberHandle) {
  return dayjs().subtract(seedMembers[handle].joinedDaysAgo, 'day').subtract(2, 'hour');
}

async function createAccount(handle: MemberHandle) {
  const { name, organization, reason } = seedMembers[handle];
  const email = `${handle}@example.org`;
  await runAtTime(getJoinTime(handle), () => createApplicant(name, { email, organization, reason }));
  // The session from the day of joining may have expired since.
  return signIn(email);
}

async function decideApplication(handle: MemberHandle, sessions: SeedSessions) {
  const member = seedMembers[handle];
  const options = { client: sessions.amara.client, path: { memberId: sessions[handle].id } };
  if (member.isAdmin) await grantAdmin(sessions[handle].email);
  else if (member.status === 'rejected') await rejectMember(options);
  else if (member.status !== 'pending') await approveMember(options);
}

/** Creates every account. A member who is to be suspended stays approved until the moderation step. */
export async function seedAccounts() {
  const sessions = {} as SeedSessions;
  for (const handle of handles) {
    sessions[handle] = await createAccount(handle);
  }
  for (const handle of handles) {
    await runAtTime(getJoinTime(handle).add(1, 'hour'), () => decideApplication(handle, sessions));
  }
  return sessions;
}
