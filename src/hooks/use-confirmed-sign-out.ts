import { confirmAction } from '@/components/overlay';
import { useAdapters } from '@/platform';
import { signOut } from '@/stores/session';

/** Returns the handler of every Sign out button. */
export function useConfirmedSignOut(): () => Promise<void> {
  const adapters = useAdapters();

  return async () => {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'Everything Porchlight saved on this phone is removed. Your account stays as it is.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut(adapters);
  };
}
