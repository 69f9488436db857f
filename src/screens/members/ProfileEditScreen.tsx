import { Header } from '@/components/Header';
import { showToast } from '@/components/overlay';
import type { ScreenProps } from '@/navigation/stack';
import { useViewer } from '@/stores/session';

import { ProfileForm } from './ProfileForm';

export function ProfileEditScreen({ navigation }: ScreenProps<'ProfileEdit'>) {
  const viewer = useViewer();

  function returnToProfile() {
    showToast('Profile saved');
    navigation.popTo('MemberProfile', { memberId: viewer.id });
  }

  return (
    <ProfileForm
      header={<Header back="close" title="Edit profile" />}
      submitLabel="Save profile"
      onSaved={returnToProfile}
    />
  );
}
