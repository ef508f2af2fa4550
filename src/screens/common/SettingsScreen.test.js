import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fakeApi';
import { buildAdmin, buildCustomer, buildDriver } from '../../../test/fixtures';
import { openMenuItem, pressButton, renderApp } from '../../../test/renderApp';
import { testDevice } from '../../../test/testDevice';
import { setUpServices } from '../../../test/testServices';
import { useConsentStore } from '../../store/consentStore';
import { getCurrentUser } from '../../store/sessionStore';
import { useSignInStore } from '../../store/signInStore';

async function openSettings(user) {
  await renderApp(user);
  await openMenuItem('الإعدادات');
}

async function submitName(name) {
  await pressButton(/تعديل بيانات/);
  fireEvent.changeText(screen.getByLabelText('الاسم'), name);
  await pressButton('حفظ التغييرات');
}

async function confirmSignOut() {
  await pressButton('تسجيل الخروج');
  await pressButton('خروج');
}

function readAllStorage() {
  return JSON.stringify([
    testDevice.storage.state.getState(),
    testDevice.secureStorage.state.getState(),
  ]);
}

setUpServices();

beforeEach(() => {
  useConsentStore.setState({ consentVersion: 1 });
  useSignInStore.setState({ savedPhone: '01012345678' });
  fakeApi.setResponse('POST /auth/logout', '');
  fakeApi.setResponse('PATCH /me', ({ body }) => ({ ...getCurrentUser(), name: body.name }));
});

describe('profile', () => {
  it('shows a saved name in Settings', async () => {
    await openSettings(buildCustomer());

    await submitName('منى علي');

    expect(screen.getByRole('button', { name: 'تعديل بيانات منى علي' })).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed save', async () => {
    fakeApi.setError('PATCH /me', 'network_error');
    await openSettings(buildCustomer());

    await submitName('منى علي');

    expect(screen.getByLabelText('الاسم')).toHaveDisplayValue('منى علي');
  });

  it("saves an approved driver's change only after a warning", async () => {
    await openSettings(buildDriver());

    await submitName('محمود علي');
    expect(fakeApi.getRequests('PATCH /me')).toEqual([]);

    await pressButton('احفظ وابعت للمراجعة');
    expect(getCurrentUser().name).toBe('محمود علي');
  });
});

describe('sign-out', () => {
  it('returns to sign-in with the saved number while the server is unreachable', async () => {
    fakeApi.setResponse('POST /auth/logout', () => new Promise(() => {}));
    await openSettings(buildCustomer());

    await confirmSignOut();

    expect(screen.getByLabelText('رقم الموبايل')).toHaveDisplayValue('010 1234 5678');
  });

  it('leaves nothing of the user in storage once the saved number is cleared', async () => {
    await openSettings(buildCustomer());

    await pressButton('امسح الرقم المحفوظ');
    await confirmSignOut();

    expect(readAllStorage()).not.toMatch(/customer-1|منى|1012345678/);
  });

  it('deletes the captured photos', async () => {
    await openSettings(buildDriver({ verification: 'none' }));
    testDevice.camera.state.setState({ storedPhotoUris: ['file:///photos/selfie.jpg'] });

    await confirmSignOut();

    expect(testDevice.camera.state.getState().storedPhotoUris).toEqual([]);
  });
});

it.each([
  ['PATCH /me', 'تغيير نوع الحساب', 'حوّل لحساب كابتن'],
  ['POST /me/deletion-request', 'طلب حذف البيانات', 'احذف حسابي'],
])('explains that %s is refused during a trip', async (operation, rowLabel, confirmLabel) => {
  fakeApi.setError(operation, 'active_trip_exists');
  await openSettings(buildCustomer());

  await pressButton(rowLabel);
  await pressButton(confirmLabel);

  expect(screen.getByText(/وعندك مشوار شغال/)).toBeOnTheScreen();
});

it('clears the saved number after a deletion request', async () => {
  fakeApi.setResponse('POST /me/deletion-request', '');
  await openSettings(buildCustomer());

  await pressButton('طلب حذف البيانات');
  await pressButton('احذف حسابي');

  expect(useSignInStore.getState().savedPhone).toBeNull();
});

it('offers an administrator neither an account type nor deletion', async () => {
  await renderApp(buildAdmin());

  await pressButton('حسابي');

  expect(screen.getByText('تسجيل الخروج')).toBeOnTheScreen();
  expect(screen.queryByText(/تغيير نوع الحساب|طلب حذف البيانات/)).toBeNull();
});
