import { waitFor } from "@testing-library/react-native";

import { findRows, readRow } from "./organization";

/** Waits, while the app runs, until the server's row `id` of `table` matches `expectedFields`. */
export function waitForServerRow(table, id, expectedFields) {
  return waitFor(async () => expect(await readRow(table, id)).toMatchObject(expectedFields));
}

/** Waits until the server's rows of `table` whose fields equal `valuesByField` match `expectedRows`. */
export function waitForServerRows(table, valuesByField, expectedRows) {
  return waitFor(async () =>
    expect(await findRows(table, valuesByField)).toMatchObject(expectedRows),
  );
}

/**
 * Waits until the trigger has written the notification of an order's `status`. Call it before
 * restarting a device that must show it, because a starting listener can miss a concurrent write.
 */
export function waitForServerNotification(orderId, status) {
  return waitForServerRows("notifications", { orderId, status }, [{ readAt: null }]);
}
