import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/tokens';

/** Returns the `refreshControl` element that refetches `query`. A failure shows a toast. */
export function useRefreshControl(query) {
  const refresh = useMutation({ mutationFn: () => query.refetch({ throwOnError: true }) });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      colors={[colors.primary.DEFAULT]}
      tintColor={colors.primary.DEFAULT}
    />
  );
}
