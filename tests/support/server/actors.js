import { addLab, addMember, createTestOrganization, createTestUser } from "../organization";

export const FIELD_ACTORS = ["owner", "colleague", "admin"];
export const LAB_ACTORS = ["orderLab", "otherLab"];
export const MEMBER_ACTORS = [...FIELD_ACTORS, ...LAB_ACTORS];
export const ACTORS = [
  "signedOut",
  "nonMember",
  "otherOrganization",
  "otherOrganizationLab",
  "deactivated",
  "deactivatedLab",
  ...MEMBER_ACTORS,
];

/** Returns the names in ACTORS other than `allowedActors`. */
export function getOtherActors(allowedActors) {
  return ACTORS.filter((actor) => !allowedActors.includes(actor));
}

/** Resolves to the Set of names in ACTORS for which `isActorAllowed(actor)` resolves to true. */
export async function findAllowedActors(isActorAllowed) {
  const allowedActors = new Set();
  for (const actor of ACTORS) {
    if (await isActorAllowed(actor)) {
      allowedActors.add(actor);
    }
  }
  return allowedActors;
}

/** Resolves to whether `request` succeeds. An error code outside `denialCodes` fails the test. */
export async function isRequestAllowed(request, denialCodes) {
  try {
    await request;
    return true;
  } catch (error) {
    expect(denialCodes).toContain(error.code);
    return false;
  }
}

/** Resolves to a test organization with `users`, which has one user for each name in ACTORS. */
export async function createActors() {
  const team = await createTestOrganization();
  const otherTeam = await createTestOrganization({ hasLab: false });
  const otherLab = await addLab(team.orgId, { name: "Tidewater Lab" });
  const labFields = { role: "lab", labId: team.lab.id };
  const users = {
    signedOut: null,
    nonMember: await createTestUser(),
    otherOrganization: otherTeam.admin,
    // It has the labId of the order, so only the orgId check denies it.
    otherOrganizationLab: await addMember(otherTeam.orgId, labFields),
    deactivated: await addMember(team.orgId, { role: "admin", isActive: false }),
    deactivatedLab: await addMember(team.orgId, { ...labFields, isActive: false }),
    owner: team.inspector,
    colleague: await addMember(team.orgId),
    admin: team.admin,
    orderLab: team.labStaff,
    otherLab: await addMember(team.orgId, { role: "lab", labId: otherLab.id }),
  };
  return { ...team, users };
}
