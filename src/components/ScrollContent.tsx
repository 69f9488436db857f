import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useTheme } from '@/theme';

import { useContentPadding } from './content-padding';

type ScrollContentProps = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

/** The scrolling body of a screen, with the gutter and the standard gap between its children. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...scrollViewProps }: ScrollContentProps) {
  const { spacing } = useTheme();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[padding, { flexGrow: 1, gap: spacing.md }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
