const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Sets the size limit of AsyncStorage's Android database. The default is 6 MB, and 10,000 bottles
 * with 30,000 tastings take about 15 MB.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  if (!Number.isInteger(sizeMb) || sizeMb <= 0) {
    throw new RangeError(`sizeMb must be a positive integer, received ${sizeMb}`);
  }
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return modConfig;
  });
};
