import { randomUUID } from "node:crypto";

import { TABLE_NAMES } from "../../database/core/tables";
import {
  createAuthUser,
  createMemberAccount,
  deleteOrganizationRows,
  writeRows,
} from "../../dev/emulatorAdmin";
import { buildLab } from "./factories/labs";

export { callAs, findRows, readRow, writeRows } from "../../dev/emulatorAdmin";

const PASSWORD = "test-password";
const DISPLAY_NAMES_BY_ROLE = { admin: "Morgan Ellis", inspector: "Dana Reyes", lab: "Priya Nair" };

const createdOrgIds = [];

export function createEmailAddress() {
  return `${randomUUID()}@test.example`;
}

/** Resolves to `{ uid, email, password }` of an account that belongs to no organization. */
export function createTestUser() {
  return createAuthUser(createEmailAddress(), PASSWORD);
}

/** Resolves to `{ uid, email, password, member }`. `overrides` are fields of the member row. */
export function addMember(orgId, { role = "inspector", ...overrides } = {}) {
  return createMemberAccount({
    email: createEmailAddress(),
    password: PASSWORD,
    orgId,
    role,
    displayName: DISPLAY_NAMES_BY_ROLE[role],
    ...overrides,
  });
}

/** Resolves to a stored lab that offers the starter analyses. */
export async function addLab(orgId, overrides = {}) {
  const lab = buildLab({ id: randomUUID(), orgId, ...overrides });
  await writeRows("labs", [lab]);
  return lab;
}

/** Creates an organization that no other test shares. Without a lab, `labStaff` is null too. */
export async function createTestOrganization({ hasLab = true } = {}) {
  const orgId = randomUUID();
  const labId = randomUUID();
  const organization = {
    id: orgId,
    orgId,
    name: "Northgate Environmental",
    orderNumberPrefix: "NGE",
    contactEmail: null,
    contactPhone: null,
    address: null,
    createdAt: Date.now(),
  };
  createdOrgIds.push(orgId);
  const [admin, inspector, labStaff, lab] = await Promise.all([
    addMember(orgId, { role: "admin" }),
    addMember(orgId, { role: "inspector" }),
    hasLab ? addMember(orgId, { role: "lab", labId }) : null,
    hasLab ? addLab(orgId, { id: labId }) : null,
    writeRows("organizations", [organization]),
  ]);
  return { orgId, organization, lab, admin, inspector, labStaff };
}

/** The emulator scans a whole collection for each query, so leftover rows slow every later test. */
export async function deleteTestOrganizations() {
  const orgIds = createdOrgIds.splice(0);
  await Promise.all(TABLE_NAMES.map((table) => deleteOrganizationRows(table, orgIds)));
}
