const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A change of font or display size would recreate the activity, losing open forms and breaking the pickers. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), 'fontScale', 'density']);
    activity['android:configChanges'] = [...handled].join('|');
    return manifest;
  });
