import { Stack, type RoutePaths } from '@/navigation/stack';

import { AppearanceScreen } from './AppearanceScreen';

export type MeParams = {
  Appearance: undefined;
};

export const mePaths: RoutePaths<MeParams> = {
  Appearance: 'appearance',
};

export const meScreens = <Stack.Screen name="Appearance" component={AppearanceScreen} />;
