import type { RoutePaths } from '@/navigation/stack';

export type MeParams = {
  Appearance: undefined;
};

export const mePaths: RoutePaths<MeParams> = {
  Appearance: 'appearance',
};

export const meScreens = <></>;
