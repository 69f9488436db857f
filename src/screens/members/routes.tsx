import type { RoutePaths } from '@/navigation/stack';

export type MembersParams = {
  MemberProfile: { memberId: string };
  ProfileEdit: undefined;
  Privacy: undefined;
};

export const membersPaths: RoutePaths<MembersParams> = {
  MemberProfile: 'members/:memberId',
  ProfileEdit: 'profile-edit',
  Privacy: 'privacy',
};

export const membersScreens = <></>;
