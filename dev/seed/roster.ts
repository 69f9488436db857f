import dayjs from 'dayjs';

import { importRoster } from '@/api/generated';

import { runAtTime } from '../fixtures/server';
import type { SeedSessions } from './accounts';
import { type MemberHandle, seedMembers } from './data/members';

/** Jonas applied with another address than this one, so he is not verified. The others have not applied. */
const unclaimedRows = [
  'j.berger@alpenstrom.example.org,Jonas Berger,Alpenstrom Cooperative,2020',
  'adaeze@example.org,Adaeze Nwosu,Lagos Transit Lab,2023',
  'bruno@example.org,Bruno Teixeira,Mata Viva,2021',
  'hana@example.org,Hana Novak,Open Schools,2025',
];

export async function seedRoster(sessions: SeedSessions) {
  const memberRows = (Object.keys(seedMembers) as MemberHandle[]).flatMap((handle) => {
    const { name, organization, cohort } = seedMembers[handle];
    return cohort && handle !== 'jonas'
      ? `${sessions[handle].email},"${name}","${organization}",${cohort}`
      : [];
  });
  const body = ['Email,Name,Organization,Cohort', ...memberRows, ...unclaimedRows].join('\n');
  await runAtTime(dayjs().subtract(4, 'day'), () => importRoster({ client: sessions.amara.client, body }));
}
