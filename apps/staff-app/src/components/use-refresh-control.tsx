import { useTheme } from '@chalkline/ui';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Returns a pull-to-refresh control that spins for a pull, never for a background refetch. */
export function useRefreshControl(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { color } = useTheme().hues.primary;
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={color}
        colors={[color]}
        onRefresh={() => {
          setIsRefreshing(true);
          void refetch().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}
