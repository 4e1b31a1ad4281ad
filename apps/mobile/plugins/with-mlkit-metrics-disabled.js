const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** ML Kit finds its metrics uploader through this service, and has no opt-out of its own. */
const UPLOADER_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

module.exports = function withMlKitMetricsDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== UPLOADER_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { "android:name": UPLOADER_SERVICE, "tools:node": "remove" } },
    ];
    return modConfig;
  });
};
