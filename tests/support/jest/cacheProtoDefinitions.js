// Each test device has its own Firestore client, which would compile the same definitions again.
jest.mock("@grpc/proto-loader", () => {
  const memoize = require("lodash/memoize");
  const protoLoader = jest.requireActual("@grpc/proto-loader");
  return { ...protoLoader, fromJSON: memoize(protoLoader.fromJSON) };
});
