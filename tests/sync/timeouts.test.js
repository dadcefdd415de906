import range from "lodash/range";
import sumBy from "lodash/sumBy";

import { createTestOrganization, findRows } from "../support/organization";
import { addSite } from "../support/sync/fieldWork";
import { dropRequest } from "../support/sync/requestFaults";
import { startSyncClient } from "../support/sync/syncClient";

const HOUR_MS = 60 * 60_000;

let orgId;
let phone;

beforeEach(async () => {
  const team = await createTestOrganization({ hasLab: false });
  orgId = team.orgId;
  phone = await startSyncClient(team.inspector);
  await phone.waitForStatus({ isFirstDownload: false });
});

afterEach(() => jest.restoreAllMocks());

function addSites(siteCount) {
  return Promise.all(range(siteCount).map(() => addSite(phone)));
}

async function syncFourTimes() {
  for (let attempt = 1; attempt <= 4; attempt += 1) {
    await phone.syncNow();
  }
}

/** Fails each transaction for which `shouldFail(rowIds)` is true. */
function failTransactions(shouldFail) {
  const { remoteDatabase } = phone.device.services;
  const { updateRows } = remoteDatabase;
  jest.spyOn(remoteDatabase, "updateRows").mockImplementation((targets, planWrites) => {
    const rowIds = targets.map(({ id }) => id);
    return shouldFail(rowIds) ? dropRequest() : updateRows(targets, planWrites);
  });
}

test("40 rows arrive over a connection that completes no transaction above 10 rows", async () => {
  await addSites(40);
  failTransactions((rowIds) => rowIds.length > 10);

  await syncFourTimes();

  expect(await findRows("sites", { orgId })).toHaveLength(40);
});

test("a row that always times out does not block the others", async () => {
  const [largeSite] = await addSites(4);
  failTransactions((rowIds) => rowIds.includes(largeSite.id));

  await syncFourTimes();

  expect(phone.getUnsentWork().items).toMatchObject([{ rowId: largeSite.id, isFailed: false }]);
});

test("a retry that cannot reach the server rewrites one of 40 outbox items", async () => {
  const getAttemptCount = () => sumBy(phone.getUnsentWork().items, "attempts");
  await addSites(40);
  failTransactions(() => true);
  await syncFourTimes();
  const previousCount = getAttemptCount();

  await phone.syncNow();

  expect(getAttemptCount()).toBe(previousCount + 1);
});

test("an expired ID token that cannot be refreshed counts as a connection failure", async () => {
  const site = await addSite(phone);
  await phone.close();
  phone.device.setServerReachable(false);
  const { now } = Date;
  jest.spyOn(Date, "now").mockImplementation(() => now() + 2 * HOUR_MS);

  const targets = [{ table: "sites", id: site.id }];
  const transaction = phone.device.services.remoteDatabase.updateRows(targets, () => [site]);

  await expect(transaction).rejects.toMatchObject({ code: "unavailable" });
});
