import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { fakeLinks } from '../../dev/device/fakeLinks';
import { links } from './links';

// jest-expo has no mock of this library's native module.
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({}));
jest.mock('expo-intent-launcher');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.trosi' } } }));

const STOP = { lat: 31.2156, lng: 29.9453 };
const DIRECTIONS_URL =
  'https://www.google.com/maps/dir/?api=1&destination=31.2156,29.9453&dir_action=navigate';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  startActivityAsync.mockResolvedValue({ resultCode: 0 });
  Linking.openURL.mockClear();
});

it('has a fake with the same interface', () => {
  expect(Object.keys(fakeLinks)).toEqual(expect.arrayContaining(Object.keys(links)));
});

it('starts Google Maps navigation in a new task on Android', async () => {
  await links.openNavigation(STOP);

  expect(startActivityAsync).toHaveBeenLastCalledWith('android.intent.action.VIEW', {
    data: 'google.navigation:q=31.2156,29.9453',
    flags: 0x10000000,
  });
});

it('opens the directions URL when Google Maps is not installed', async () => {
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await links.openNavigation(STOP);

  expect(Linking.openURL).toHaveBeenCalledWith(DIRECTIONS_URL);
});

it('opens the directions URL on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await links.openNavigation(STOP);

  expect(Linking.openURL).toHaveBeenCalledWith(DIRECTIONS_URL);
});

it("opens the full-screen setting of this app's package", async () => {
  await links.openFullScreenAlertSettings();

  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT',
    expect.objectContaining({ data: 'package:app.trosi' }),
  );
});
