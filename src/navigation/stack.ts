import { type PathConfigMap, useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { StackParams } from './params';

export const Stack = createNativeStackNavigator<StackParams>();

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The deep-link path of each of a feature's routes. */
export type RoutePaths<Params extends object> = PathConfigMap<Params>;

/** `useNavigation` with the stack's own methods: `replace` and `popTo`. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
