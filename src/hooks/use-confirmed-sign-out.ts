import { confirmAction } from '@/components/overlay';
import { formatCount } from '@/lib/format';
import { useAdapters } from '@/platform';
import { countUnsentMessages } from '@/stores/outbox';
import { signOut } from '@/stores/session';

/** Returns the handler of every Sign out button. */
export function useConfirmedSignOut(): () => Promise<void> {
  const adapters = useAdapters();

  return async () => {
    const unsentCount = countUnsentMessages();
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `You’ll lose ${formatCount(unsentCount, 'unsent message')} if you sign out now.`
          : 'Everything Porchlight saved on this phone is removed. Your account stays as it is.',
      confirmLabel: 'Sign out',
      destructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut(adapters);
  };
}
