import { waitFor } from "@testing-library/react-native";

import { readRow } from "./organization";

/** Waits, while the app runs, until the server's row `id` of `table` matches `expectedFields`. */
export function waitForServerRow(table, id, expectedFields) {
  return waitFor(async () => expect(await readRow(table, id)).toMatchObject(expectedFields));
}
