import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../api/apiError';
import { useConnectionStore } from '../store/connectionStore';
import { showErrorToast } from './errorService';

function shouldRetry(failureCount, error) {
  return failureCount < 1 && isTransientError(error) && useConnectionStore.getState().isOnline;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The synchronization service refetches on reconnection and on return to the foreground.
    // `networkMode` makes an offline request fail, where the default would hold it back silently.
    queries: { networkMode: 'always', retry: shouldRetry, refetchOnWindowFocus: false },
    // A mutation that passes its own `onError` replaces the toast.
    mutations: { networkMode: 'always', onError: showErrorToast },
  },
});
