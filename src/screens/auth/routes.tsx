import { type RoutePaths, Stack } from '@/navigation/stack';

import { WelcomeScreen } from './sign-in/WelcomeScreen';
import { MemberStatusScreen } from './status/MemberStatusScreen';

export type AuthParams = {
  Welcome: undefined;
  MemberStatus: undefined;
  Security: undefined;
  ChangeEmail: undefined;
};

export const authPaths: RoutePaths<AuthParams> = {
  Welcome: 'welcome',
  MemberStatus: 'status',
  Security: 'security',
  ChangeEmail: 'security/email',
};

export const signInScreens = <Stack.Screen name="Welcome" component={WelcomeScreen} />;

export const unapprovedScreens = <Stack.Screen name="MemberStatus" component={MemberStatusScreen} />;

export const authScreens = <></>;
