import type { ComponentProps } from 'react';

import { useStackNavigation } from '@/navigation/stack';

import { EmptyState } from './EmptyState';

/** The state of a screen whose subject the viewer cannot open. Its default action leaves the screen. */
export function UnavailableState(overrides: Partial<ComponentProps<typeof EmptyState>>) {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title="No longer available"
      message="It may have been removed, or it’s no longer shared with you."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      {...overrides}
    />
  );
}
