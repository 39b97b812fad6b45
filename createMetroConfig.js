const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro config for either Expo project root: the repository or `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: './global.css',
    // useScaledRem sets the value of rem at run time.
    inlineRem: false,
    disableTypeScriptGeneration: true,
  });
};
