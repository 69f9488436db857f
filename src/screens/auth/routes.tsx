import { type RoutePaths, Stack } from '@/navigation/stack';

import type { SentCode } from './email-code/request-code';
import { ChangeEmailScreen } from './security/ChangeEmailScreen';
import { ConfirmEmailScreen } from './security/ConfirmEmailScreen';
import { SecurityScreen } from './security/SecurityScreen';
import { SignInCodeScreen } from './sign-in/SignInCodeScreen';
import { SignInEmailScreen } from './sign-in/SignInEmailScreen';
import { WelcomeScreen } from './sign-in/WelcomeScreen';
import { EditApplicationScreen } from './status/EditApplicationScreen';
import { MemberStatusScreen } from './status/MemberStatusScreen';

export type AuthParams = {
  Welcome: undefined;
  SignInEmail: { fallbackReason: string } | undefined;
  SignInCode: SentCode;
  MemberStatus: undefined;
  EditApplication: undefined;
  Security: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: SentCode;
};

/** Screens that display a parameter have no path, so that a link cannot put its own words on them. */
export const authPaths: RoutePaths<AuthParams> = {
  Welcome: 'welcome',
  MemberStatus: 'application',
  Security: 'security',
  ChangeEmail: 'security/email',
};

export const signInScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animationTypeForReplace: 'pop' }} />
    <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const unapprovedScreens = (
  <>
    <Stack.Screen name="MemberStatus" component={MemberStatusScreen} />
    <Stack.Screen name="EditApplication" component={EditApplicationScreen} />
  </>
);

export const authScreens = (
  <>
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  </>
);
