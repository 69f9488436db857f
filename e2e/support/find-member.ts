import { listMembers } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';

export async function findMemberId({ client }: MemberSession, name: string) {
  const { data } = await listMembers({ client, query: { q: name } });
  if (!data.items[0]) throw new Error(`no member of the directory matches "${name}"`);
  return data.items[0].id;
}
