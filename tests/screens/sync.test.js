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

let phone;

beforeEach(async () => {
  const { inspector } = await createTestOrganization();
  phone = await startSyncClient(inspector);
});

/** Starts the app on the storage that `phone` has prepared, and opens Sync through the badge. */
async function openSyncScreen(badgeLabel) {
  await phone.close();
  await renderApp({ device: phone.device });
  await pressButton(badgeLabel);
}

test("lists pending work by name, and nothing once it is sent", async () => {
  phone.setOnline(false);
  const inspection = await addInspection(phone, { number: "270108-A301" });
  await addSample(phone, inspection, { sampleCode: "270108-A301-01" });
  await addPhoto(phone, inspection, { caption: "North wall" });

  await openSyncScreen("Offline · pending 3");

  expect(await screen.findByText("Inspection 270108-A301")).toBeVisible();
  expect(screen.getByText("Sample 270108-A301-01")).toBeVisible();
  expect(screen.getByText("North wall")).toBeVisible();
  expect(screen.getByLabelText("To send: 2")).toBeVisible();

  phone.setOnline(true);

  expect(await screen.findByText("Nothing to send")).toBeVisible();
});

test("Sync now shows an error when the server cannot be reached", async () => {
  phone.setOnline(false);
  await openSyncScreen("Offline");

  await pressButton("Sync now");

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
});

test("Retry sends a rejected item", async () => {
  phone.interceptNext("updateRows", rejectRequest);
  const site = await addSite(phone, { name: "Canal Warehouse" });
  await phone.syncNow();
  await openSyncScreen("Failed 1");
  expect(await screen.findByText(/isn't allowed/)).toBeVisible();

  await pressButton("Retry Canal Warehouse");

  await screen.findByText("Up to date");
  expect(await readRow("sites", site.id)).not.toBeNull();
});

test("Discard names the unsent children that are removed with an inspection", async () => {
  phone.interceptNext("updateRows", rejectRequest);
  const inspection = await addInspection(phone, { number: "270108-A301" });
  await Promise.all([addSample(phone, inspection), addSample(phone, inspection)]);
  await phone.syncNow();
  await openSyncScreen("Failed 1");

  await pressButton("Discard Inspection 270108-A301");
  expect(screen.getByText(/270108-A301 will be removed .* with 2 samples/)).toBeVisible();
  await pressButton("Discard");

  await screen.findByText("Nothing to send");
  expect(await findRows("samples", { inspectionId: inspection.id })).toEqual([]);
});

test("a rejected order reports that its label is void", async () => {
  const inspection = await addInspection(phone);
  phone.interceptNext("submitOrder", rejectRequest);
  const order = await submitOrder(phone, inspection, [await addSample(phone, inspection)]);
  await phone.syncNow();

  await openSyncScreen("Failed 1");

  expect(await screen.findByText(`Order ${order.number}`)).toBeVisible();
  expect(screen.getByText(/label is void/)).toBeVisible();
});

test("compares the two versions of a conflict, and restores the replaced one", async () => {
  const inspection = await addInspection(phone, { number: "270108-A301" });
  await phone.syncNow();
  phone.setOnline(false);
  await phone.database.updateRow("inspections", inspection.id, { answers: { humidity: 60 } });
  await writeRows("inspections", [
    { ...inspection, answers: { humidity: 45 }, updatedAt: Date.now() + 60_000 },
  ]);
  await phone.reconnect();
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
  const inspection = await addInspection(phone, { number: "270108-A301" });
  await phone.syncNow();
  phone.setOnline(false);
  await addSample(phone, inspection, { locationDesc: "Attic" });
  await writeRows("inspections", [{ ...inspection, deleted: true }]);
  await phone.reconnect();
  await openSyncScreen("Review 1");
  expect(await screen.findByText(/unsent work: 1 sample/)).toBeVisible();

  await pressButton("Restore Inspection 270108-A301");

  await screen.findByText("Up to date");
  expect(await findRows("samples", { orgId: inspection.orgId })).toMatchObject([
    { locationDesc: "Attic" },
  ]);
});
