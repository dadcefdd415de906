export function buildLicense(overrides = {}) {
  return {
    id: "license-1",
    orgId: "org-1",
    ownerId: "inspector-1",
    memberId: "inspector-1",
    kind: "Asbestos Inspector",
    number: "AI-20417",
    issuer: "New Jersey Department of Health",
    expiresOn: "2099-06-30",
    createdAt: Date.UTC(2027, 0, 4),
    updatedAt: Date.UTC(2027, 0, 4),
    deleted: false,
    ...overrides,
  };
}
