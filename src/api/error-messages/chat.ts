import type { ErrorMessages } from './types';

export const chatMessages = {
  thread_read_only: 'This conversation is closed to new messages.',
} satisfies ErrorMessages;
