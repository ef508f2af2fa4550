import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { buildConfig, buildCustomer } from '../../../test/fixtures';
import { pressButton, renderApp } from '../../../test/renderApp';
import { testDevice } from '../../../test/testDevice';
import { flushPromises, setUpServices } from '../../../test/testServices';
import { synchronizeServerClock } from '../../api/serverClock';
import { useConfigStore } from '../../store/configStore';
import { useConsentStore } from '../../store/consentStore';
import { getCurrentUser } from '../../store/sessionStore';
import { useSignInStore } from '../../store/signInStore';

const PHONE = '01012345678';
const SENT_CODE = '123456';
const AGREE_LABEL = 'أوافق على سياسة الخصوصية';
const RESEND_LABEL = 'ابعت كود جديد';
const NEW_SESSION = { token: 'token', user: buildCustomer({ name: null }) };

const getLoginBodies = () => getRequestBodies('POST /auth/login');

async function submitPhone(text = PHONE) {
  fireEvent.changeText(screen.getByLabelText('رقم الموبايل'), text);
  await pressButton('متابعة');
}

async function openCodeEntry(refusal = createErrorResponse('otp_invalid', { attemptsLeft: 2 })) {
  fakeApi.setResponse('POST /auth/login', ({ body: { code } }) => {
    if (code === SENT_CODE) return NEW_SESSION;
    throw code ? refusal : createErrorResponse('otp_required');
  });
  await renderApp();
  await submitPhone();
}

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('كود التأكيد'), text);
  await act(flushPromises);
}

setUpServices();

beforeEach(() => {
  useConsentStore.setState({ consentVersion: 1 });
  useSignInStore.setState(useSignInStore.getInitialState());
  fakeApi.setResponse('POST /auth/login', NEW_SESSION);
  fakeApi.setResponse('POST /auth/otp', { resendAfterSec: 60 });
});

describe('consent', () => {
  it('recovers from a first launch that cannot reach the server', async () => {
    useConsentStore.setState({ consentVersion: 0 });
    useConfigStore.setState({ config: null });
    fakeApi.setError('GET /config', 'network_error');
    await renderApp();
    await pressButton(AGREE_LABEL);
    expect(screen.getByText(/اتأكد من الإنترنت/)).toBeOnTheScreen();

    fakeApi.setResponse('GET /config', buildConfig({ policyVersion: 3 }));
    await pressButton(AGREE_LABEL);
    await submitPhone();

    expect(getLoginBodies()).toEqual([{ phone: PHONE, role: 'customer', consentVersion: 3 }]);
  });
});

describe('a higher policy version while signed in', () => {
  beforeEach(() => {
    useConfigStore.setState({ config: buildConfig({ policyVersion: 2 }) });
    return renderApp(buildCustomer());
  });

  it('is recorded on the account', async () => {
    fakeApi.setResponse('PATCH /me', ({ body }) => buildCustomer(body));

    await pressButton(AGREE_LABEL);

    expect(getCurrentUser().consentVersion).toBe(2);
  });

  it('leaves support reachable without consent', async () => {
    await pressButton('الدعم الفني');

    expect(screen.getByRole('button', { name: 'كلّم الدعم الفني' })).toBeOnTheScreen();
  });

  it('allows signing out without consent', async () => {
    fakeApi.setResponse('POST /auth/logout', '');

    await pressButton('تسجيل الخروج');

    expect(getCurrentUser()).toBeNull();
  });
});

it('opens Home after Retry when a restored session has no configuration', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  useConfigStore.setState({ config: null });
  fakeApi.setError('GET /config', 'network_error');
  await renderApp(buildCustomer());
  fakeApi.setResponse('GET /config', buildConfig());

  await pressButton('جرّب تاني');

  expect(screen.getByText('على فين؟')).toBeOnTheScreen();
});

describe('phone sign-in', () => {
  it('sends a pasted international number in the local form', async () => {
    await renderApp();

    await submitPhone('\u202A+٢٠ ١٠ ١٢٣٤ ٥٦٧٨\u202C');

    expect(getLoginBodies()[0].phone).toBe(PHONE);
  });

  it('saves the number by default', async () => {
    await renderApp();

    await submitPhone();

    expect(useSignInStore.getState().savedPhone).toBe(PHONE);
  });

  it('clears the saved number when the switch is off', async () => {
    useSignInStore.setState({ savedPhone: PHONE });
    await renderApp();

    await pressButton('احفظ رقمي للمرة الجاية', 'switch');
    await pressButton('متابعة');

    expect(useSignInStore.getState().savedPhone).toBeNull();
  });

  it('shows the blocked screen to a blocked account', async () => {
    fakeApi.setError('POST /auth/login', 'blocked');
    await renderApp();

    await submitPhone();

    expect(screen.getByText('حسابك موقوف')).toBeOnTheScreen();
  });

  it('reaches support', async () => {
    await renderApp();

    await pressButton(/كلّم الدعم/);

    expect(screen.getByRole('button', { name: 'كلّم الدعم الفني' })).toBeOnTheScreen();
  });

  it('has no support link until the support number is set', async () => {
    useConfigStore.setState({ config: buildConfig({ supportNumber: null }) });

    await renderApp();

    expect(screen.queryByText(/كلّم الدعم/)).toBeNull();
  });
});

describe('code entry', () => {
  it('accepts Arabic-Indic digits on the first attempt', async () => {
    await openCodeEntry();

    await enterCode('١٢٣٤٥٦');

    expect(getLoginBodies().map(({ code }) => code)).toEqual([undefined, SENT_CODE]);
    expect(screen.getByLabelText('الاسم')).toBeOnTheScreen();
  });

  it('shows the attempts left after a wrong code', async () => {
    await openCodeEntry();

    await enterCode('000000');

    expect(screen.getByText('الكود غلط. فاضل محاولتين')).toBeOnTheScreen();
  });

  it('asks for a new code when the code has expired', async () => {
    await openCodeEntry(createErrorResponse('otp_expired'));

    await enterCode('000000');

    expect(screen.getByText(/انتهت صلاحيته/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RESEND_LABEL })).toBeOnTheScreen();
  });

  it('keeps the code after a network error', async () => {
    await openCodeEntry();
    fakeApi.setError('POST /auth/login', 'network_error');

    await enterCode(SENT_CODE);

    expect(screen.getByLabelText('كود التأكيد')).toHaveDisplayValue(SENT_CODE);
  });

  it('opens with an explanation when the send fails', async () => {
    fakeApi.setError('POST /auth/otp', 'otp_send_failed', { retryAfterSec: 60 });

    await openCodeEntry();

    expect(screen.getByText(/مقدرناش نبعت الكود/)).toBeOnTheScreen();
    expect(screen.getByLabelText('كود التأكيد')).toBeOnTheScreen();
  });

  it.each([
    [59, false],
    [60, true],
  ])("after %i s on the server's clock, resend is offered: %s", async (elapsedSec, isExpected) => {
    await openCodeEntry();

    synchronizeServerClock(Date.now() + (elapsedSec - 1) * 1000);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByText(RESEND_LABEL) !== null).toBe(isExpected);
  });

  it('removes the typed number from storage on Back', async () => {
    await openCodeEntry();

    await pressButton('رجوع');

    expect(await testDevice.storage.getItem('signIn')).not.toContain(PHONE);
  });

  it('returns to the typed number on Back', async () => {
    await openCodeEntry();

    await pressButton('رجوع');

    expect(screen.getByLabelText('رقم الموبايل')).toHaveDisplayValue('010 1234 5678');
  });
});
