import { configure } from "@testing-library/react-native";
import { recordConsoleErrors, takeConsoleErrors } from "../consoleErrors";

configure({ asyncUtilTimeout: 30_000 });

// Each failed poll of a query captures a stack trace, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
// The preset's mock records every call, and React's scheduler calls this for each component.
performance.now = Date.now;

beforeEach(() => {
  // The sync engine updates the store at any time, so updates outside act() are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  recordConsoleErrors();
});

afterEach(() => {
  const messages = takeConsoleErrors();
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n\n${messages.join("\n\n")}`);
  }
});
