const resolveWithPreset = require(require("jest-expo/jest-preset").resolver);

const NODE_CONDITIONS = ["node", "require", "default"];

// Firestore reaches the emulator through its Node build. The React Native builds of the other
// packages are ES modules, which Jest would have to transform.
const NODE_BUILD_PATTERN =
  /^(firebase|firebase-admin|@firebase|jose|uuid|fflate|@reduxjs|react-redux|immer)(\/|$)/;

function getConditions(request, defaultConditions) {
  // Only the React Native build of Auth can persist a session in a device's storage.
  if (request === "@firebase/auth") {
    return ["react-native", "default"];
  }
  return NODE_BUILD_PATTERN.test(request) ? NODE_CONDITIONS : defaultConditions;
}

module.exports = function resolveModule(request, options) {
  const conditions = getConditions(request, options.conditions);
  return resolveWithPreset(request, { ...options, conditions });
};
