import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import { fakeCamera } from '../../dev/device/fakeCamera';
import { camera } from './camera';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

function writeCacheFile(directoryName, fileName, sizeBytes) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(new Uint8Array(sizeBytes));
  return { uri: file.uri };
}

function listFileUris(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

/** Mocks a 3000 × 4000 original, whose saved size is proportional to the JPEG quality. */
function mockManipulatorContext(fullQualitySizeBytes = 100_000) {
  const image = {
    width: 3000,
    height: 4000,
    release() {},
    saveAsync: async ({ compress }) =>
      writeCacheFile('ImageManipulator', `${compress}.jpg`, fullQualitySizeBytes * compress),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function capturePhoto(aspectRatio = 4 / 3) {
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} facing="back" aspectRatio={aspectRatio} />);
  return ref.current.capturePhoto();
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockImplementation(async () => writeCacheFile('Camera', 'original.jpg', 1000));
});

it('has the interface of its fake', () => {
  expect([...Object.keys(camera), 'state'].sort()).toEqual(Object.keys(fakeCamera).sort());
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (response, expectedStatus) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

it('passes the facing and the callbacks to CameraView', () => {
  const [onReady, onError] = [jest.fn(), jest.fn()];

  render(<camera.Viewfinder facing="front" onReady={onReady} onError={onError} />);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'front',
    onCameraReady: onReady,
    onMountError: onError,
  });
});

it('crops to the centre that the viewfinder shows', async () => {
  const context = mockManipulatorContext();

  await capturePhoto(4 / 3);

  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 875,
    width: 3000,
    height: 2250,
  });
});

it('scales the longer side to 1600 px', async () => {
  const context = mockManipulatorContext();

  await capturePhoto(3 / 4);

  expect(context.resize).toHaveBeenCalledWith({ width: 1200 });
});

it('lowers the quality until the file is at most 300 KB', async () => {
  mockManipulatorContext(560_000);

  const { uri } = await capturePhoto();

  expect(new File(uri).size).toBe(280_000);
});

it('accepts a larger file rather than a quality under 0.4', async () => {
  mockManipulatorContext(1_000_000);

  const { uri } = await capturePhoto();

  expect(new File(uri).size).toBe(400_000);
});

it("returns a file part in the form of React Native's FormData", async () => {
  mockManipulatorContext();

  const { uri, formPart } = await capturePhoto();

  expect(formPart).toEqual({ uri, name: '0.8.jpg', type: 'image/jpeg' });
});

it('keeps neither the original nor an oversized attempt', async () => {
  mockManipulatorContext(560_000);

  const { uri } = await capturePhoto();

  expect(listFileUris()).toEqual([uri]);
});

it('deletes the original when processing fails', async () => {
  mockManipulatorContext().renderAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(capturePhoto()).rejects.toThrow('Out of memory');

  expect(listFileUris()).toEqual([]);
});

it('deletes stored photos and the original of an interrupted capture', async () => {
  mockManipulatorContext();
  await capturePhoto();
  writeCacheFile('Camera', 'interrupted.jpg', 1000);

  await camera.deletePhotos();

  expect(listFileUris()).toEqual([]);
});
