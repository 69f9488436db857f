import type { RoutePaths } from '@/navigation/stack';

export type AuthParams = {
  Security: undefined;
  ChangeEmail: undefined;
};

export const authPaths: RoutePaths<AuthParams> = {
  Security: 'security',
  ChangeEmail: 'security/email',
};

export const authScreens = <></>;
