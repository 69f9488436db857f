import { MenuRow } from '@/components/MenuRow';
import { confirmAction } from '@/components/overlay';
import { useAdapters } from '@/platform';
import { signOut, useViewer } from '@/stores/session';

export function SignOutRow() {
  const adapters = useAdapters();
  const { email } = useViewer();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: `You can sign in again with ${email}.`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut(adapters);
  }

  return <MenuRow icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />;
}
