import { fireEvent, screen } from '@testing-library/react-native';
import { buildOverview, buildSettings } from '../../test/adminFixtures';
import { fakeApi, getRequestBodies } from '../../test/fakeApi';
import { buildAdmin, buildConfig, buildDriver } from '../../test/fixtures';
import { emitServerEvent, pressButton, renderApp } from '../../test/renderApp';
import { EMPTY_LIST, setUpServices } from '../../test/testServices';

setUpServices();

async function openAdminScreen(title) {
  fakeApi.setResponse('GET /admin/overview', buildOverview());
  await renderApp(buildAdmin());
  await pressButton(new RegExp(title));
}

function typeInField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it('offers sign-out behind the account button', async () => {
  await openAdminScreen('حسابي');

  expect(screen.getByText('تسجيل الخروج')).toBeOnTheScreen();
});

describe('driver review', () => {
  const driver = buildDriver({ verification: 'pending' });
  const driverPath = `/admin/drivers/${driver.id}`;

  beforeEach(() => {
    fakeApi.setResponse('GET /admin/drivers', { items: [driver], nextCursor: null });
    fakeApi.setResponse(`GET /admin/users/${driver.id}`, driver);
    fakeApi.setResponse(`GET ${driverPath}/documents/selfie`, new ArrayBuffer(4));
    fakeApi.setResponse(`GET ${driverPath}/documents/idImage`, new ArrayBuffer(4));
  });

  async function openReview() {
    await openAdminScreen('طلبات التوثيق');
    await pressButton(new RegExp(driver.name));
    await screen.findByLabelText('فتح الصورة الشخصية');
  }

  it('approves the submission that it shows', async () => {
    fakeApi.setResponse(`POST ${driverPath}/approve`, buildDriver());
    await openReview();

    await pressButton('قبول التوثيق');

    expect(getRequestBodies(`POST ${driverPath}/approve`)).toEqual([
      { submittedAt: driver.driverProfile.submittedAt },
    ]);
  });

  it('disables approval while an image is not shown', async () => {
    fakeApi.setError(`GET ${driverPath}/documents/idImage`, 'network_error');

    await openReview();

    expect(screen.getByRole('button', { name: 'قبول التوثيق' })).toBeDisabled();
  });

  it('does not refetch an image for the viewer or on reconnection', async () => {
    await openReview();

    await pressButton('فتح الصورة الشخصية');
    await emitServerEvent('connect');

    expect(fakeApi.getRequests(`GET ${driverPath}/documents/selfie`)).toHaveLength(1);
  });

  it('fetches the new images after submission_changed', async () => {
    await openReview();
    fakeApi.setError(`POST ${driverPath}/approve`, 'submission_changed');
    fakeApi.setResponse(
      `GET /admin/users/${driver.id}`,
      buildDriver({ verification: 'pending', submittedAt: '2027-01-03T10:00:00.000Z' }),
    );

    await pressButton('قبول التوثيق');

    expect(fakeApi.getRequests(`GET ${driverPath}/documents/selfie`)).toHaveLength(2);
  });

  it('keeps the typed reason after a failed rejection', async () => {
    fakeApi.setError(`POST ${driverPath}/reject`, 'network_error');
    await openReview();
    await pressButton('رفض');
    typeInField('السبب', 'البطاقة مقصوصة');

    await pressButton('تأكيد الرفض');

    expect(screen.getByLabelText('السبب')).toHaveDisplayValue('البطاقة مقصوصة');
  });
});

describe('settings', () => {
  beforeEach(async () => {
    fakeApi.setResponse('GET /admin/settings', buildSettings());
    fakeApi.setResponse('GET /admin/settings/example-fare', { distanceKm: 3.2, fareEgp: 26 });
    fakeApi.setResponse('PATCH /admin/settings', ({ body }) => buildSettings(body));
    await openAdminScreen('الأسعار والإعدادات');
  });

  it("does not overwrite another administrator's change that arrives during an edit", async () => {
    typeInField('فتح العداد', '12');
    fakeApi.setResponse('GET /admin/settings', buildSettings({ radiusKm: 8 }));
    await emitServerEvent('connect');

    await pressButton('حفظ التغييرات');

    expect(getRequestBodies('PATCH /admin/settings')).toEqual([{ baseFareEgp: 12 }]);
  });

  it('explains the risk before verification is switched off', async () => {
    await pressButton('التحقق بكود واتساب', 'switch');

    expect(screen.getByText(/سيتمكن أي شخص من الدخول برقم شخص آخر/)).toBeOnTheScreen();
  });

  it('saves a higher policy version only after confirmation', async () => {
    typeInField('رقم إصدار السياسة', '2');
    await pressButton('حفظ التغييرات');
    expect(getRequestBodies('PATCH /admin/settings')).toEqual([]);

    await pressButton('رفع الإصدار والحفظ');

    expect(getRequestBodies('PATCH /admin/settings')).toEqual([{ policyVersion: 2 }]);
  });

  it('asks before leaving with unsaved changes', async () => {
    typeInField('فتح العداد', '12');

    await pressButton('رجوع');

    expect(screen.getByText('لم تُحفظ التغييرات')).toBeOnTheScreen();
  });

  it('asks on the home screen for a support number that a save removed', async () => {
    fakeApi.setResponse('GET /config', buildConfig({ supportNumber: null }));
    typeInField('رقم الدعم الفني', '');

    await pressButton('حفظ التغييرات');
    await pressButton('رجوع');

    expect(screen.getByText(/أضف رقمَي الدعم الفني/)).toBeOnTheScreen();
  });
});

describe('promotion calendar', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    fakeApi.setResponse('GET /admin/promotions', EMPTY_LIST);
    await openAdminScreen('العروض');
    await pressButton('عرض جديد');
  });

  it('picks a day of the next month', async () => {
    await pressButton('آخر يوم: 15 يناير');

    await pressButton('الشهر التالي');
    await pressButton('السبت 6 فبراير');

    expect(screen.getByLabelText('آخر يوم: 6 فبراير')).toBeOnTheScreen();
  });

  it('allows the first day, and nothing earlier, as the last day', async () => {
    await pressButton('آخر يوم: 15 يناير');

    expect(screen.getByLabelText('السبت 9 يناير')).toBeEnabled();
    expect(screen.getByLabelText('الجمعة 8 يناير')).toBeDisabled();
  });

  it('moves the last day when the first day passes it', async () => {
    await pressButton('أول يوم: 9 يناير');

    await pressButton('السبت 23 يناير');

    expect(screen.getByLabelText('آخر يوم: 23 يناير')).toBeOnTheScreen();
  });
});
