// Each read of a react-native export calls require, which is a lookup in a bundle but a whole
// module resolution in Jest.
jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  const exportsByName = {};
  return new Proxy(reactNative, { get: (target, name) => (exportsByName[name] ??= target[name]) });
});
