import { updateAvailability } from '../../api/driverApi';
import { socket } from '../../api/socketClient';
import { i18n } from '../../i18n';
import {
  findBlockingProblem,
  hasProblem,
  useDeviceSetupStore,
} from '../../store/deviceProblemStore';
import {
  getDutyStatus,
  isDriverSignedIn,
  setDriverPosition,
  updateDriverProfile,
  useAvailabilityStore,
} from '../../store/dutyStore';
import { getCurrentUser } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { logError } from '../../utils/logError';
import { createTaskQueue } from '../../utils/taskQueue';
import { getDevice } from '../deviceService';
import { registerRefresh } from '../synchronizationService';
import { fixDeviceProblem, refreshDeviceProblems } from './deviceProblemService';
import { warnDriver } from './notificationService';

const GPS_FIX_TIMEOUT_MS = 30_000;
const OPTIONAL_PERMISSION_PROBLEMS = ['notificationsDenied', 'backgroundDenied'];
const REFUSAL_KEY_BY_VERIFICATION = {
  none: 'driver:availability.needsVerification',
  pending: 'errors:not_approved',
  rejected: 'driver:availability.needsVerification',
};

// On a weak network, "off" could otherwise reach the server after the "on" that followed it.
const enqueueRequest = createTaskQueue();

function sendPendingStop() {
  return enqueueRequest(async () => {
    if (!useAvailabilityStore.getState().isStopPending) return;
    const { driverProfile } = await updateAvailability({ available: false });
    updateDriverProfile(driverProfile);
    useAvailabilityStore.setState({ isStopPending: false });
  }).catch((error) => logError('sendPendingStop', error));
}

function sendStart({ lat, lng }) {
  return enqueueRequest(async () => {
    // The driver may have signed out or left the app while the GPS searched.
    if (!useAvailabilityStore.getState().isStarting) return;
    useAvailabilityStore.setState({ isStopPending: false });
    const { driverProfile } = await updateAvailability({ available: true, lat, lng });
    updateDriverProfile(driverProfile);
  });
}

/** Takes effect on the phone at once, even offline. The request repeats on each reconnection. */
export function stopAvailability() {
  useAvailabilityStore.setState({ isStarting: false, isStopPending: true });
  return sendPendingStop();
}

/** Resolves to false as soon as the driver leaves a problem unfixed. */
async function fixBlockingProblems() {
  // Only a new fix shows whether the position is still mocked.
  if (hasProblem('locationMocked')) setDriverPosition(null);
  await refreshDeviceProblems();
  for (let problem = findBlockingProblem(); problem; problem = findBlockingProblem()) {
    await fixDeviceProblem(problem);
    if (hasProblem(problem)) return false;
  }
  return true;
}

/** Asks on the first shift only. After that, the home screen names what is missing. */
async function requestOptionalPermissions() {
  if (useDeviceSetupStore.getState().hasRequestedOptionalPermissions) return;
  for (const problem of OPTIONAL_PERMISSION_PROBLEMS) {
    if (hasProblem(problem)) await fixDeviceProblem(problem);
  }
  useDeviceSetupStore.setState({ hasRequestedOptionalPermissions: true });
}

/** Resolves to null when the GPS fails or has no fix in time. */
async function waitForPosition() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), GPS_FIX_TIMEOUT_MS);
  });
  try {
    return await Promise.race([getDevice().location.getCurrentPosition(), timeout]);
  } catch (error) {
    logError('getCurrentPosition', error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

async function startAtCurrentPosition() {
  const wasAvailable = getDutyStatus() === 'available';
  useAvailabilityStore.setState({ isStarting: true });
  try {
    const position = await waitForPosition();
    if (!position) {
      await warnDriver(i18n.t('driver:availability.noPosition'));
      return;
    }
    setDriverPosition(position);
    if (!position.isMocked) await sendStart(position);
  } catch (error) {
    // If only the reply was lost, the server would dispatch to a driver whose switch is off.
    if (!wasAvailable && isDriverSignedIn()) stopAvailability();
    throw error;
  } finally {
    useAvailabilityStore.setState({ isStarting: false });
  }
}

/**
 * Goes on duty, or tells the driver what is in the way. Rejects with an ApiError when the request
 * fails. Call it from the foreground, where the tracking service is allowed to start.
 */
export async function startAvailability() {
  const { verification } = getCurrentUser().driverProfile;
  if (verification !== 'approved') {
    showToast(i18n.t(REFUSAL_KEY_BY_VERIFICATION[verification]));
    return;
  }
  if (!(await fixBlockingProblems())) return;
  await requestOptionalPermissions();
  if (!isDriverSignedIn()) return;
  await startAtCurrentPosition();
  await refreshDeviceProblems();
  if (hasProblem('locationMocked')) await fixDeviceProblem('locationMocked');
}

export function startAvailabilityService() {
  registerRefresh(sendPendingStop);
  // The request can fail while the socket stays connected.
  socket.on('trip:offer', sendPendingStop);
}
