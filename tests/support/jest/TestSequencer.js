const path = require("node:path");
const DefaultSequencer = require("@jest/test-sequencer").default;
const sortBy = require("lodash/sortBy");

// A query in the Firestore emulator slows down with every stored document, so the directories that
// query most run first. The unit tests follow, and keep each worker busy until the end.
const DIRECTORY_ORDER = ["screens", "acceptance", "scenarios", "sync", "dev", "functions", "rules"];

function getDirectoryIndex(test) {
  const [testsDirectory] = test.context.config.roots;
  const [directory] = path.relative(testsDirectory, test.path).split(path.sep);
  const index = DIRECTORY_ORDER.indexOf(directory);
  return index === -1 ? DIRECTORY_ORDER.length : index;
}

module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    return sortBy(super.sort(tests), getDirectoryIndex);
  }
};
