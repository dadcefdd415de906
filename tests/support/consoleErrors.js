import { format } from "node:util";

const messages = [];

function recordMessage(...values) {
  messages.push(format(...values));
}

export function recordConsoleErrors() {
  console.error = recordMessage;
  console.warn = recordMessage;
}

/**
 * Returns and clears the messages passed to console.error, console.warn and
 * `services.reportError`. A message that is still recorded when an app test ends fails that test.
 */
export function takeConsoleErrors() {
  return messages.splice(0);
}
