import { createTestDevice } from "../support/device";
import { createTestOrganization, readRow } from "../support/organization";
import { startSignedInSession } from "../support/testSession";
import { waitUntil } from "../support/waitUntil";

let inspector;
let labStaff;
let device;
let token;

beforeEach(async () => {
  ({ inspector, labStaff } = await createTestOrganization());
  device = await createTestDevice();
  token = await device.notifications.getPushToken();
});

function waitForTokens(user, expectedTokens) {
  return waitUntil(async () => {
    const member = await readRow("members", user.uid);
    expect(member.pushTokens).toEqual(expectedTokens);
  });
}

test("registers the token at sign-in", async () => {
  await startSignedInSession(inspector, { device });

  await waitForTokens(inspector, [token]);
});

test("removes the token at sign-out", async () => {
  const session = await startSignedInSession(inspector, { device });
  await waitForTokens(inspector, [token]);

  await session.signOut();

  await waitForTokens(inspector, []);
});

test("removes the token of an offline sign-out on a later launch with a connection", async () => {
  const session = await startSignedInSession(inspector, { device });
  await waitForTokens(inspector, [token]);
  device.setOnline(false);
  await session.signOut();
  const nextLaunch = await session.restartSession();
  await nextLaunch.updatePushToken();

  device.setOnline(true);

  await waitForTokens(inspector, []);
  expect(nextLaunch.errors).toEqual([]);
});

test("registers the token on return from granting the permission in Settings", async () => {
  device.notifications.setPermission("denied");
  const session = await startSignedInSession(inspector, { device });
  await session.updatePushToken();
  await waitForTokens(inspector, []);

  device.notifications.setPermission("granted");
  device.appState.enterForeground();

  await waitForTokens(inspector, [token]);
});

test("registers no token for lab staff", async () => {
  const session = await startSignedInSession(labStaff, { device });

  await session.updatePushToken();

  expect(await readRow("members", labStaff.uid)).toMatchObject({ pushTokens: [] });
});

test("cancels the account's pump reminders at sign-out", async () => {
  const session = await startSignedInSession(inspector, { device });
  await device.notifications.scheduleReminder({ id: "sample-1", title: "Stop the pump" });

  await session.signOut();

  expect(device.notifications.getReminders()).toEqual([]);
});
