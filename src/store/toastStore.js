import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** @param {'info' | 'success' | 'error'} kind */
export function showToast(message, kind = 'info') {
  useToastStore.setState({ toast: { message, kind } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
