const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro prefers the "react-native" field of package.json. Jest must too,
// because the worklets plugin miscompiles prebuilt CommonJS entries.
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
