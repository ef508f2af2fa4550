import { create } from 'zustand';
import { onSessionReset } from './sessionStore';

export const useConfirmationStore = create(() => ({ confirmation: null }));

export function resolveConfirmation(isConfirmed) {
  const { confirmation } = useConfirmationStore.getState();
  useConfirmationStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/**
 * Asks in the app's own sheet. Without `confirmLabel`, the sheet only informs.
 *
 * @param {{ title: string, message?: string, icon?: Function, confirmLabel?: string,
 *   cancelLabel?: string, isDestructive?: boolean }} options
 * @returns {Promise<boolean>}
 */
export function requestConfirmation(options) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}

onSessionReset(() => resolveConfirmation(false));
