import { Header } from '@/components/Header';
import { MenuGroup } from '@/components/MenuGroup';
import { MenuRow } from '@/components/MenuRow';
import { useConfirmedSignOut } from '@/hooks/use-confirmed-sign-out';
import type { ScreenProps } from '@/navigation/stack';

import { ProfileForm } from './ProfileForm';

/** The first screen of a member who was approved without applying. Saving a name opens the tabs. */
export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const confirmSignOut = useConfirmedSignOut();
  return (
    <ProfileForm
      header={<Header title="Welcome to Porchlight" subtitle="Start with your name. The rest can wait." />}
      submitLabel="Continue"
    >
      <MenuGroup title="Account">
        <MenuRow icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
        <MenuRow
          icon="download-outline"
          label="Export my data"
          onPress={() => navigation.navigate('ExportData')}
        />
        <MenuRow
          destructive
          icon="trash-outline"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
    </ProfileForm>
  );
}
