import { addDays } from "date-fns/addDays";
import mapValues from "lodash/mapValues";
import { randomUUID } from "node:crypto";

import { STARTER_ANALYSES } from "../../domain/starterAnalyses";
import { getCalendarDate } from "../../utils/format";
import { createMemberAccount } from "../emulatorAdmin";
import { buildOwnedRow } from "./ownedRows";
import { DEMO_PASSWORD, LABS, LICENSES, ORGANIZATION, SITES, USERS } from "./team";

const ORGANIZATION_AGE_DAYS = 35;

function buildLabs({ orgId, createdAt }) {
  return mapValues(LABS, ({ specialties, ...fields }) => ({
    ...fields,
    id: randomUUID(),
    orgId,
    analyses: STARTER_ANALYSES.filter(({ specialty }) => specialties.includes(specialty)),
    isArchived: false,
    createdAt,
    updatedAt: createdAt,
  }));
}

async function createUsers({ orgId, createdAt }, labs, emailDomain) {
  const users = {};
  for (const [name, { emailLocalPart, lab, ...fields }] of Object.entries(USERS)) {
    users[name] = await createMemberAccount({
      ...fields,
      email: `${emailLocalPart}@${emailDomain}`,
      password: DEMO_PASSWORD,
      orgId,
      labId: lab ? labs[lab].id : null,
      createdAt,
    });
  }
  return users;
}

/** Creates the accounts, and builds the other rows that jobs refer to, each keyed by name. */
export async function createTeam({ emailDomain, now }) {
  const orgId = randomUUID();
  const createdAt = addDays(now, -ORGANIZATION_AGE_DAYS).getTime();
  const organization = { ...ORGANIZATION, id: orgId, orgId, createdAt };
  const labs = buildLabs(organization);
  const users = await createUsers(organization, labs, emailDomain);

  const licenses = mapValues(LICENSES, ({ user, daysUntilExpiry, ...fields }) => {
    const { member } = users[user];
    const expiresOn = getCalendarDate(addDays(now, daysUntilExpiry));
    return buildOwnedRow(member, createdAt, { ...fields, memberId: member.id, expiresOn });
  });
  const sites = mapValues(SITES, ({ user, ...fields }) => {
    const { member } = users[user];
    const defaults = { lat: null, lng: null, notes: null, ownerName: member.displayName };
    return buildOwnedRow(member, createdAt, { ...defaults, ...fields });
  });
  return { organization, labs, users, licenses, sites };
}
