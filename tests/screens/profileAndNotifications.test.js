import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { createTestDevice } from "../support/device";
import { buildInspection } from "../support/factories/inspections";
import { buildLicense } from "../support/factories/licenses";
import { buildNotification } from "../support/factories/notifications";
import { buildTestOrder } from "../support/factories/orders";
import { pickDate, pressButton, pressText, typeText } from "../support/interactions";
import { createTestOrganization, findRows, readRow, writeRows } from "../support/organization";
import {
  getCurrentRoute,
  navigateBack,
  renderApp,
  restartApp,
  waitUntilSignedIn,
} from "../support/renderApp";
import { addInspection, addPhoto, hasMediaFile } from "../support/sync/fieldWork";
import { startSyncClient } from "../support/sync/syncClient";

let orgId;
let inspector;
let labStaff;

beforeEach(async () => {
  ({ orgId, inspector, labStaff } = await createTestOrganization());
});

async function storeOwnRow(table, buildRow, overrides) {
  const row = buildRow({ id: randomUUID(), orgId, ownerId: inspector.uid, ...overrides });
  await writeRows(table, [row]);
  return row;
}

function storeLicense() {
  return storeOwnRow("licenses", buildLicense, { memberId: inspector.uid });
}

function storeNotification(overrides) {
  return storeOwnRow("notifications", buildNotification, overrides);
}

async function addLicense() {
  await pressButton("Add license");
  await typeText("License type", "Mold Assessor");
  await typeText("License number", "MA-5");
  await typeText("Issued by", "NYS Department of Labor");
  await pickDate("Expiration date", "2030-01-20");
  await pressButton("Save license");
}

describe("profile", () => {
  test("adds a license offline and warns about its expiry", async () => {
    const device = await createTestDevice();
    device.setTime("2030-01-08T15:00:00Z");
    await renderApp({ user: inspector, device, route: "Profile" });
    await act(async () => device.setOnline(false));

    await addLicense();

    expect(await screen.findByText("12 days left")).toBeOnTheScreen();
  });

  test("edits a license", async () => {
    const license = await storeLicense();
    await renderApp({ user: inspector, route: "Profile" });

    await pressText("Asbestos Inspector");
    await typeText("License number", " AI-99 ");
    await pressButton("Save license");

    await waitFor(async () => expect((await readRow("licenses", license.id)).number).toBe("AI-99"));
  });

  test("deletes a license after a confirmation that names it", async () => {
    await storeLicense();
    await renderApp({ user: inspector, route: "Profile" });

    await pressText("Asbestos Inspector");
    await pressButton("Delete license");
    expect(screen.getByText("Delete Asbestos Inspector AI-20417?")).toBeOnTheScreen();
    await pressButton("Delete");

    expect(await screen.findByText("No licenses yet")).toBeOnTheScreen();
  });

  test("shows lab staff their lab and no licenses", async () => {
    await renderApp({ user: labStaff, route: "Profile" });

    expect(await screen.findByText("Lab staff · Brookfield Analytical")).toBeOnTheScreen();
    expect(screen.queryByText("My licenses")).toBeNull();
  });

  test("counts unsent work before signing out", async () => {
    const { device } = await renderApp({ user: inspector, route: "Profile" });
    await act(async () => device.setOnline(false));
    await addLicense();

    await pressButton("Sign out");
    expect(screen.getByText("Sign out with 1 unsent change?")).toBeOnTheScreen();
    await pressButton("Sign out");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("frees the space of an uploaded photo", async () => {
    const client = await startSyncClient(inspector);
    const inspection = await addInspection(client);
    const uploadedPhoto = await addPhoto(client, inspection);
    await client.syncNow();
    await client.waitForStatus({ state: "synced" });
    await client.close();
    await renderApp({ user: inspector, device: client.device, route: "OfflineData" });

    await pressButton(/^Free up \d+ KB/);
    await pressButton("Remove from this phone");

    expect(await screen.findByText(/^Nothing to remove/)).toBeOnTheScreen();
    expect(await hasMediaFile(client, uploadedPhoto.remoteKey)).toBe(false);
  });

  test("deletes the account only with the right password", async () => {
    await renderApp({ user: inspector, route: "DeleteAccount" });
    await typeText("Password", "wrong-password");
    await pressButton("Delete my account");
    await pressButton("Delete permanently");
    await screen.findByText("Wrong email or password");

    await typeText("Password", inspector.password);
    await pressButton("Delete my account");
    await pressButton("Delete permanently");

    expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
    expect(await readRow("members", inspector.uid)).toMatchObject({ deleted: true });
  });
});

describe("notifications", () => {
  test("opens the order of a tapped row and marks only that order's notifications read", async () => {
    await storeNotification({ orderId: "order-1", status: "submitted" });
    await storeNotification({ orderId: "order-1", status: "received" });
    await storeNotification({ orderId: "order-2", status: "in_analysis" });
    await renderApp({ user: inspector, route: "Notifications" });
    await screen.findByText("Unread · 3");

    await pressText("Samples received");
    expect(getCurrentRoute()).toMatchObject({
      name: "OrderDetail",
      params: { orderId: "order-1" },
    });
    await navigateBack();

    expect(await screen.findByText("Unread · 1")).toBeOnTheScreen();
  });

  test("marks a notification read that arrives after its push opened the order", async () => {
    const { device } = await renderApp({ user: inspector });
    await act(async () => device.notifications.tapNotification({ orderId: "order-1" }));

    const { id } = await storeNotification({ orderId: "order-1" });

    await waitFor(async () =>
      expect(await readRow("notifications", id)).toMatchObject({ readAt: expect.any(String) }),
    );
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

    await waitFor(async () =>
      expect(await findRows("notifications", { orgId, readAt: null })).toEqual([]),
    );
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
});
