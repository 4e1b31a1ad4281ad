const { cp } = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const RULES_DIRECTORY = path.join(__dirname, "backup-rules");

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withRuleResources(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await cp(RULES_DIRECTORY, resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

/**
 * Includes the collection in Android's backups. Cloud backup takes the database only, because it
 * stops altogether above 25 MB; device transfer takes the photo files too.
 *
 * Android omits every domain that has no <include>. That excludes the shared preferences, where
 * expo-secure-store keeps values that another device cannot decrypt.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  return withPlugins(config, [withRuleResources, withRuleAttributes]);
};
