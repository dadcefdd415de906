export const MEMBERSHIP_QUERY_NAME = "membership";

const ORDER_TABLES = ["orders", "statusEvents", "results"];
// The tables that Home shows come first, so their first pages are requested first.
const ORGANIZATION_TABLES = [
  "inspections",
  "orders",
  "sites",
  "labs",
  "templates",
  "licenses",
  "samples",
  "homogeneousAreas",
  "photos",
  "statusEvents",
  "results",
];

function buildCollectionQuery(table, filters) {
  return { name: table, table, filters };
}

function buildDocumentQuery(table, documentId) {
  return { name: table, table, documentId };
}

/**
 * Returns every Firestore read that a member's device pulls, as plain data. A query has either a
 * `documentId`, or equality `filters` and the order `syncedAt` descending.
 */
export function getPullQueries({ id: uid, orgId, role, labId, isActive }) {
  const membershipQuery = { ...buildDocumentQuery("members", uid), name: MEMBERSHIP_QUERY_NAME };
  if (!isActive) {
    return [membershipQuery];
  }

  const commonQueries = [membershipQuery, buildDocumentQuery("organizations", orgId)];
  if (role === "lab") {
    return [
      ...commonQueries,
      buildDocumentQuery("labs", labId),
      ...ORDER_TABLES.map((table) => buildCollectionQuery(table, { orgId, labId })),
    ];
  }

  const tables = role === "admin" ? [...ORGANIZATION_TABLES, "members"] : ORGANIZATION_TABLES;
  return [
    ...commonQueries,
    ...tables.map((table) => buildCollectionQuery(table, { orgId })),
    buildCollectionQuery("notifications", { orgId, ownerId: uid }),
  ];
}
