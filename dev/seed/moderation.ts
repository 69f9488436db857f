import dayjs from 'dayjs';

import {
  blockMember,
  createReport,
  dismissReport,
  getThread,
  listReportGroups,
  removeReportTarget,
  type ReportInput,
  suspendMember,
  updateCommunity,
} from '@/api/generated';

import { sendMessage } from '../fixtures/chat';
import type { MemberSession } from '../fixtures/members';
import { publishPost } from '../fixtures/posts';
import { runAtTime } from '../fixtures/server';
import type { SeedSessions } from './accounts';
import type { SeedListingIds } from './listings';

const community = {
  name: 'Meridian Fellows',
  contactEmail: 'admins@example.org',
  rules: [
    'Treat every home, and everyone in it, with care.',
    'Stays are free. Never ask for or offer payment.',
    'No advertising or sales pitches.',
    'Keep addresses and private messages to yourself.',
    'Report anything that feels unsafe.',
  ].join('\n'),
};

function runHoursAgo<Result>(hours: number, work: () => Promise<Result>) {
  return runAtTime(dayjs().subtract(hours, 'hour'), work);
}

function fileReport({ client }: MemberSession, hoursAgo: number, body: ReportInput) {
  return runHoursAgo(hoursAgo, () => createReport({ client, body }));
}

async function sendReportedMessage(
  sender: MemberSession,
  recipient: MemberSession,
  hoursAgo: number,
  text: string,
) {
  await runHoursAgo(hoursAgo + 1, () => sendMessage(sender, recipient, text));
  const { data: thread } = await getThread({ client: recipient.client, path: { memberId: sender.id } });
  for (const { id: targetId } of thread.messages.slice(-1)) {
    await fileReport(recipient, hoursAgo, { targetType: 'message', targetId, reason: 'Asking for payment' });
  }
}

async function seedPastDecisions({ amara, marcus, priya, arjun }: SeedSessions) {
  const { client } = amara;
  const path = { memberId: marcus.id };
  await runHoursAgo(200, () => blockMember({ client, path }));
  await sendReportedMessage(marcus, priya, 150, 'My flat is £60 a night for fellows. Cash is easiest.');
  await fileReport(marcus, 148, { targetType: 'member', targetId: arjun.id, reason: 'Spam or misleading' });

  const { data: queue } = await listReportGroups({ client });
  for (const { id: reportId, member } of queue.items) {
    const options = { client, path: { reportId } };
    if (member.id === marcus.id) await runHoursAgo(146, () => removeReportTarget({ ...options, body: {} }));
    else await runHoursAgo(145, () => dismissReport(options));
  }
  const reason = 'Asked members to pay for stays, and carried on after a warning.';
  await runHoursAgo(120, () => suspendMember({ client, path, body: { reason } }));
}

async function seedOpenReports(
  { ethan, linh, giulia, arjun, anders }: SeedSessions,
  listingIds: SeedListingIds,
) {
  const post = await runHoursAgo(10 * 24, () =>
    publishPost(ethan, {
      kind: 'opportunity',
      title: '20% off my pitch coaching',
      body: 'Six sessions at a special rate for fellows. Message me for the payment link.',
    }),
  );
  const postReport = { targetType: 'post', targetId: post.id, reason: 'Spam or misleading' } as const;
  await fileReport(giulia, 27, { ...postReport, details: 'This reads like an advert, not an opportunity.' });
  await fileReport(arjun, 20, postReport);
  await sendReportedMessage(
    ethan,
    linh,
    5,
    'Happy to host you! I usually ask guests for $30 a night towards bills.',
  );
  await fileReport(anders, 2, {
    targetType: 'listing',
    targetId: listingIds.cascaisRoom,
    reason: 'Something else',
    details: 'The photos seem to be from before the move. The room is lovely, but it’s a different one.',
  });
}

export async function seedModeration(sessions: SeedSessions, listingIds: SeedListingIds) {
  await runHoursAgo(240, () => updateCommunity({ client: sessions.amara.client, body: community }));
  await seedPastDecisions(sessions);
  await seedOpenReports(sessions, listingIds);
}
