const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const { getCacheVersion } = require("./metro-cache-version");

const config = getDefaultConfig(__dirname);

config.cacheVersion = getCacheVersion();

// The Rust build directory holds many thousands of files that Metro would otherwise crawl.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();

// With the polyfill on, Metro would replace `react-native` with NativeWind's wrappers.
module.exports = withNativewind(config, { globalClassNamePolyfill: false });
