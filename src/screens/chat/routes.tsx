import type { RoutePaths } from '@/navigation/stack';

export type ChatParams = {
  Chat: { memberId: string };
};

export const chatPaths: RoutePaths<ChatParams> = {
  Chat: 'chat/:memberId',
};

export const chatScreens = <></>;
