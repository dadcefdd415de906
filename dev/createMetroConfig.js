const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

/** By default Metro watches only the npm workspaces, which excludes the app's own source. */
module.exports = function createMetroConfig(entryPointDirectory) {
  return { ...getDefaultConfig(entryPointDirectory), watchFolders: [path.dirname(__dirname)] };
};
