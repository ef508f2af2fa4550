import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fakeApi';
import { buildDriver } from '../../../test/fixtures';
import { emitServerEvent, openMenuItem, pressButton, renderApp } from '../../../test/renderApp';
import { getOpenedUrls, testDevice } from '../../../test/testDevice';
import { setUpServices } from '../../../test/testServices';

const UPLOAD_OPERATION = 'POST /drivers/me/documents';
const SUBMIT_LABEL = 'ابعت للمراجعة';
const SHUTTER_LABEL = 'خد الصورة';

const cameraState = testDevice.camera.state;

async function openVerification(verification = 'none') {
  await renderApp(buildDriver({ verification }));
  await openMenuItem('توثيق الحساب');
}

async function openCamera(state) {
  cameraState.setState(state);
  await openVerification();
  await pressButton('صوّر نفسك');
}

async function captureDocument(buttonLabel) {
  await pressButton(buttonLabel);
  await pressButton(SHUTTER_LABEL);
  await pressButton('أيوه، تمام');
}

async function submitDocuments() {
  await captureDocument('صوّر نفسك');
  await captureDocument('صوّر البطاقة');
  await pressButton(SUBMIT_LABEL);
}

setUpServices();

beforeEach(() => {
  fakeApi.setResponse(UPLOAD_OPERATION, buildDriver({ verification: 'pending' }));
});

describe('submission', () => {
  it('is disabled with only one photo', async () => {
    await openVerification();

    await captureDocument('صوّر نفسك');

    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });

  it('shows progress until the server replies', async () => {
    fakeApi.setResponse(UPLOAD_OPERATION, () => new Promise(() => {}));
    await openVerification();

    await submitDocuments();

    expect(screen.getByRole('progressbar', { name: 'بنبعت صورك' })).toBeOnTheScreen();
  });

  it('keeps both previews after a failed upload', async () => {
    fakeApi.setError(UPLOAD_OPERATION, 'network_error');
    await openVerification();

    await submitDocuments();

    expect(screen.getAllByText('جاهزة')).toHaveLength(2);
    expect(cameraState.getState().storedPhotoUris).toHaveLength(2);
  });

  it('deletes the photos from the phone after the upload', async () => {
    await openVerification();

    await submitDocuments();

    expect(cameraState.getState().storedPhotoUris).toEqual([]);
  });

  it('returns a rejected driver to pending', async () => {
    await openVerification('rejected');

    await submitDocuments();

    expect(screen.getByText('بنراجع بياناتك')).toBeOnTheScreen();
  });
});

it.each([
  [{ verification: 'approved' }, 'حسابك موثّق'],
  [{ verification: 'rejected', rejectReason: 'الصورة غير واضحة' }, 'الصورة غير واضحة'],
])('shows the decision %j when it arrives', async (decision, expectedText) => {
  await openVerification('pending');

  await emitServerEvent('user:updated', buildDriver(decision));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('camera', () => {
  it('returns from the preview to the viewfinder on Retake', async () => {
    await openCamera({});
    await pressButton(SHUTTER_LABEL);

    await pressButton('صوّر تاني');

    expect(screen.getByRole('button', { name: SHUTTER_LABEL })).toBeEnabled();
  });

  it('prompts again after a denial', async () => {
    await openCamera({ permission: 'denied', promptResult: 'denied' });
    cameraState.setState({ promptResult: 'granted' });

    await pressButton('اسمح بالكاميرا');

    expect(screen.getByRole('button', { name: SHUTTER_LABEL })).toBeEnabled();
  });

  it('links to the system settings when the permission is blocked', async () => {
    await openCamera({ permission: 'blocked' });

    await pressButton('افتح إعدادات الموبايل');

    expect(getOpenedUrls()).toEqual(['app-settings:']);
  });

  it('starts again after a start error', async () => {
    await openCamera({ canStart: false });
    cameraState.setState({ canStart: true });

    await pressButton('شغّل الكاميرا تاني');

    expect(screen.getByRole('button', { name: SHUTTER_LABEL })).toBeEnabled();
  });
});
