import { type RoutePaths, Stack } from '@/navigation/stack';

import { MemberProfileScreen } from './MemberProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileEditScreen } from './ProfileEditScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

export type MembersParams = {
  MemberProfile: { memberId: string };
  ProfileEdit: undefined;
  ProfileSetup: undefined;
  Privacy: undefined;
};

export const membersPaths: RoutePaths<MembersParams> = {
  MemberProfile: 'members/:memberId',
  ProfileEdit: 'profile-edit',
  Privacy: 'privacy',
};

export const membersScreens = (
  <>
    <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);

export const profileSetupScreen = <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
