import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { createTestOrganization, findRows, readRow, writeRows } from "../support/organization";
import { renderApp } from "../support/renderApp";
import {
  addInspection,
  addPhoto,
  addSample,
  addSite,
  submitOrder,
} from "../support/sync/fieldWork";
import { rejectRequest } from "../support/sync/requestFaults";
import { startSyncClient } from "../support/sync/syncClient";

let client;

beforeEach(async () => {
  const { inspector } = await createTestOrganization();
  client = await startSyncClient(inspector);
});

/** Starts the app on the storage that `client` has prepared, and opens Sync through the badge. */
async function openSyncScreen(badgeLabel) {
  await client.close();
  await renderApp({ device: client.device });
  await pressButton(badgeLabel);
}

test("lists pending work by name, and nothing once it is sent", async () => {
  client.setOnline(false);
  const inspection = await addInspection(client, { number: "270108-A301" });
  await addSample(client, inspection, { sampleCode: "270108-A301-01" });
  await addPhoto(client, inspection, { caption: "North wall" });

  await openSyncScreen("Offline · pending 3");

  expect(await screen.findByText("Inspection 270108-A301")).toBeVisible();
  expect(screen.getByText("Sample 270108-A301-01")).toBeVisible();
  expect(screen.getByText("North wall")).toBeVisible();
  expect(screen.getByLabelText("To send: 2")).toBeVisible();

  client.setOnline(true);

  expect(await screen.findByText("Nothing to send")).toBeVisible();
});

test("the menu counts pending work until it is sent", async () => {
  client.setOnline(false);
  await addSite(client);
  await client.close();
  await renderApp({ device: client.device });
  await pressButton("Open menu");
  const menuItem = await screen.findByRole("button", { name: "Sync" });
  expect(menuItem).toHaveAccessibilityValue({ text: "1 not sent" });

  client.setOnline(true);

  await waitFor(() => expect(menuItem).not.toHaveAccessibilityValue({ text: /not sent/ }));
});

test("Sync now shows an error when the server cannot be reached", async () => {
  client.setOnline(false);
  await openSyncScreen("Offline");

  await pressButton("Sync now");

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
});

test("Retry sends a rejected item", async () => {
  client.interceptNext("updateRows", rejectRequest);
  const site = await addSite(client, { name: "Canal Warehouse" });
  await client.syncNow();
  await openSyncScreen("Failed 1");
  expect(await screen.findByText(/isn't allowed/)).toBeVisible();

  await pressButton("Retry Canal Warehouse");

  await screen.findByText("Up to date");
  expect(await readRow("sites", site.id)).not.toBeNull();
});

test("Discard names the unsent children that are removed with an inspection", async () => {
  client.interceptNext("updateRows", rejectRequest);
  const inspection = await addInspection(client, { number: "270108-A301" });
  await Promise.all([addSample(client, inspection), addSample(client, inspection)]);
  await client.syncNow();
  await openSyncScreen("Failed 1");

  await pressButton("Discard Inspection 270108-A301");
  expect(screen.getByText(/270108-A301 will be removed .* with 2 samples/)).toBeVisible();
  await pressButton("Discard");

  await screen.findByText("Nothing to send");
  expect(await findRows("samples", { inspectionId: inspection.id })).toEqual([]);
});

test("a rejected order reports that its label is void", async () => {
  const inspection = await addInspection(client);
  client.interceptNext("submitOrder", rejectRequest);
  const order = await submitOrder(client, inspection, [await addSample(client, inspection)]);
  await client.syncNow();

  await openSyncScreen("Failed 1");

  expect(await screen.findByText(`Order ${order.number}`)).toBeVisible();
  expect(screen.getByText(/label is void/)).toBeVisible();
});

test("compares the two versions of a conflict, and restores the replaced one", async () => {
  const inspection = await addInspection(client, { number: "270108-A301" });
  await client.syncNow();
  client.setOnline(false);
  await client.database.updateRow("inspections", inspection.id, { answers: { humidity: 60 } });
  await writeRows("inspections", [
    { ...inspection, answers: { humidity: 45 }, updatedAt: Date.now() + 60_000 },
  ]);
  await client.reconnect();
  await openSyncScreen("Review 1");
  expect(await screen.findByText(/^45 ?%$/)).toBeVisible();
  expect(screen.getByText(/^60 ?%$/)).toBeVisible();

  await pressButton("Restore Inspection 270108-A301");
  await pressButton("Restore");

  await waitFor(async () =>
    expect((await readRow("inspections", inspection.id)).answers).toEqual({ humidity: 60 }),
  );
});

test("restores the unsent work of a deleted inspection as a new draft", async () => {
  const inspection = await addInspection(client, { number: "270108-A301" });
  await client.syncNow();
  client.setOnline(false);
  await addSample(client, inspection, { locationDesc: "Attic" });
  await writeRows("inspections", [{ ...inspection, deleted: true }]);
  await client.reconnect();
  await openSyncScreen("Review 1");
  expect(await screen.findByText(/unsent work: 1 sample/)).toBeVisible();

  await pressButton("Restore Inspection 270108-A301");

  await screen.findByText("Up to date");
  expect(await findRows("samples", { orgId: inspection.orgId })).toMatchObject([
    { locationDesc: "Attic" },
  ]);
});
