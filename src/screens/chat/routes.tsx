import { type RoutePaths, Stack } from '@/navigation/stack';

import { ChatScreen } from './ChatScreen';

export type ChatParams = {
  Chat: { memberId: string };
};

export const chatPaths: RoutePaths<ChatParams> = {
  Chat: 'chat/:memberId',
};

export const chatScreens = <Stack.Screen name="Chat" component={ChatScreen} />;
