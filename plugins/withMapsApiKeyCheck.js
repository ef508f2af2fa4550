const { withDangerousMod, withPlugins } = require('expo/config-plugins');
const { assertMapsApiKey } = require('./releaseEnvironment');

function checkMapsApiKey(config) {
  assertMapsApiKey(process.env);
  return config;
}

/**
 * Fails `expo prebuild` without a Maps key. The key is written into the native project at that
 * step, so a release built from a keyless project would pass the bundle's check and still crash.
 */
module.exports = function withMapsApiKeyCheck(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', checkMapsApiKey]],
    [withDangerousMod, ['ios', checkMapsApiKey]],
  ]);
};
