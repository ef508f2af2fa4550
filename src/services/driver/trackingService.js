import { AppState } from 'react-native';
import { i18n } from '../../i18n';
import {
  findBlockingProblem,
  isBackgroundPermissionMissing,
  useDeviceProblemStore,
} from '../../store/deviceProblemStore';
import {
  getDutyStatus,
  isDriverSignedIn,
  isWaitingForOffers,
  setDriverPosition,
  subscribeToDutyStatus,
} from '../../store/dutyStore';
import { logError } from '../../utils/logError';
import { createTaskQueue } from '../../utils/taskQueue';
import { getDevice } from '../deviceService';
import { stopAvailability } from './availabilityService';
import { refreshDeviceProblems } from './deviceProblemService';
import { isAppInBackground, warnDriver } from './notificationService';

// Switching location off from the quick settings raises no event.
const DEVICE_CHECK_INTERVAL_MS = 10_000;

const enqueueUpdate = createTaskQueue();
let needsTrackingStart = true;
let deviceCheckTimer;

function interruptAvailability(reason) {
  // Not awaited: tracking must stop now, however long the request takes.
  stopAvailability();
  return warnDriver(i18n.t('driver:availability.interrupted', { reason }));
}

function findInterruptionReason() {
  const blockingProblem = findBlockingProblem();
  if (blockingProblem) return i18n.t(`driver:problems.${blockingProblem}.summary`);
  // Android also reports the app as in the background while a permission prompt covers it.
  const isAppClosed = isAppInBackground() && !useDeviceProblemStore.getState().isSystemScreenOpen;
  if (isAppClosed && isBackgroundPermissionMissing()) {
    return i18n.t('driver:problems.backgroundDenied.summary');
  }
  return null;
}

async function startTracking() {
  try {
    await getDevice().location.startTracking({
      shouldStopWithApp: isBackgroundPermissionMissing(),
    });
    needsTrackingStart = false;
  } catch (error) {
    logError('startTracking', error);
    if (isWaitingForOffers()) await interruptAvailability(i18n.t('driver:availability.noPosition'));
  }
}

/** Centres the map of a driver who is off duty. It starts no GPS search and sends nothing. */
async function showLastKnownPosition() {
  const { location } = getDevice();
  if (!(await location.isEnabled())) return;
  if ((await location.getForegroundPermission()) !== 'granted') return;
  const position = await location.getLastKnownPosition();
  if (position && isDriverSignedIn()) setDriverPosition(position);
}

async function applyOffDuty() {
  needsTrackingStart = true;
  await getDevice().location.stopTracking();
  if (!isDriverSignedIn()) return;
  await showLastKnownPosition();
  await refreshDeviceProblems();
}

async function applyOnDuty() {
  deviceCheckTimer = setTimeout(updateTracking, DEVICE_CHECK_INTERVAL_MS);
  await refreshDeviceProblems();
  const interruptionReason = getDutyStatus() === 'available' && findInterruptionReason();
  if (interruptionReason) await interruptAvailability(interruptionReason);
  // Android refuses to start a foreground service from the background.
  else if (needsTrackingStart && !isAppInBackground()) await startTracking();
}

/** Makes tracking follow the duty status, and ends an availability that the phone cannot keep. */
export function updateTracking() {
  return enqueueUpdate(() => {
    clearTimeout(deviceCheckTimer);
    return getDutyStatus() === 'off' ? applyOffDuty() : applyOnDuty();
  }).catch((error) => logError('updateTracking', error));
}

function handleAppStateChange(appState) {
  if (appState === 'active') useDeviceProblemStore.setState({ isSystemScreenOpen: false });
  updateTracking();
}

export function startTrackingService() {
  subscribeToDutyStatus(updateTracking);
  AppState.addEventListener('change', handleAppStateChange);
  // Tracking that started while location was switched off delivers nothing until it restarts.
  useDeviceProblemStore.subscribe(({ problems }, previousState) => {
    if (problems !== previousState.problems) needsTrackingStart = true;
  });
  updateTracking();
}
