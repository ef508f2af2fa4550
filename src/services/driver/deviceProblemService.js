import { shallow } from 'zustand/shallow';
import { DEVICE_PROBLEM_ICONS } from '../../constants/deviceProblemIcons';
import { i18n } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { useDeviceProblemStore, useDeviceSetupStore } from '../../store/deviceProblemStore';
import { useDriverPositionStore } from '../../store/dutyStore';
import { getDevice } from '../deviceService';

async function findLocationProblem() {
  const { location } = getDevice();
  // First, since iOS reports every permission as denied while location is switched off.
  if (!(await location.isEnabled())) return 'locationOff';
  const foregroundPermission = await location.getForegroundPermission();
  if (foregroundPermission === 'denied') return 'locationDenied';
  if (foregroundPermission === 'blocked') return 'locationBlocked';
  if (!(await location.isPrecise())) return 'locationApproximate';
  if (useDriverPositionStore.getState().position?.isMocked) return 'locationMocked';
  const backgroundPermission = await location.getBackgroundPermission();
  if (backgroundPermission === 'denied') return 'backgroundDenied';
  if (backgroundPermission === 'blocked') return 'backgroundBlocked';
  return null;
}

async function findAlertProblems() {
  const { notifications } = getDevice();
  const { hasOpenedFullScreenSettings } = useDeviceSetupStore.getState();
  const problems = [];
  if (!(await notifications.hasPermission())) problems.push('notificationsDenied');
  else if (await notifications.isAlertMuted()) problems.push('alertMuted');
  if (await notifications.isBatteryOptimized()) problems.push('batteryOptimized');
  if (notifications.needsFullScreenGrant() && !hasOpenedFullScreenSettings) {
    problems.push('fullScreenUnconfirmed');
  }
  return problems;
}

/** Reads the phone's settings. It shows no prompt and sends no request. */
export async function refreshDeviceProblems() {
  const results = await Promise.all([findLocationProblem(), findAlertProblems()]);
  const problems = results.flat().filter(Boolean);
  if (!shallow(problems, useDeviceProblemStore.getState().problems)) {
    useDeviceProblemStore.setState({ problems });
  }
}

async function showSystemPrompt(requestPermission) {
  useDeviceProblemStore.setState({ isSystemScreenOpen: true });
  try {
    return await requestPermission();
  } finally {
    useDeviceProblemStore.setState({ isSystemScreenOpen: false });
  }
}

/** `isSystemScreenOpen` stays set until the app returns to the foreground. */
async function openSystemSettings(openSettings) {
  useDeviceProblemStore.setState({ isSystemScreenOpen: true });
  try {
    await openSettings();
  } catch (error) {
    useDeviceProblemStore.setState({ isSystemScreenOpen: false });
    throw error;
  }
}

async function requestNotificationPermission({ notifications }) {
  const isGranted = await showSystemPrompt(notifications.requestPermission);
  // Android does not tell a refusal from a prompt that it no longer shows.
  if (!isGranted) await fixDeviceProblem('notificationsBlocked');
}

async function openFullScreenSettings({ links }) {
  useDeviceSetupStore.setState({ hasOpenedFullScreenSettings: true });
  await openSystemSettings(links.openFullScreenAlertSettings);
}

const openAppSettings = ({ links }) => openSystemSettings(links.openAppSettings);

// `locationMocked` has no entry: the driver has to close the app that fakes the position.
const FIX_BY_PROBLEM = {
  locationOff: ({ links }) => openSystemSettings(links.openLocationSettings),
  locationDenied: ({ location }) => showSystemPrompt(location.requestForegroundPermission),
  locationBlocked: openAppSettings,
  locationApproximate: openAppSettings,
  backgroundDenied: ({ location }) => showSystemPrompt(location.requestBackgroundPermission),
  backgroundBlocked: openAppSettings,
  notificationsDenied: requestNotificationPermission,
  notificationsBlocked: openAppSettings,
  alertMuted: ({ notifications }) => openSystemSettings(notifications.openAlertSettings),
  batteryOptimized: ({ notifications }) => openSystemSettings(notifications.openBatterySettings),
  fullScreenUnconfirmed: openFullScreenSettings,
};

/** Explains `problem` and, if the driver agrees, opens the prompt or settings page that fixes it. */
export async function fixDeviceProblem(problem) {
  const applyFix = FIX_BY_PROBLEM[problem];
  const isConfirmed = await requestConfirmation({
    icon: DEVICE_PROBLEM_ICONS[problem],
    title: i18n.t(`driver:problems.${problem}.title`),
    message: i18n.t(`driver:problems.${problem}.explanation`),
    confirmLabel: applyFix && i18n.t(`driver:problems.${problem}.confirm`),
    cancelLabel: i18n.t('driver:problemList.later'),
  });
  if (!isConfirmed) return;
  await applyFix(getDevice());
  await refreshDeviceProblems();
}
