import type { RoutePaths } from '@/navigation/stack';

export type ModerationParams = {
  Report: { targetType: string; targetId: string };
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

export const moderationScreens = <></>;
