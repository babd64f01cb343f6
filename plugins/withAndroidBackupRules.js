const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function linkRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function copyRules(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(
    path.join(projectRoot, 'plugins/android-res'),
    path.join(platformProjectRoot, 'app/src/main/res'),
    { recursive: true },
  );
  return config;
}

/** Includes the records in a phone-to-phone transfer, and keeps them out of Google's cloud backup. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, linkRules), ['android', copyRules]);
};
