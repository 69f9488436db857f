import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

export const HasFooterContext = createContext(false);

/** Padding for scrolling content. It clears the home indicator unless a footer or the tab bar does. */
export function useContentPadding() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const hasBottomBar = use(HasFooterContext) || use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg + (hasBottomBar ? 0 : insets.bottom),
  };
}
