export function buildInspection(overrides = {}) {
  const ownerId = overrides.ownerId ?? "inspector-1";
  return {
    id: "inspection-1",
    orgId: "org-1",
    ownerId,
    siteId: "site-1",
    siteName: "Alder Street School",
    siteAddress: "55 Alder Street, Springfield, NJ 07081",
    inspectorId: ownerId,
    inspectorName: "Dana Reyes",
    specialty: "mold",
    templateVersion: 1,
    number: "270108-A301",
    date: "2027-01-08",
    status: "draft",
    completedAt: null,
    answers: {},
    licenseIds: [],
    licenses: [],
    createdAt: Date.parse("2027-01-08T14:00:00Z"),
    updatedAt: Date.parse("2027-01-08T14:00:00Z"),
    deleted: false,
    ...overrides,
  };
}
