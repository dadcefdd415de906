import { saveLab } from "../../database/labs";
import { saveLicense } from "../../database/licenses";
import { buildLicense } from "../support/factories/licenses";
import { createTestOrganization, readRow, writeRows } from "../support/organization";
import { startSyncClient } from "../support/sync/syncClient";

const HOUR_MS = 60 * 60_000;

let team;
let phone;

beforeEach(async () => {
  team = await createTestOrganization();
  phone = await startSyncClient(team.admin);
});

/** Stores an edit of `row` by a device whose clock is later than every earlier version. */
function writeLaterEdit(table, row, changes) {
  const updatedAt = Math.max(Date.now(), row.updatedAt) + HOUR_MS;
  return writeRows(table, [{ ...row, ...changes, updatedAt }]);
}

test("an offline edit of a lab does not undo a later change of its address", async () => {
  phone.setOnline(false);
  await saveLab(phone.database, { ...team.lab, name: "Harbor Analytical" });
  await writeLaterEdit("labs", team.lab, { shipAddress: "9 Dock Street" });

  await phone.reconnect();

  expect(await readRow("labs", team.lab.id)).toMatchObject({ shipAddress: "9 Dock Street" });
  expect(phone.getUnsentWork().items).toMatchObject([{ lastError: { reason: "superseded" } }]);
});

test("an admin's offline edit of a license does not undo its owner's later renewal", async () => {
  const { orgId, inspector } = team;
  const owner = { memberId: inspector.uid, ownerId: inspector.uid };
  const license = buildLicense({ id: `license-${orgId}`, orgId, ...owner });
  await writeRows("licenses", [license]);
  await phone.syncNow();
  phone.setOnline(false);
  await saveLicense(phone.database, { ...license, issuer: "State of Ohio" });
  await writeLaterEdit("licenses", license, { expiresOn: "2031-01-31" });

  await phone.reconnect();

  expect(await readRow("licenses", license.id)).toMatchObject({ expiresOn: "2031-01-31" });
  expect(phone.getUnsentWork().items).toMatchObject([{ lastError: { reason: "superseded" } }]);
});

test("two offline edits of a lab follow a version from a clock that is ahead", async () => {
  await writeLaterEdit("labs", team.lab, { name: "Harbor" });
  await phone.syncNow();
  phone.setOnline(false);
  await saveLab(phone.database, { ...team.lab, name: "Harbor Labs" });
  await saveLab(phone.database, { ...team.lab, name: "Harbor Analytical" });

  await phone.reconnect();

  expect(await readRow("labs", team.lab.id)).toMatchObject({ name: "Harbor Analytical" });
  expect(phone.getStatus().state).toBe("synced");
});
