import type { IconName } from './Icon';

/** A button that a container renders in its own style. */
export type Action = { label: string; icon?: IconName; busy?: boolean; onPress: () => void };
