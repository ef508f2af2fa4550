import {
  buildPosition,
  buildTripOffer,
  deliverPosition,
  getLocationState,
  REPORT_LOCATION,
  SET_AVAILABILITY,
  setUpDriverShift,
} from '../../../test/driverShift';
import { fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildDriver } from '../../../test/fixtures';
import { getOpenedUrls, testDevice } from '../../../test/testDevice';
import { flushPromises, holdResponse, setAppState, signInAs } from '../../../test/testServices';
import { resolveConfirmation, useConfirmationStore } from '../../store/confirmationStore';
import { getDutyStatus } from '../../store/dutyStore';
import { endSession } from '../../store/sessionStore';
import { useToastStore } from '../../store/toastStore';
import { startAvailability, stopAvailability } from './availabilityService';
import { fixDeviceProblem } from './deviceProblemService';

const { location, notifications, links } = testDevice;
const MOCKED_POSITION = { ...buildPosition(), isMocked: true };

setUpDriverShift();

beforeEach(async () => {
  signInAs(buildDriver());
  await flushPromises();
});

/** Presses the switch, gives `isConfirmed` to every explanation, and returns their titles. */
async function startAndAnswer(isConfirmed) {
  const titles = [];
  startAvailability();
  await flushPromises();
  while (useConfirmationStore.getState().confirmation) {
    const { title, confirmLabel } = useConfirmationStore.getState().confirmation;
    titles.push(title);
    resolveConfirmation(isConfirmed && Boolean(confirmLabel));
    await flushPromises();
  }
  return titles;
}

describe('permissions', () => {
  it('explains and asks for one permission at a time, foreground location first', async () => {
    location.state.setState({ foregroundPermission: 'denied', backgroundPermission: 'denied' });
    notifications.state.setState({ hasPermission: false });

    const titles = await startAndAnswer(true);

    expect(titles).toEqual(['محتاجين نعرف مكانك', 'اسمح بالإشعارات', 'الموقع في الخلفية']);
    expect(getDutyStatus()).toBe('available');
  });

  it('opens no system prompt when the driver declines its explanation', async () => {
    location.state.setState({ foregroundPermission: 'denied' });

    await startAndAnswer(false);

    expect(getLocationState().foregroundPermission).toBe('denied');
  });

  it('goes available without asking again for a declined background permission', async () => {
    location.state.setState({ backgroundPermission: 'denied' });
    await startAndAnswer(false);
    await stopAvailability();

    expect(await startAndAnswer(false)).toEqual([]);
    expect(getDutyStatus()).toBe('available');
  });

  it('offers Settings when the notification prompt grants nothing', async () => {
    notifications.state.setState({ hasPermission: false, isPromptAccepted: false });

    await startAndAnswer(true);

    expect(getOpenedUrls()).toEqual(['app-settings:']);
  });

  it.each([
    ['blocked', { foregroundPermission: 'blocked' }, 'إذن الموقع مقفول', ['app-settings:']],
    ['approximate', { isPrecise: false }, 'محتاجين موقعك الدقيق', ['app-settings:']],
    ['switched off', { isEnabled: false }, 'شغّل الموقع', ['location-settings:']],
    ['mocked', { position: MOCKED_POSITION }, 'موقعك مش حقيقي', []],
  ])('stays off and shows the fix when location is %s', async (_name, state, title, urls) => {
    location.state.setState(state);

    expect(await startAndAnswer(true)).toEqual([title]);
    expect(getOpenedUrls()).toEqual(urls);
    expect(getRequestBodies(SET_AVAILABILITY)).toEqual([]);
  });

  it('goes available once the position is no longer mocked', async () => {
    location.state.setState({ position: MOCKED_POSITION });
    await startAndAnswer(false);
    location.state.setState({ position: buildPosition() });

    await startAndAnswer(false);

    expect(getDutyStatus()).toBe('available');
  });
});

describe('a cold GPS', () => {
  beforeEach(async () => {
    location.state.setState({ position: null });
    await startAndAnswer(true);
  });

  it('gives up after 30 s, and says why', async () => {
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getLocationState().isTracking).toBe(false);
    expect(useToastStore.getState().toast.message).toContain('مش قادرين نحدد موقعك');
  });

  it('starts the shift when the first fix arrives after the phone is locked', async () => {
    await setAppState('background');

    await deliverPosition({ afterMs: 20_000 });
    await deliverPosition({ afterMs: 5_000 });

    expect(getRequestBodies(REPORT_LOCATION)).not.toEqual([]);
  });

  it('sends nothing when the driver signs out before the first fix', async () => {
    endSession();

    await deliverPosition();

    expect(getRequestBodies(SET_AVAILABILITY)).toEqual([]);
  });
});

describe('failures', () => {
  it('still ends availability on leaving the app after a settings page failed to open', async () => {
    location.state.setState({ backgroundPermission: 'blocked' });
    await startAndAnswer(true);
    jest.spyOn(links, 'openAppSettings').mockRejectedValueOnce(new Error('Activity not found'));
    const fixResult = fixDeviceProblem('backgroundBlocked');
    resolveConfirmation(true);
    await expect(fixResult).rejects.toThrow('Activity not found');

    await setAppState('background');

    expect(getDutyStatus()).toBe('off');
  });

  it('ends availability when tracking cannot start', async () => {
    jest.spyOn(location, 'startTracking').mockRejectedValueOnce(new Error('Service refused'));
    location.state.setState({ position: null });
    await startAndAnswer(true);

    await deliverPosition();

    expect(getDutyStatus()).toBe('off');
  });

  it('withdraws a request to go available whose reply was lost', async () => {
    fakeApi.setError(SET_AVAILABILITY, 'network_error');

    await expect(startAvailability()).rejects.toMatchObject({ code: 'network_error' });
    await flushPromises();

    expect(getRequestBodies(SET_AVAILABILITY).at(-1)).toEqual({ available: false });
  });

  it('stops tracking before the server confirms switching off', async () => {
    await startAndAnswer(true);
    const sendResponse = holdResponse(SET_AVAILABILITY);

    stopAvailability();
    await flushPromises();

    expect(getLocationState().isTracking).toBe(false);
    await sendResponse(buildDriver());
  });

  it.each(['connect', 'trip:offer'])('repeats a failed switch-off on %s', async (eventName) => {
    await startAndAnswer(true);
    fakeApi.setError(SET_AVAILABILITY, 'network_error');
    await stopAvailability();

    fakeSocket.emit(eventName, buildTripOffer());
    await flushPromises();

    const requestedValues = getRequestBodies(SET_AVAILABILITY).map(({ available }) => available);
    expect(requestedValues).toEqual([true, false, false]);
  });
});
