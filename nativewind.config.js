/** The `withNativeWind` options of both Metro configurations. */
module.exports = { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true };
