import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  refreshAutomaticPickup,
  reportLocationProblem,
  shouldRefreshOnForeground,
} from '../services/customer/pickupLocationService';
import { useIsLocating } from '../store/customerLocationStore';
import { discardStaleDraft } from '../store/orderDraftStore';

export const LOCATION_TIMEOUT_MS = 8_000;

function handleAppStateChange(appState) {
  if (appState !== 'active' || !shouldRefreshOnForeground()) return;
  refreshDraft();
}

function refreshDraft() {
  discardStaleDraft();
  refreshAutomaticPickup();
}

/** Sets the phone's position as the default pick-up, on mount and on return to the foreground. */
export function useAutomaticPickup() {
  const isLocating = useIsLocating();

  useEffect(() => {
    refreshDraft();
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isLocating) return undefined;
    const timer = setTimeout(() => reportLocationProblem('unavailable'), LOCATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocating]);
}
