const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Text size, display size, bold text, color gamut, SIM and attached input devices.
const CONFIG_CHANGES = [
  'fontScale',
  'density',
  'fontWeightAdjustment',
  'colorMode',
  'mcc',
  'mnc',
  'navigation',
];

/** Keeps the activity through these changes. Recreating it closes every screen and open picker. */
module.exports = function withHandledConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const names = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...names].join('|');
    return modConfig;
  });
};
