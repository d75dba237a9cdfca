const worklets = require('react-native-worklets/jest/resolver');

// These two hold worklets that only their source form lets Babel find, as it does under Metro.
const FROM_SOURCE = ['react-native-gesture-handler', '@gorhom/bottom-sheet'];

module.exports = (request, options) =>
  worklets(request, {
    ...options,
    packageFilter: (manifest) =>
      FROM_SOURCE.some((name) => request.startsWith(name))
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
