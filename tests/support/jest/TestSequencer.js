const DefaultSequencer = require("@jest/test-sequencer").default;
const partition = require("lodash/partition");

/**
 * Runs the app project first. Its tests make most of the queries, and the Firestore emulator scans
 * every stored document for each query, so they are fastest while the database is small.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const [appTests, otherTests] = partition(
      super.sort(tests),
      (test) => test.context.config.displayName.name === "app",
    );
    return [...appTests, ...otherTests];
  }
};
