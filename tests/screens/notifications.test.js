import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createTestDevice } from "../support/device";
import { buildInspection } from "../support/factories/inspections";
import { buildNotification } from "../support/factories/notifications";
import { buildTestOrder } from "../support/factories/orders";
import { pressButton, pressText } from "../support/interactions";
import { createTestOrganization, readRow, writeRows } from "../support/organization";
import {
  getCurrentRoute,
  navigateBack,
  renderApp,
  restartApp,
  waitUntilSignedIn,
} from "../support/renderApp";
import { waitForServerRow, waitForServerRows } from "../support/serverRows";

let orgId;
let inspector;

beforeEach(async () => {
  ({ orgId, inspector } = await createTestOrganization({ hasLab: false }));
});

async function storeOwnRow(table, buildRow, overrides) {
  const row = buildRow({ id: randomUUID(), orgId, ownerId: inspector.uid, ...overrides });
  await writeRows(table, [row]);
  return row;
}

function storeNotification(overrides) {
  return storeOwnRow("notifications", buildNotification, overrides);
}

test("opens the order of a tapped row", async () => {
  await storeNotification({ orderId: "order-1", status: "received" });
  await renderApp({ user: inspector, route: "Notifications" });

  await pressText("Samples received");

  expect(getCurrentRoute()).toMatchObject({ name: "OrderDetail", params: { orderId: "order-1" } });
});

test("the menu counts unread notifications as they arrive", async () => {
  await renderApp({ user: inspector });
  await pressButton("Open menu");

  await storeNotification();

  const menuItemQuery = { name: "Notifications", value: { text: "1 unread" } };
  expect(await screen.findByRole("button", menuItemQuery)).toBeOnTheScreen();
});

test("marks only the notifications of the opened order read", async () => {
  await storeNotification({ orderId: "order-1", status: "submitted" });
  await storeNotification({ orderId: "order-1", status: "received" });
  await storeNotification({ orderId: "order-2", status: "in_analysis" });
  await renderApp({ user: inspector, route: "Notifications" });
  await screen.findByText("Unread · 3");

  await pressText("Samples received");
  await navigateBack();

  expect(await screen.findByText("Unread · 1")).toBeOnTheScreen();
});

test("marks a notification read that arrives after its push opened the order", async () => {
  const { device } = await renderApp({ user: inspector });
  await act(async () => device.notifications.tapNotification({ orderId: "order-1" }));

  const { id } = await storeNotification({ orderId: "order-1" });

  await waitForServerRow("notifications", id, { readAt: expect.any(String) });
});

test("lists an order's new results once on Home, until the order is opened", async () => {
  await storeNotification({ status: "results_posted", revision: 1, projectName: "Harbor Lofts" });
  await storeNotification({ status: "results_posted", revision: 2, projectName: "Harbor Lofts" });
  await storeOwnRow("inspections", buildInspection);
  await renderApp({ user: inspector });
  expect(await screen.findAllByText("Harbor Lofts")).toHaveLength(1);

  await pressText("Harbor Lofts");
  await navigateBack();

  await screen.findByRole("heading", { name: "Home" });
  await waitFor(() => expect(screen.queryByText("New results")).toBeNull());
});

test("marks all read on the server", async () => {
  await Promise.all([storeNotification(), storeNotification()]);
  await renderApp({ user: inspector, route: "Notifications" });

  await pressButton("Mark all read");

  await waitForServerRows("notifications", { orgId, readAt: null }, []);
});

test.each([
  [{ orderId: "order-1" }, "OrderDetail"],
  [{ inspectionId: "inspection-1" }, "Inspection"],
])("a foreground tap with %j opens %s", async (data, routeName) => {
  const { device } = await renderApp({ user: inspector });

  await act(async () => device.notifications.tapNotification(data));

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: data });
});

test("opens the order of the tap that launched the app", async () => {
  const { device } = await renderApp({ user: inspector });
  device.notifications.setLaunchTap({ orderId: "order-1" });

  await restartApp();
  await waitUntilSignedIn();

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ orderId: "order-1" }));
});

test("lists notifications and links to Settings when the permission is denied", async () => {
  await storeNotification({ status: "received" });
  const device = await createTestDevice();
  device.notifications.setPermission("denied");
  await renderApp({ user: inspector, device, route: "Notifications" });

  await pressButton("Open settings");

  expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  expect(await screen.findByText("Samples received")).toBeOnTheScreen();
});

test("asks for the permission only once the inspector has an order", async () => {
  const device = await createTestDevice();
  device.notifications.setPermission("undetermined");
  await renderApp({ user: inspector, device });
  expect(await device.notifications.getPermission()).toBe("undetermined");

  const order = buildTestOrder({ id: randomUUID(), orgId, inspectorId: inspector.uid });
  await act(() => writeRows("orders", [order]));

  await waitFor(async () => expect(await device.notifications.getPermission()).toBe("granted"));
});

test("registers for pushes when they are turned on from the list", async () => {
  const device = await createTestDevice();
  device.notifications.setPermission("undetermined");
  await renderApp({ user: inspector, device, route: "Notifications" });

  await pressButton("Turn on");

  await waitFor(async () =>
    expect((await readRow("members", inspector.uid)).pushTokens).toHaveLength(1),
  );
  expect(screen.queryByText("Turn on")).toBeNull();
});
