import { screen } from "@testing-library/react-native";

import { createTestDevice } from "../support/device";
import { pickDate, pressButton, pressText, typeText } from "../support/interactions";
import { createTestOrganization, readRow } from "../support/organization";
import { renderApp } from "../support/renderApp";
import { addLicense } from "../support/server/records";
import { waitForServerRow } from "../support/serverRows";
import { addInspection, addPhoto, hasMediaFile } from "../support/sync/fieldWork";
import { startSyncClient } from "../support/sync/syncClient";
import { setOnline } from "../support/userFlows";

let inspector;
let labStaff;

beforeEach(async () => {
  ({ inspector, labStaff } = await createTestOrganization());
});

async function saveNewLicense() {
  await pressButton("Add license");
  await typeText("License type", "Mold Assessor");
  await typeText("License number", "MA-5");
  await typeText("Issued by", "NYS Department of Labor");
  await pickDate("Expiration date", "2030-01-20");
  await pressButton("Save license");
}

test("adds a license offline and warns about its expiry", async () => {
  const device = await createTestDevice();
  device.setTime("2030-01-08T15:00:00Z");
  await renderApp({ user: inspector, device, route: "Profile" });
  await setOnline(device, false);

  await saveNewLicense();

  expect(await screen.findByText("12 days left")).toBeOnTheScreen();
});

test("edits a license", async () => {
  const license = await addLicense(inspector);
  await renderApp({ user: inspector, route: "Profile" });

  await pressText("Asbestos Inspector");
  await typeText("License number", " AI-99 ");
  await pressButton("Save license");

  await waitForServerRow("licenses", license.id, { number: "AI-99" });
});

test("deletes a license after a confirmation that names it", async () => {
  await addLicense(inspector);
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
  await setOnline(device, false);
  await saveNewLicense();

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

test("rejects an account deletion with an incorrect password", async () => {
  await renderApp({ user: inspector, route: "DeleteAccount" });
  await typeText("Password", "wrong-password");
  await pressButton("Delete my account");
  await pressButton("Delete permanently");

  expect(await screen.findByText("Wrong email or password")).toBeOnTheScreen();
  expect(await readRow("members", inspector.uid)).toMatchObject({ isActive: true });
});

test("deletes the account", async () => {
  await renderApp({ user: inspector, route: "DeleteAccount" });

  await typeText("Password", inspector.password);
  await pressButton("Delete my account");
  await pressButton("Delete permanently");

  expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
  expect(await readRow("members", inspector.uid)).toMatchObject({ deleted: true });
});
