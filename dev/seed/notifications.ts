import { listNotifications, markNotificationsRead } from '@/api/generated';

import type { MemberSession } from '../fixtures/members';
import type { SeedSessions } from './accounts';
import { seedMembers, type MemberHandle } from './data/members';

const UNREAD_COUNT = 3;

async function readOlderNotifications({ client }: MemberSession) {
  let { data: page } = await listNotifications({ client, query: { limit: UNREAD_COUNT } });
  while (page.nextCursor) {
    ({ data: page } = await listNotifications({ client, query: { cursor: page.nextCursor } }));
    await Promise.all(page.items.map(({ id }) => markNotificationsRead({ client, body: { subjectId: id } })));
  }
}

/** Leaves each approved member the newest `UNREAD_COUNT` notifications of the earlier steps unread. */
export async function seedNotifications(sessions: SeedSessions) {
  for (const handle of Object.keys(sessions) as MemberHandle[]) {
    if (seedMembers[handle].status === 'approved') await readOlderNotifications(sessions[handle]);
  }
}
