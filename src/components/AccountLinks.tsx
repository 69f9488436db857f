import { useStackNavigation } from '@/navigation/stack';
import { useConfirmedSignOut } from '@/hooks/use-confirmed-sign-out';
import { useViewer } from '@/stores/session';

import { MenuGroup } from './MenuGroup';
import { MenuRow } from './MenuRow';

/** What a member without access to the tabs can still do. */
export function AccountLinks() {
  const { navigate } = useStackNavigation();
  const { email } = useViewer();
  const signOut = useConfirmedSignOut();

  return (
    <MenuGroup title="Your account" footnote={`Signed in as ${email}`}>
      <MenuRow icon="log-out-outline" label="Sign out" trailing={null} onPress={signOut} />
      <MenuRow icon="download-outline" label="Export my data" onPress={() => navigate('ExportData')} />
      <MenuRow
        destructive
        icon="trash-outline"
        label="Delete account"
        onPress={() => navigate('DeleteAccount')}
      />
    </MenuGroup>
  );
}
