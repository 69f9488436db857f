import { usePostUpdates, useRequestUpdates, useSocket } from '@/realtime';
import { useChatSync } from '@/screens/chat/use-chat-sync';
import { useBadgeSync } from '@/screens/notifications/use-badge-sync';
import { useMarkOpenSubjectRead } from '@/screens/notifications/use-mark-read';
import { usePush } from '@/screens/notifications/use-push';
import { useExactLocationSync } from '@/screens/stays/use-exact-location-sync';

/**
 * Runs the hooks that last as long as an approved member's session. It mounts once the navigator is
 * ready, so they may use `navigationRef`.
 */
export function MemberServices() {
  useSocket();
  useChatSync();
  useRequestUpdates();
  usePostUpdates();
  useExactLocationSync();
  usePush();
  useBadgeSync();
  useMarkOpenSubjectRead();
  return null;
}
