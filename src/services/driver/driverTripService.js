import { i18n } from '../../i18n';
import { resolveConfirmation } from '../../store/confirmationStore';
import { useCurrentTripStore } from '../../store/currentTripStore';
import { isDriverSignedIn } from '../../store/dutyStore';
import { showToast } from '../../store/toastStore';
import { getDevice } from '../deviceService';
import { isAppInBackground, showMessageNotification } from './notificationService';

/**
 * Returns who ended a cancelled trip. The server's expiry job cancels in the driver's name.
 *
 * @returns {'admin' | 'expiry' | 'driver'}
 */
export function getCancellationSource({ status, cancelReason }) {
  if (status === 'cancelled_by_admin') return 'admin';
  return cancelReason === 'driver_unreachable' ? 'expiry' : 'driver';
}

export async function navigateToStop(stop) {
  try {
    await getDevice().links.openNavigation(stop);
  } catch {
    showToast(i18n.t('driver:trip.navigationFailed'), 'error');
  }
}

function handleTripChange({ trip }, { trip: previousTrip }) {
  if (!trip || !isDriverSignedIn() || trip.status === previousTrip?.status) return;
  // An open question was about the previous screen.
  resolveConfirmation(false);
  // The driver may be following Google Maps to a stop that no longer matters.
  if (trip.cancelledAt && isAppInBackground()) {
    showMessageNotification(i18n.t(`driver:cancelled.${getCancellationSource(trip)}.title`));
  }
}

export function startDriverTripService() {
  useCurrentTripStore.subscribe(handleTripChange);
}
