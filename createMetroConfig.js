const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** These keep eager imports, so that the idle prefetch evaluates the sheet's libraries too. */
const PREFETCHED_MODULES = {
  [require.resolve('./src/components/deferred/deferredExports.ts')]: true,
  [require.resolve('./src/components/share/SlidingSheet.tsx')]: true,
};

/** Only expo-router's native tabs, which the app does not use, need expo-symbols and its 1 MB font. */
function resolveRequest(context, moduleName, platform) {
  return moduleName === 'expo-symbols'
    ? { type: 'empty' }
    : context.resolveRequest(context, moduleName, platform);
}

/** Builds the Metro config for either Expo project root: the repository or `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm', 'woff2');
  config.resolver.resolveRequest = resolveRequest;
  // Evaluates each module on first use, which keeps most of them out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList: PREFETCHED_MODULES },
    },
  });
  return withNativeWind(config, {
    input: './global.css',
    // useScaledRem sets the value of rem at run time.
    inlineRem: false,
    disableTypeScriptGeneration: true,
  });
};
