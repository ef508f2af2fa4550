import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryExpoProject } from '../test/expoProject';

const RELEASE_ENVIRONMENT = {
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
  EXPO_PUBLIC_API_URL: 'https://api.invalid',
};
const MAPS_KEY_FAILURE = { status: 1, stderr: expect.stringContaining('GOOGLE_MAPS_API_KEY is') };
const API_URL_FAILURE = { status: 1, stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must') };

let project;

beforeAll(() => {
  project = createTemporaryExpoProject();
});
afterAll(() => project.remove());

function runExpo(command, environmentOverrides) {
  return project.runExpo(command, { ...RELEASE_ENVIRONMENT, ...environmentOverrides });
}

describe('release checks', () => {
  it('refuse a production bundle without a Maps key', () => {
    expect(runExpo('export', { GOOGLE_MAPS_API_KEY: undefined })).toMatchObject(MAPS_KEY_FAILURE);
  });

  it.each([undefined, 'http://api.invalid', 'api.invalid'])(
    'refuse a production bundle whose API address is %s',
    (apiUrl) => {
      expect(runExpo('export', { EXPO_PUBLIC_API_URL: apiUrl })).toMatchObject(API_URL_FAILURE);
    },
  );

  it('apply to the bundling step of Gradle and Xcode whatever NODE_ENV is', () => {
    const result = runExpo(
      'export:embed --platform android --dev false --entry-file index.js --bundle-output bundle.js',
      { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://api.invalid' },
    );

    expect(result).toMatchObject(API_URL_FAILURE);
  });

  it('refuse to generate a native project without a Maps key', () => {
    const result = runExpo('prebuild --no-install --platform android', { GOOGLE_MAPS_API_KEY: '' });

    expect(result).toMatchObject(MAPS_KEY_FAILURE);
  });

  it('accept a Maps key with an HTTPS API address', () => {
    expect(runExpo('config', { NODE_ENV: 'production' })).toMatchObject({ status: 0 });
  });

  it('let the development configuration load with no variables', () => {
    expect(project.runExpo('config', {})).toMatchObject({ status: 0 });
  });
});

describe('generated native projects', () => {
  const resolvePath = (...segments) => path.join(project.directory, ...segments);
  const resolveAndroidResource = (name) => resolvePath('android/app/src/main/res', name);

  beforeAll(() => {
    expect(runExpo('prebuild --no-install')).toMatchObject({ status: 0 });
  });

  it.each(['raw/trip_offer.wav', 'drawable-xxxhdpi/notification_icon.png'])(
    'have the Android resource %s',
    (name) => {
      expect(existsSync(resolveAndroidResource(name))).toBe(true);
    },
  );

  it('keep the alert resources from the resource shrinker', () => {
    const keepRules = readFileSync(resolveAndroidResource('raw/alert_resources_keep.xml'), 'utf8');

    expect(keepRules).toContain('tools:keep="@drawable/notification_icon,@raw/trip_offer"');
  });

  it('copy the alert sound into the iOS app', () => {
    const projectName = readdirSync(resolvePath('ios')).find((name) => name.endsWith('.xcodeproj'));
    const xcodeProject = readFileSync(resolvePath('ios', projectName, 'project.pbxproj'), 'utf8');

    expect(xcodeProject).toContain('trip_offer.wav in Resources');
  });
});
