import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './params';

/** Navigates from outside a screen, as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
