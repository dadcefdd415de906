process.env.TZ = "America/New_York";

module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/tests/browser"],
  testTimeout: 120_000,
};
