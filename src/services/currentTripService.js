import { isTransientError } from '../api/apiError';
import { socket } from '../api/socketClient';
import { fetchActiveTrip, fetchTrip } from '../api/tripApi';
import { useConnectionStore } from '../store/connectionStore';
import {
  applyDriverLocation,
  applyTrip,
  getCurrentTrip,
  removeTrip,
  useCurrentTripStore,
} from '../store/currentTripStore';
import { getCurrentUser } from '../store/sessionStore';
import { logError } from '../utils/logError';
import { isTripActive } from '../utils/tripStatus';
import { queryClient } from './queryClient';
import { registerRefresh } from './synchronizationService';

/** The first key element of every query that an ended trip outdates, such as history and stats. */
export const TRIPS_QUERY_KEY = 'trips';

/** Reads the outcome of a trip that ended while its events were lost. */
async function refreshEndedTrip(tripId) {
  try {
    applyTrip(await fetchTrip(tripId));
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    // A database restored from a backup lacks the trip, and its screen has no other exit.
    removeTrip(tripId);
  }
}

export async function refreshCurrentTrip() {
  const role = getCurrentUser()?.role;
  if (role !== 'customer' && role !== 'driver') return;

  const { trip: activeTrip } = await fetchActiveTrip();
  const shownTrip = getCurrentTrip();
  if (activeTrip) applyTrip(activeTrip);
  else if (isTripActive(shownTrip)) await refreshEndedTrip(shownTrip.id);
}

function startTripRefresh() {
  refreshCurrentTrip().catch((error) => logError('refreshCurrentTrip', error));
}

/** Some networks pass HTTP but block WebSockets. The socket's backoff paces these requests. */
function handleConnectError() {
  if (isTripActive(getCurrentTrip()) && useConnectionStore.getState().isOnline) startTripRefresh();
}

function getActiveTripStatus() {
  const trip = getCurrentTrip();
  return isTripActive(trip) ? trip.status : null;
}

/**
 * Shows the trip that `sendCommand` resolves to. After a failure the trip is re-read, because the
 * reply may have been lost or the trip may have changed.
 *
 * @param {() => Promise<import('../api/schema').Trip>} sendCommand
 */
export async function runTripCommand(sendCommand) {
  const statusAtRequest = getActiveTripStatus();
  try {
    applyTrip(await sendCommand());
  } catch (error) {
    // The reply was lost, but the socket has delivered the new status.
    if (isTransientError(error) && getActiveTripStatus() !== statusAtRequest) return;
    startTripRefresh();
    throw error;
  }
}

export function startCurrentTripService() {
  socket.on('trip:accepted', applyTrip);
  socket.on('trip:status', applyTrip);
  socket.on('trip:cancelled', applyTrip);
  socket.on('driver:location', applyDriverLocation);
  socket.on('connect_error', handleConnectError);
  registerRefresh(refreshCurrentTrip);
  useCurrentTripStore.subscribe(({ trip }, { trip: previousTrip }) => {
    if (trip && !isTripActive(trip) && isTripActive(previousTrip)) {
      queryClient.invalidateQueries({ queryKey: [TRIPS_QUERY_KEY] });
    }
  });
}
