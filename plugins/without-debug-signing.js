const { withAppBuildGradle } = require('expo/config-plugins');

/** The template signs a release with a key that everyone has. See "Signing" in docs/phone.md. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents = gradle.modResults.contents.replace(
      /(release \{)[^}]*?signingConfig signingConfigs\.debug/,
      '$1',
    );
    return gradle;
  });
