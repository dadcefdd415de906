const EMPTY_SOURCE_MAP = { version: 3, sources: [], names: [], mappings: "" };

// gRPC reads a stack trace for each connection. With their own source maps, every test file would
// spend most of a second parsing those of gRPC and Firebase.
module.exports = { process: (code) => ({ code, map: EMPTY_SOURCE_MAP }) };
