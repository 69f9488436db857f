import type { Message } from '@/api/generated';

/** Returns 0 for an empty list, as the server's read markers do. */
export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

export function getFirstSequence(messages: Message[]): number {
  return messages[0]?.sequence ?? 1;
}

/**
 * Returns the latest run of consecutive messages, oldest first, preferring `incoming` copies. Whatever
 * precedes a gap is left to history paging, so the screen never skips a message silently.
 */
export function mergeMessages(cached: Message[], incoming: Message[]): Message[] {
  const messagesBySequence = new Map([...cached, ...incoming].map((message) => [message.sequence, message]));
  const newestFirst: Message[] = [];
  let message = messagesBySequence.get(Math.max(getLastSequence(cached), getLastSequence(incoming)));
  while (message) {
    newestFirst.push(message);
    message = messagesBySequence.get(message.sequence - 1);
  }
  return newestFirst.reverse();
}
