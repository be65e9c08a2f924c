import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useNativeUi } from './useNativeUi';
import { useTheme } from './useTheme';

/** Returns a scroll view's `refreshControl`, which spins until `refresh` resolves. `refresh` must not reject. */
export function useRefreshControl(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { RefreshControl } = useNativeUi();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
