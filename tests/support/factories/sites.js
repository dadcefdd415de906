export function buildSite(overrides = {}) {
  return {
    id: "site-1",
    orgId: "org-1",
    ownerId: "inspector-1",
    ownerName: "Dana Reyes",
    name: "Alder Street School",
    address: "55 Alder Street, Springfield, NJ 07081",
    lat: null,
    lng: null,
    notes: null,
    createdAt: Date.parse("2027-01-08T14:00:00Z"),
    updatedAt: Date.parse("2027-01-08T14:00:00Z"),
    deleted: false,
    ...overrides,
  };
}
