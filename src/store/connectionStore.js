import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  /** The phone has a network. */
  isOnline: true,
  /** The socket failed to reach the server and is retrying. */
  isReconnecting: false,
}));

export const useIsOnline = () => useConnectionStore((state) => state.isOnline);
