import { configure } from "@testing-library/react-native";
import { recordConsoleErrors, takeConsoleErrors } from "../consoleErrors";

configure({ asyncUtilTimeout: 30_000 });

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
