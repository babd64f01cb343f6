const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

function limitPermission(config) {
  const { manifest } = config.modResults;
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME),
    {
      $: {
        'android:name': PERMISSION_NAME,
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    },
  ];
  return config;
}

/** expo-image-picker needs the storage permission only to open the camera on Android 9 and older. */
module.exports = function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, limitPermission);
};
