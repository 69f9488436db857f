import type { ReportTargetType } from '@/api/generated';
import { type RoutePaths, Stack } from '@/navigation/stack';

import { AboutScreen } from './AboutScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { BlockMemberScreen } from './BlockMemberScreen';
import { ReportScreen } from './ReportScreen';

export type ModerationParams = {
  Report: { targetType: ReportTargetType; targetId: string };
  BlockMember: { memberId: string };
  BlockedMembers: undefined;
  About: undefined;
};

export const moderationPaths: RoutePaths<ModerationParams> = {
  Report: 'report',
  BlockMember: 'members/:memberId/block',
  BlockedMembers: 'blocked',
  About: 'about',
};

export const moderationScreens = (
  <>
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="BlockMember" component={BlockMemberScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
