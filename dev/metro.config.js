const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const { getCacheVersion } = require("../metro-cache-version");

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.cacheVersion = getCacheVersion();
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();

module.exports = withNativewind(config, {
  globalClassNamePolyfill: false,
  disableTypeScriptGeneration: true,
});
