/**
 * A release bundle has the EXPO_PUBLIC_ variables compiled in, but Metro's cache key leaves them
 * out. Without this as `cacheVersion`, a build can ship the previous build's server address.
 */
function getCacheVersion() {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return JSON.stringify(variables.sort());
}

module.exports = { getCacheVersion };
