const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's total size on Android from its default of 6 MB to `megabytes`. */
module.exports = function withAsyncStorageSize(expoConfig, { megabytes }) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return config;
  });
};
