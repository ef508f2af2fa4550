import { AppState } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../../store/toastStore';
import { findTripOffer } from '../../store/tripOfferStore';
import { formatDistance, formatMoney, joinDetails } from '../../utils/formatters';
import { logError } from '../../utils/logError';
import { createTaskQueue } from '../../utils/taskQueue';
import { getDevice } from '../deviceService';

// Showing takes several native calls. A cancellation that overtook them would leave the alert on.
const enqueueTask = createTaskQueue();

function updateNotifications(update) {
  return enqueueTask(() => update(getDevice().notifications)).catch((error) =>
    logError('updateNotifications', error),
  );
}

export const isAppInBackground = () => AppState.currentState === 'background';

/** @param {import('../../api/schema').TripOffer} tripOffer */
export function startAlert(tripOffer, timeoutMs) {
  const { tripId, sentAt, pickup, dropoff, loadNote, fareEgp, pickupDistanceMeters } = tripOffer;
  const title = joinDetails(i18n.t('driver:offer.title'), formatMoney(fareEgp));
  const stops = i18n.t('driver:notifications.alertBody', {
    pickup: pickup.address,
    dropoff: dropoff.address,
    distance: formatDistance(pickupDistanceMeters),
  });
  const body = loadNote ? `${stops}\n${loadNote}` : stops;
  return updateNotifications(({ showAlert }) =>
    showAlert({ tripId, sentAt, title, body, timeoutMs }),
  );
}

export function stopAlert(tripId) {
  return updateNotifications(({ cancelAlert }) => cancelAlert(tripId));
}

/**
 * Stops the alerts that have no open offer. They outlive the JavaScript runtime, which Android
 * starts afresh for each position once it has killed the app's process.
 */
export function stopOrphanedAlerts() {
  return updateNotifications(async ({ getAlertingTripIds, cancelAlert }) => {
    for (const tripId of await getAlertingTripIds()) {
      if (!findTripOffer(tripId)) await cancelAlert(tripId);
    }
  });
}

export function showMessageNotification(message) {
  return updateNotifications(({ showMessage }) => showMessage(message));
}

/** Shows a toast, or a notification while the driver is not looking at the app. */
export async function warnDriver(message) {
  if (isAppInBackground()) await showMessageNotification(message);
  else showToast(message, 'error');
}

export function startNotificationService() {
  // The screens show the current state, which an earlier message could contradict.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') updateNotifications(({ cancelMessages }) => cancelMessages());
  });
}
