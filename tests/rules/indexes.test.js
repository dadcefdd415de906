import { ALL_ROLES } from "../../domain/roles";
import { fieldOverrides, indexes } from "../../firestore.indexes.json";
import { getPullQueries } from "../../sync/pullQueries";

// The emulator ignores indexes. The functions filter only by equality or by a single field, which
// needs no composite index, so the pull queries determine the whole list.

function buildRequiredIndex({ table, filters }) {
  const equalityFields = Object.keys(filters).map((fieldPath) => ({
    fieldPath,
    order: "ASCENDING",
  }));
  return {
    collectionGroup: table,
    queryScope: "COLLECTION",
    fields: [...equalityFields, { fieldPath: "syncedAt", order: "DESCENDING" }],
  };
}

const requiredIndexes = ALL_ROLES.flatMap((role) =>
  getPullQueries({ id: "uid", orgId: "org", labId: "lab", role, isActive: true }),
)
  .filter(({ filters }) => filters)
  .map(buildRequiredIndex);

test("every pull query has its composite index", () => {
  expect(indexes).toEqual(expect.arrayContaining(requiredIndexes));
});

test("every composite index serves a pull query", () => {
  expect(requiredIndexes).toEqual(expect.arrayContaining(indexes));
});

test.each([
  ["inspections", "answers"],
  ["templates", "fields"],
  ["orders", "sampleLines"],
  ["mediaChunks", "bytes"],
])("%s.%s is exempt from indexing", (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes: [] });
});
