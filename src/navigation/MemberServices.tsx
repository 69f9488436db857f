import { useRequestUpdates, useSocket } from '@/realtime';
import { useChatSync } from '@/screens/chat/use-chat-sync';

/**
 * Runs the hooks that last as long as an approved member's session. It mounts once the navigator is
 * ready, so they may use `navigationRef`.
 */
export function MemberServices() {
  useSocket();
  useChatSync();
  useRequestUpdates();
  return null;
}
