import { AccountLinks } from '@/components/AccountLinks';
import { Header } from '@/components/Header';

import { ProfileForm } from './ProfileForm';

/** The first screen of a member who was approved without applying. Saving a name opens the tabs. */
export function ProfileSetupScreen() {
  return (
    <ProfileForm
      header={<Header title="Welcome to Porchlight" subtitle="Start with your name. The rest can wait." />}
      submitLabel="Continue"
    >
      <AccountLinks />
    </ProfileForm>
  );
}
