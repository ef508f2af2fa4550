import Banknote from 'lucide-react-native/icons/banknote';
import { cancelTrip, createTrip, fetchTrip } from '../../api/tripApi';
import { i18n } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { dismissEndedTrip } from '../../store/currentTripStore';
import { showToast } from '../../store/toastStore';
import { formatMoney } from '../../utils/formatters';
import { isTripActive } from '../../utils/tripStatus';
import { runTripCommand } from '../currentTripService';

async function createOrFetchActiveTrip(request) {
  try {
    return await createTrip(request);
  } catch (error) {
    if (error.code !== 'active_trip_exists') throw error;
    return fetchTrip(error.details.tripId);
  }
}

function confirmChangedFare(previousFareEgp, fareEgp) {
  const fare = formatMoney(fareEgp);
  const previousFare = formatMoney(previousFareEgp);
  return requestConfirmation({
    icon: Banknote,
    title: i18n.t('customer:fare.changedTitle'),
    message: i18n.t('customer:fare.changedMessage', { fare, previousFare }),
    confirmLabel: i18n.t('customer:fare.orderAtFare', { fare }),
  });
}

/**
 * Orders a trip and shows it. When the server's fare differs from `expectedFareEgp`, this calls
 * `onFareChange`, and orders at the new fare only after the customer confirms it.
 *
 * @param {import('../../api/schema').TripRequest} request
 * @param {(fareEgp: number) => void} onFareChange
 */
export async function orderTrip(request, onFareChange) {
  try {
    await runTripCommand(() => createOrFetchActiveTrip(request));
  } catch (error) {
    if (error.code !== 'fare_changed') throw error;

    const { fareEgp } = error.details;
    onFareChange(fareEgp);
    if (await confirmChangedFare(request.expectedFareEgp, fareEgp)) {
      await orderTrip({ ...request, expectedFareEgp: fareEgp }, onFareChange);
    }
  }
}

export async function cancelOrder(tripId) {
  try {
    await runTripCommand(() => cancelTrip(tripId));
  } catch (error) {
    if (error.code !== 'invalid_status') throw error;
    // An order that expired first needs no toast, since its screen says so.
    const trip = await fetchTrip(tripId);
    if (isTripActive(trip)) showToast(i18n.t('customer:waiting.acceptedBeforeCancel'));
  }
}

export function dismissCancelledOrder() {
  dismissEndedTrip();
  showToast(i18n.t('customer:waiting.cancelled'));
}
