import { screen } from '@testing-library/react-native';
import {
  DROPOFF_POINT,
  fireMapEvent,
  getMap,
  OTHER_POINT,
  PICKUP_POINT,
  renderHome,
  setUpOrdering,
} from '../../../test/customerOrdering';
import { fakeApi } from '../../../test/fakeApi';
import { PIN_ADDRESS } from '../../../test/fakeMapApi';
import { buildTrip } from '../../../test/fixtures';
import { advanceTime, applyChange, pressButton } from '../../../test/renderApp';
import { testDevice } from '../../../test/testDevice';
import { setAppState } from '../../../test/testServices';
import { LOCATION_TIMEOUT_MS } from '../../hooks/useAutomaticPickup';
import {
  DRAFT_MAX_AGE_MS,
  fillDraftFromTrip,
  getOrderDraft,
  setAutomaticPickup,
} from '../../store/orderDraftStore';
import { endSession } from '../../store/sessionStore';

const CAIRO = { lat: 30.0444, lng: 31.2357 };

const setLocationState = (state) => applyChange(() => testDevice.location.state.setState(state));

setUpOrdering();

describe('the automatic pick-up', () => {
  it('shows the address of the current location', async () => {
    await renderHome();

    expect(await screen.findByText(PIN_ADDRESS)).toBeOnTheScreen();
  });

  it('is the last known position until the GPS has a fix', async () => {
    jest.spyOn(testDevice.location, 'getLastKnownPosition').mockResolvedValueOnce(OTHER_POINT);
    await renderHome({ position: null });
    expect(getMap()).toHaveProp('pickup', OTHER_POINT);

    await setLocationState({ position: PICKUP_POINT });

    expect(getMap()).toHaveProp('pickup', PICKUP_POINT);
  });

  it('is not the position of an earlier launch while the GPS has no fix', async () => {
    setAutomaticPickup(OTHER_POINT);

    await renderHome({ position: null });

    expect(getMap()).toHaveProp('pickup', null);
  });

  it('does not move a pin that the user set before the fix', async () => {
    await renderHome({ position: null });
    await fireMapEvent('pinMove', 'pickup', OTHER_POINT);

    await setLocationState({ position: PICKUP_POINT });

    expect(getMap()).toHaveProp('pickup', OTHER_POINT);
  });

  it('replaces a pin that the user set when they choose the current location', async () => {
    await renderHome();
    await fireMapEvent('pinMove', 'pickup', OTHER_POINT);

    await pressButton(/تغيير مكان البداية/);
    await pressButton('مكاني الحالي');

    expect(getMap()).toHaveProp('pickup', PICKUP_POINT);
  });

  it('is set on return from granting the permission in the system settings', async () => {
    await renderHome({ foregroundPermission: 'blocked', position: PICKUP_POINT });
    await setLocationState({ foregroundPermission: 'granted' });

    await applyChange(() => setAppState('active'));

    expect(getMap()).toHaveProp('pickup', PICKUP_POINT);
  });

  it('does not ask for a position again when a system dialog returns to the app', async () => {
    const getCurrentPosition = jest.spyOn(testDevice.location, 'getCurrentPosition');
    getCurrentPosition.mockClear().mockRejectedValueOnce(new Error('Location is switched off'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderHome({ position: null });

    await applyChange(() => setAppState('active'));

    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('is not stored from a fix that arrives after sign-out', async () => {
    await renderHome({ position: null });
    screen.unmount();
    endSession();

    await setLocationState({ position: PICKUP_POINT });

    expect(getOrderDraft().pickup).toBeNull();
  });
});

describe.each([
  ['the location call never returns', { position: null }, /مش قادرين نحدد مكانك/],
  [
    'permission is denied',
    { foregroundPermission: 'denied', promptResult: 'denied' },
    /إذن الموقع مقفول\./,
  ],
  ['permission is blocked', { foregroundPermission: 'blocked' }, /مقفول من الإعدادات/],
  ['the position is outside the service area', { position: CAIRO }, /مكانك برّه منطقة الخدمة/],
])('when %s', (_description, locationState, expectedNotice) => {
  beforeEach(async () => {
    await renderHome(locationState);
    await advanceTime(LOCATION_TIMEOUT_MS);
  });

  it('says so', () => {
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('orders from a pick-up that is set on the map', async () => {
    await fireMapEvent('press', OTHER_POINT);
    await fireMapEvent('press', DROPOFF_POINT);
    await pressButton('اطلب الآن');

    expect(fakeApi.getRequests('POST /trips')).toMatchObject([
      { body: { pickup: OTHER_POINT, dropoff: DROPOFF_POINT } },
    ]);
  });
});

describe('a stale draft', () => {
  const EXPECTED_DRAFT = { pickup: OTHER_POINT, dropoff: null, loadNote: '' };

  beforeEach(() => fillDraftFromTrip(buildTrip({ loadNote: 'ثلاجة' })));

  it('is replaced by the current location at launch', async () => {
    jest.setSystemTime(Date.now() + DRAFT_MAX_AGE_MS + 1);

    await renderHome({ position: OTHER_POINT });

    expect(getOrderDraft()).toMatchObject(EXPECTED_DRAFT);
  });

  it('is replaced by the current location on return to the foreground', async () => {
    await renderHome({ position: OTHER_POINT });
    jest.setSystemTime(Date.now() + DRAFT_MAX_AGE_MS + 1);

    await applyChange(() => setAppState('active'));

    expect(getOrderDraft()).toMatchObject(EXPECTED_DRAFT);
  });
});
