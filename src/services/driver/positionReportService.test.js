import {
  buildAvailableDriver,
  buildPosition,
  deliverPosition,
  getLocationState,
  getNotificationState,
  REPORT_LOCATION,
  SET_AVAILABILITY,
  setUpDriverShift,
  signInAsAvailableDriver,
} from '../../../test/driverShift';
import { createErrorResponse, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildAcceptedTrip, buildDriver, getTimeFromNow } from '../../../test/fixtures';
import { testDevice } from '../../../test/testDevice';
import { flushPromises, holdResponse, setAppState } from '../../../test/testServices';
import { resolveConfirmation } from '../../store/confirmationStore';
import { getDutyStatus } from '../../store/dutyStore';
import { startAvailability, stopAvailability } from './availabilityService';
import { fixDeviceProblem } from './deviceProblemService';
import { handleTrackedPosition } from './positionReportService';

setUpDriverShift();
beforeEach(signInAsAvailableDriver);

const countReportsAfterFirst = () => getRequestBodies(REPORT_LOCATION).length - 1;

describe('reporting', () => {
  it('resumes at once for a driver who is already available', () => {
    expect(getRequestBodies(REPORT_LOCATION)).toEqual([{ ...buildPosition(), heading: null }]);
  });

  it('reports a parked driver every 15 s for 10 minutes, with no timer running', async () => {
    await setAppState('background');

    for (let fixCount = 0; fixCount < 120; fixCount += 1) await deliverPosition({ afterMs: 4_990 });

    expect(countReportsAfterFirst()).toBe(40);
  });

  it.each([
    [49, 0],
    [51, 1],
  ])('after a move of %d m within 5 s, sends %d reports', async (distanceMeters, expectedCount) => {
    await deliverPosition({ afterMs: 5_000, position: buildPosition(400 + distanceMeters) });

    expect(countReportsAfterFirst()).toBe(expectedCount);
  });

  it("keeps reporting after the phone's clock is set back", async () => {
    await deliverPosition({ afterMs: -3_600_000 });

    expect(countReportsAfterFirst()).toBe(1);
  });

  it('repeats a failed report with the next fix', async () => {
    fakeApi.setError(REPORT_LOCATION, 'network_error');
    await deliverPosition({ afterMs: 15_000 });

    await deliverPosition({ afterMs: 5_000 });

    expect(countReportsAfterFirst()).toBe(2);
  });

  it('does not send a position that arrives after switching off', async () => {
    await stopAvailability();

    await handleTrackedPosition(buildPosition(900));

    expect(countReportsAfterFirst()).toBe(0);
  });

  it('reports during a trip, even when the driver is not available', async () => {
    fakeSocket.emit('trip:accepted', buildAcceptedTrip());
    fakeSocket.emit('user:updated', buildDriver());

    await deliverPosition({ afterMs: 15_000 });

    expect(countReportsAfterFirst()).toBe(1);
  });

  it('does not send a mocked position during a trip', async () => {
    fakeSocket.emit('trip:accepted', buildAcceptedTrip());

    await deliverPosition({ position: { ...buildPosition(900), isMocked: true } });

    expect(countReportsAfterFirst()).toBe(0);
  });

  it('ignores a not_available reply from before the driver went available again', async () => {
    const sendResponse = holdResponse(REPORT_LOCATION);
    await deliverPosition({ afterMs: 15_000 });
    holdResponse(REPORT_LOCATION);
    await stopAvailability();
    await startAvailability();

    await sendResponse(Promise.reject(createErrorResponse('not_available')));

    expect(getDutyStatus()).toBe('available');
  });
});

describe('a location problem during the shift', () => {
  it('ends availability at a mocked position', async () => {
    await deliverPosition({ position: { ...buildPosition(900), isMocked: true } });

    expect(getRequestBodies(SET_AVAILABILITY)).toEqual([{ available: false }]);
  });

  it('ends availability within 10 s of location being switched off', async () => {
    testDevice.location.state.setState({ isEnabled: false });

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getRequestBodies(SET_AVAILABILITY)).toEqual([{ available: false }]);
  });

  it('waits for the foreground before it starts tracking', async () => {
    await stopAvailability();
    await setAppState('background');
    fakeSocket.emit('user:updated', buildAvailableDriver());
    await flushPromises();
    expect(getLocationState().isTracking).toBe(false);

    await setAppState('active');

    expect(getLocationState().isTracking).toBe(true);
  });
});

describe('without the background permission', () => {
  beforeEach(() => testDevice.location.state.setState({ backgroundPermission: 'blocked' }));

  it('ends availability when the app is closed, and says so', async () => {
    await setAppState('background');

    expect(getRequestBodies(SET_AVAILABILITY)).toEqual([{ available: false }]);
    expect(getLocationState().isTracking).toBe(false);
    expect(getNotificationState().messages).toEqual([expect.stringContaining('مبقيتش متاح')]);
  });

  it('stays available while the driver is in Settings to grant it', async () => {
    fixDeviceProblem('backgroundBlocked');
    resolveConfirmation(true);
    await flushPromises();

    await setAppState('background');

    expect(getDutyStatus()).toBe('available');
  });

  it('keeps tracking a trip behind Google Maps', async () => {
    fakeSocket.emit('trip:accepted', buildAcceptedTrip());

    await setAppState('background');

    expect(getLocationState().isTracking).toBe(true);
  });

  it('tells a driver behind Google Maps that the administration ended the trip', async () => {
    fakeSocket.emit('trip:accepted', buildAcceptedTrip());
    await setAppState('background');

    const outcome = { status: 'cancelled_by_admin', cancelledAt: getTimeFromNow(0), version: 3 };
    fakeSocket.emit('trip:cancelled', buildAcceptedTrip(outcome));
    await flushPromises();

    expect(getNotificationState().messages).toContain('الإدارة لغت المشوار');
  });
});
