import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import orderBy from "lodash/orderBy";
import { randomUUID } from "node:crypto";

import { parseMediaKey } from "../../domain/media";
import { formatNumberSuffix } from "../../domain/recordNumbers";
import { requestMediaAs, writeRows } from "../emulatorAdmin";
import { buildJobRecords } from "./buildJobRecords";
import { createTeam } from "./createTeam";
import { ASBESTOS_JOBS } from "./jobs/asbestos";
import { HYGIENE_JOBS } from "./jobs/hygiene";
import { LEAD_JOBS } from "./jobs/lead";
import { MOLD_JOBS } from "./jobs/mold";

const JOBS = { ...ASBESTOS_JOBS, ...HYGIENE_JOBS, ...LEAD_JOBS, ...MOLD_JOBS };
const UNREAD_NOTIFICATIONS_PER_USER = 2;
// The server assigns codes from 00 upward, so a device that signs in does not repeat these.
const INSTALLATION_CODES_BY_USER = { inspector: "A3", colleague: "B7", admin: "C1" };
// createNotification runs for each status event, and needs its order and notification to exist.
const JOB_TABLES = [
  "inspections",
  "homogeneousAreas",
  "samples",
  "photos",
  "orders",
  "results",
  "notifications",
  "statusEvents",
];

function createSuffixIssuer() {
  const countersByUser = {};
  return function issueSuffix(userName) {
    countersByUser[userName] = (countersByUser[userName] ?? 0) + 1;
    return formatNumberSuffix(INSTALLATION_CODES_BY_USER[userName], countersByUser[userName]);
  };
}

async function buildAllJobRecords(team, now) {
  const context = { team, now, issueSuffix: createSuffixIssuer() };
  const jobNames = orderBy(Object.keys(JOBS), (name) => JOBS[name].businessDaysAgo, "desc");
  const recordsByJob = {};
  for (const name of jobNames) {
    recordsByJob[name] = await buildJobRecords(JOBS[name], context);
  }
  return recordsByJob;
}

function markOlderNotificationsRead(notifications) {
  const newestFirst = orderBy(notifications, "createdAt", "desc");
  return Object.values(groupBy(newestFirst, "ownerId")).flatMap((ownNotifications) =>
    ownNotifications.map((notification, index) => ({
      ...notification,
      readAt: index < UNREAD_NOTIFICATIONS_PER_USER ? null : notification.at,
    })),
  );
}

async function uploadFile(users, { mediaKey, bytes }) {
  const uploader = Object.values(users).find(({ uid }) => uid === parseMediaKey(mediaKey).uid);
  const response = await requestMediaAs(uploader, "PUT", mediaKey, bytes);
  if (!response.ok) {
    throw new Error(`Upload of ${mediaKey} failed with status ${response.status}`);
  }
}

async function writeRecords(team, jobRecords) {
  for (const file of jobRecords.flatMap(({ files }) => files)) {
    await uploadFile(team.users, file);
  }
  await writeRows("organizations", [team.organization]);
  for (const table of ["labs", "licenses", "sites"]) {
    await writeRows(table, Object.values(team[table]));
  }
  for (const table of JOB_TABLES) {
    const rows = jobRecords.flatMap(({ rowsByTable }) => rowsByTable[table]);
    await writeRows(table, table === "notifications" ? markOlderNotificationsRead(rows) : rows);
  }
}

function collectIds(team, recordsByJob) {
  const getIdsByJob = (table) =>
    mapValues(recordsByJob, ({ rowsByTable }) => rowsByTable[table].map(({ id }) => id));
  return {
    labs: mapValues(team.labs, "id"),
    licenses: mapValues(team.licenses, "id"),
    sites: mapValues(team.sites, "id"),
    inspections: mapValues(getIdsByJob("inspections"), ([id]) => id),
    samples: getIdsByJob("samples"),
    homogeneousAreas: getIdsByJob("homogeneousAreas"),
    photos: getIdsByJob("photos"),
    orders: Object.assign({}, ...Object.values(recordsByJob).map(({ orderIds }) => orderIds)),
  };
}

/**
 * Creates a new organization in the emulators, with a month of work that ends now. Resolves to
 * `{ orgId, users, ids }`. Each call needs its own `emailDomain`, which the default provides.
 */
export async function seedDemoOrganization({
  emailDomain = `northgate-${randomUUID().slice(0, 6)}.example`,
} = {}) {
  const now = new Date();
  const team = await createTeam({ emailDomain, now });
  const recordsByJob = await buildAllJobRecords(team, now);
  await writeRecords(team, Object.values(recordsByJob));
  return { orgId: team.organization.id, users: team.users, ids: collectIds(team, recordsByJob) };
}
