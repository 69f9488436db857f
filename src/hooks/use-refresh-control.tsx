import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme';

/** Returns a control that spins only for the user's own pull, never for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
