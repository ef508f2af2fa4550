import { fetchTripOffers } from '../../api/driverApi';
import { getRemainingMs } from '../../api/serverClock';
import { socket } from '../../api/socketClient';
import { acceptTrip, rejectTrip } from '../../api/tripApi';
import { i18n } from '../../i18n';
import {
  getDutyStatus,
  isDriverSignedIn,
  isWaitingForOffers,
  subscribeToDutyStatus,
} from '../../store/dutyStore';
import { showToast } from '../../store/toastStore';
import { findTripOffer, getTripOffers, useTripOfferStore } from '../../store/tripOfferStore';
import { logError } from '../../utils/logError';
import { refreshCurrentTrip, runTripCommand, TRIPS_QUERY_KEY } from '../currentTripService';
import { getDevice } from '../deviceService';
import { getErrorMessage } from '../errorService';
import { queryClient } from '../queryClient';
import { registerRefresh } from '../synchronizationService';
import {
  isAppInBackground,
  startAlert,
  stopAlert,
  stopOrphanedAlerts,
  warnDriver,
} from './notificationService';

const CLOSED_OFFER_ERROR_CODES = ['already_taken', 'offer_closed'];
const MESSAGE_KEY_BY_CLOSE_REASON = {
  taken: 'errors:already_taken',
  cancelled: 'driver:offer.cancelled',
};

// One set per offer list request in flight: the trips whose offers changed since it was sent.
const changedTripIdSets = new Set();
const rejectedSentAtByTripId = new Map();
let expiryTimer;

const isAccepting = (tripId) => useTripOfferStore.getState().acceptingTripId === tripId;

/** Stores the offer of a trip, or removes it when `tripOffer` is null. */
function setTripOffer(tripId, tripOffer) {
  const otherOffers = getTripOffers().filter((offer) => offer.tripId !== tripId);
  useTripOfferStore.setState({ tripOffers: tripOffer ? [...otherOffers, tripOffer] : otherOffers });
  for (const changedTripIds of changedTripIdSets) changedTripIds.add(tripId);
}

function closeTripOffer(tripId) {
  setTripOffer(tripId, null);
  stopAlert(tripId);
}

/** Android stops its timer in the background, so every tracked position calls this too. */
export function closeExpiredTripOffers() {
  for (const { tripId, expiresAt } of getTripOffers()) {
    if (getRemainingMs(expiresAt) === 0) closeTripOffer(tripId);
  }
  clearTimeout(expiryTimer);
  const timeouts = getTripOffers().map(({ expiresAt }) => getRemainingMs(expiresAt));
  if (timeouts.length > 0) expiryTimer = setTimeout(closeExpiredTripOffers, Math.min(...timeouts));
}

/** An offer that reopens has a later `sentAt`. */
function isNewOffer({ tripId, sentAt }) {
  const knownSentAt = findTripOffer(tripId)?.sentAt ?? rejectedSentAtByTripId.get(tripId);
  return !isAccepting(tripId) && (!knownSentAt || sentAt > knownSentAt);
}

function openTripOffer(tripOffer) {
  const timeoutMs = getRemainingMs(tripOffer.expiresAt);
  if (!isWaitingForOffers() || timeoutMs === 0 || !isNewOffer(tripOffer)) return;
  setTripOffer(tripOffer.tripId, tripOffer);
  closeExpiredTripOffers();
  startAlert(tripOffer, timeoutMs);
}

function handleOfferClosed({ tripId, reason }) {
  const messageKey = MESSAGE_KEY_BY_CLOSE_REASON[reason];
  if (!isAppInBackground()) {
    if (messageKey && findTripOffer(tripId)) showToast(i18n.t(messageKey));
    // Every closed offer changes the adherence rate.
    queryClient.invalidateQueries({ queryKey: [TRIPS_QUERY_KEY] });
  }
  closeTripOffer(tripId);
}

/**
 * Makes the open offers match a list from the server. An offer that opened or closed while the
 * request was in flight is left alone, since the list may be older than that change.
 *
 * @param {() => Promise<import('../../api/schema').TripOfferList>} requestList
 */
export async function synchronizeTripOffers(requestList) {
  const changedTripIds = new Set();
  changedTripIdSets.add(changedTripIds);
  try {
    const { items } = await requestList();
    // A driver on a trip gets no offers, so the event that ended the trip may have been lost.
    if (items.length > 0 && getDutyStatus() === 'onTrip') await refreshCurrentTrip();

    const isUnchanged = ({ tripId }) => !changedTripIds.has(tripId) && !isAccepting(tripId);
    for (const { tripId } of getTripOffers().filter(isUnchanged)) {
      if (!items.some((item) => item.tripId === tripId)) closeTripOffer(tripId);
    }
    items.filter(isUnchanged).forEach(openTripOffer);
  } finally {
    changedTripIdSets.delete(changedTripIds);
  }
  await stopOrphanedAlerts();
}

async function refreshTripOffers() {
  closeExpiredTripOffers();
  if (getDutyStatus() !== 'off') await synchronizeTripOffers(fetchTripOffers);
}

/** Tells the driver of a failure. After a network error the offer stays, to be accepted again. */
export async function acceptTripOffer({ tripId }) {
  if (useTripOfferStore.getState().acceptingTripId) return;
  useTripOfferStore.setState({ acceptingTripId: tripId });
  stopAlert(tripId);
  try {
    await runTripCommand(() => acceptTrip(tripId));
    getDevice().haptics.playFeedback('success');
  } catch (error) {
    if (CLOSED_OFFER_ERROR_CODES.includes(error.code)) closeTripOffer(tripId);
    // When only the reply was lost, the socket has already delivered the trip.
    if (isDriverSignedIn() && getDutyStatus() !== 'onTrip')
      await warnDriver(getErrorMessage(error));
  } finally {
    useTripOfferStore.setState({ acceptingTripId: null });
  }
}

/** Closes the offer at once. If the request fails, the offer times out on the server instead. */
export async function rejectTripOffer({ tripId, sentAt }) {
  rejectedSentAtByTripId.set(tripId, sentAt);
  closeTripOffer(tripId);
  await rejectTrip(tripId).catch((error) => logError('rejectTrip', error));
}

function handleDutyStatusChange() {
  if (isWaitingForOffers()) return;
  for (const { tripId } of getTripOffers()) closeTripOffer(tripId);
  rejectedSentAtByTripId.clear();
}

export function startTripOfferService() {
  socket.on('trip:offer', openTripOffer);
  socket.on('offer:closed', handleOfferClosed);
  registerRefresh(refreshTripOffers);
  subscribeToDutyStatus(handleDutyStatusChange);
}
