import { createTemporaryExpoProject } from '../test/expoProject';

const MAPS_API_KEY = 'test-maps-key';
const ARABIC_TEXT = expect.stringMatching(/^[\p{Script=Arabic}\s.،]+$/u);

let android;
let ios;

beforeAll(() => {
  const project = createTemporaryExpoProject();
  const { stdout } = project.runExpo('config --type introspect --json', {
    GOOGLE_MAPS_API_KEY: MAPS_API_KEY,
  });
  project.remove();
  ({ android, ios } = JSON.parse(stdout)._internal.modResults);
});

describe('Android manifest', () => {
  const getApplication = () => android.manifest.manifest.application[0];
  const getMainActivityAttributes = () => getApplication().activity[0].$;

  function listPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s from the merged manifest',
    (permission) => {
      expect(listPermissions({ isRemoved: true })).toContain(permission);
    },
  );

  it('disables backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  it('does not allow cleartext traffic', () => {
    expect(getApplication().$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('holds the Maps key', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': MAPS_API_KEY },
    });
  });

  it('locks the orientation to portrait', () => {
    expect(getMainActivityAttributes()['android:screenOrientation']).toBe('portrait');
  });

  it('keeps the app behind the lock screen', () => {
    expect(getMainActivityAttributes()).not.toHaveProperty('android:showWhenLocked');
  });

  it('forces right-to-left from the first launch', () => {
    expect(getApplication().$['android:supportsRtl']).toBe('true');
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_forcesRTL', translatable: 'false' },
      _: 'true',
    });
  });
});

describe('Info.plist', () => {
  it('gives an Arabic reason for the camera and location, and asks for nothing else', () => {
    // expo-dev-launcher adds the local network reason, and removes it from release builds.
    const reasons = Object.entries(ios.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ARABIC_TEXT,
      NSLocationAlwaysAndWhenInUseUsageDescription: ARABIC_TEXT,
      NSLocationAlwaysUsageDescription: ARABIC_TEXT,
      NSLocationWhenInUseUsageDescription: ARABIC_TEXT,
    });
  });

  it('declares location as the only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('does not allow cleartext traffic to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('holds the Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe(MAPS_API_KEY);
  });

  it('supports portrait only', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('uses the light appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  it('forces right-to-left from the first launch', () => {
    expect(ios.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
  });
});

describe('iOS entitlements', () => {
  it('allow time-sensitive notifications and nothing else', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});
