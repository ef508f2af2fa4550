/**
 * The Expo CLI sets NODE_ENV to `production` for a production bundle. Its `export:embed` command,
 * which Gradle and Xcode run for release builds only, keeps an inherited value instead.
 */
function isReleaseBuild({ env, argv }) {
  // NativeWind also reads app.config.js while the browser preview, another project, is exported.
  if (argv.join(' ').includes('--platform web')) return false;
  return env.NODE_ENV === 'production' || argv.includes('export:embed');
}

function assertMapsApiKey(environment) {
  if (!environment.GOOGLE_MAPS_API_KEY?.trim()) {
    throw new Error(
      'GOOGLE_MAPS_API_KEY is not set, and the map view crashes without it. See docs/phone-build.md.',
    );
  }
}

function assertHttpsApiUrl({ EXPO_PUBLIC_API_URL: apiUrl = '' }) {
  if (!/^https:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build; received "${apiUrl}". See docs/phone-build.md.`,
    );
  }
}

function assertReleaseEnvironment(environment) {
  assertMapsApiKey(environment);
  assertHttpsApiUrl(environment);
}

module.exports = { assertMapsApiKey, assertReleaseEnvironment, isReleaseBuild };
