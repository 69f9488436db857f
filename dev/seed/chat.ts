import dayjs from 'dayjs';

import { readThread, sendMessage } from '../fixtures/chat';
import { runAtTime } from '../fixtures/server';
import type { SeedSessions } from './accounts';
import { type SeedThread, seedThreads } from './data/threads';

async function createThread(
  { members: [first, second], messages, isUnread }: SeedThread,
  sessions: SeedSessions,
) {
  for (const [handle, hoursAgo, text] of messages) {
    const sender = sessions[handle];
    const recipient = sessions[handle === first ? second : first];
    await runAtTime(dayjs().subtract(hoursAgo * 60, 'minute'), async () => {
      await readThread(sender, recipient);
      await sendMessage(sender, recipient, text);
      if (!isUnread) await readThread(recipient, sender);
    });
  }
}

/** The members of each thread become connections. */
export async function seedChat(sessions: SeedSessions) {
  for (const thread of seedThreads) {
    await createThread(thread, sessions);
  }
}
