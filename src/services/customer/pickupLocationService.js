import { i18n } from '../../i18n';
import { useConfigStore } from '../../store/configStore';
import { useCustomerLocationStore } from '../../store/customerLocationStore';
import { getOrderDraft, setAutomaticPickup } from '../../store/orderDraftStore';
import { showToast } from '../../store/toastStore';
import { logError } from '../../utils/logError';
import { getDevice } from '../deviceService';

// About 20 m. A smaller change is GPS noise, and would only reload the address and the fare.
const MIN_PICKUP_CHANGE_DEGREES = 0.0002;
// Android's location dialogs pause and resume the app, so an immediate attempt would reopen them.
const MIN_FOREGROUND_INTERVAL_MS = 60_000;

const getLocationState = () => useCustomerLocationStore.getState();

function isInServiceArea({ lat, lng }) {
  const { west, south, east, north } = useConfigStore.getState().config.serviceArea.bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Whether the user is waiting for the phone's position to replace the current pick-up. */
function isReplacingPickup() {
  const { attempt, isLocating } = getLocationState();
  const { pickup } = getOrderDraft();
  return isLocating && attempt.isUserRequest && pickup !== null && pickup === attempt.pickupAtStart;
}

function shouldMovePickup({ lat, lng }) {
  const { pickup, isPickupManual } = getOrderDraft();
  if (!pickup || isReplacingPickup()) return true;
  const changeDegrees = Math.hypot(lat - pickup.lat, lng - pickup.lng);
  return !isPickupManual && changeDegrees > MIN_PICKUP_CHANGE_DEGREES;
}

/** The customer may have left an earlier automatic pick-up. One with a fare on screen is kept. */
function clearUnconfirmedPickup() {
  const { isPickupManual, dropoff } = getOrderDraft();
  if (!isPickupManual && !dropoff) setAutomaticPickup(null);
}

/** Ends the wait for a position. A position that arrives later is still applied. */
export function reportLocationProblem(problem) {
  clearUnconfirmedPickup();
  if (isReplacingPickup()) showToast(i18n.t(`customer:location.problem.${problem}`));
  useCustomerLocationStore.setState({ isLocating: false, problem });
}

function applyPosition({ lat, lng }) {
  const point = { lat, lng };
  if (!isInServiceArea(point)) {
    reportLocationProblem('outside_service_area');
    return;
  }
  if (shouldMovePickup(point)) setAutomaticPickup(point);
  useCustomerLocationStore.setState({ isLocating: false, problem: null });
}

async function runLocationAttempt({ isUserRequest }) {
  const { location } = getDevice();
  const canPrompt = isUserRequest || getLocationState().attempt === null;
  const attempt = { isUserRequest, startedAtMs: Date.now(), pickupAtStart: getOrderDraft().pickup };
  const isLatestAttempt = () => getLocationState().attempt === attempt;
  useCustomerLocationStore.setState({ attempt, isLocating: true, problem: null });

  try {
    const permission = await (canPrompt
      ? location.requestForegroundPermission()
      : location.getForegroundPermission());
    if (permission !== 'granted') {
      if (isLatestAttempt()) reportLocationProblem(permission);
      return;
    }
    const lastKnownPosition = await location.getLastKnownPosition();
    if (!isLatestAttempt()) return;
    if (lastKnownPosition) applyPosition(lastKnownPosition);
    else clearUnconfirmedPickup();

    const currentPosition = await location.getCurrentPosition();
    if (isLatestAttempt()) applyPosition(currentPosition);
  } catch (error) {
    logError('runLocationAttempt', error);
    if (isLatestAttempt() && getLocationState().isLocating) reportLocationProblem('unavailable');
  }
}

/** Updates a pick-up that the user did not set. Only the first attempt prompts for permission. */
export function refreshAutomaticPickup() {
  return runLocationAttempt({ isUserRequest: false });
}

export function shouldRefreshOnForeground() {
  const { attempt, problem } = getLocationState();
  const mayHaveNewPermission = problem === 'denied' || problem === 'blocked';
  return mayHaveNewPermission || Date.now() - attempt.startedAtMs > MIN_FOREGROUND_INTERVAL_MS;
}

/** Replaces the current pick-up, also one that the user set, with the phone's position. */
export function movePickupToCurrentLocation() {
  return runLocationAttempt({ isUserRequest: true });
}
