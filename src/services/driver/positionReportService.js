import { reportLocation } from '../../api/driverApi';
import { getServerTime } from '../../api/serverClock';
import {
  getDutyStatus,
  setDriverPosition,
  subscribeToDutyStatus,
  updateDriverProfile,
  useDriverPositionStore,
} from '../../store/dutyStore';
import { getCurrentUser } from '../../store/sessionStore';
import { logError } from '../../utils/logError';
import { isReportDue } from '../../utils/positionReports';
import { refreshCurrentTrip } from '../currentTripService';
import { refreshCurrentUser } from '../sessionService';
import { updateTracking } from './trackingService';
import { closeExpiredTripOffers, synchronizeTripOffers } from './tripOfferService';

let lastReport = null;

const isSharingPosition = () => ['available', 'onTrip'].includes(getDutyStatus());

async function sendReport({ position, timeMs }) {
  const userAtRequest = getCurrentUser();
  try {
    const tripOfferList = await reportLocation(position);
    const requestDurationMs = Date.now() - timeMs;
    useDriverPositionStore.setState({ reportedAtMs: getServerTime() - requestDurationMs });
    return tripOfferList;
  } catch (error) {
    // A refusal is outdated if the driver went available again while it was in flight.
    if (error.code === 'not_available' && getCurrentUser() === userAtRequest) {
      updateDriverProfile({ available: false });
      await Promise.all([refreshCurrentUser(), refreshCurrentTrip()]);
    }
    throw error;
  }
}

/** Reports a fix when one is due. It uses no timer, so it also runs in the background. */
export async function handleTrackedPosition(position) {
  if (getDutyStatus() === 'off') {
    await updateTracking();
    return;
  }
  setDriverPosition(position);
  closeExpiredTripOffers();

  const report = { position, timeMs: Date.now() };
  if (!isReportDue(lastReport, report)) return;
  lastReport = report;
  await updateTracking();
  if (position.isMocked || !isSharingPosition()) return;

  try {
    await synchronizeTripOffers(() => sendReport(report));
  } catch (error) {
    // The next fix repeats the report.
    lastReport = null;
    logError('reportLocation', error);
  }
}

export function startPositionReportService() {
  subscribeToDutyStatus(() => {
    lastReport = null;
  });
}
