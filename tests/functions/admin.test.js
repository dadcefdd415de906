import { getLatestTemplate } from "../../domain/forms/templates";
import { MAX_SHORT_TEXT_LENGTH, MAX_TEMPLATE_FIELDS } from "../../domain/limits";
import { SPECIALTIES } from "../../domain/specialties";
import { buildLab } from "../support/factories/labs";
import { buildLicense } from "../support/factories/licenses";
import { buildField, buildFields } from "../support/factories/templates";
import { callAs, createTestOrganization, findRows, readRow } from "../support/organization";

let team;

beforeEach(async () => {
  team = await createTestOrganization({ hasLab: false });
});

describe("saveLab", () => {
  async function saveLab(overrides) {
    const lab = buildLab({ id: `lab-${team.orgId}`, ...overrides });
    await callAs(team.admin, "saveLab", { lab });
    return readRow("labs", lab.id);
  }

  test("stores only known fields, in the caller's organization", async () => {
    const lab = await saveLab({ orgId: "another-organization", isPreferred: true });

    const timestamps = { updatedAt: expect.any(Number), syncedAt: expect.any(Number) };
    expect(lab).toEqual(buildLab({ id: lab.id, orgId: team.orgId, ...timestamps }));
  });

  test("writes nothing when repeated", async () => {
    const lab = await saveLab();

    expect(await saveLab()).toEqual(lab);
  });

  test("keeps createdAt in an edit", async () => {
    const { createdAt } = await saveLab();

    const lab = await saveLab({ isArchived: true, createdAt: 1 });

    expect(lab).toMatchObject({ isArchived: true, createdAt });
  });

  test("accepts a name of at most 200 characters", async () => {
    const name = "a".repeat(MAX_SHORT_TEXT_LENGTH);

    await expect(saveLab({ name })).resolves.toMatchObject({ name });
    await expect(saveLab({ name: `${name}a` })).rejects.toMatchObject({
      fieldErrors: { name: "Use at most 200 characters" },
    });
  });
});

describe("saveMemberLicense", () => {
  async function saveLicense(overrides) {
    const id = `license-${team.orgId}`;
    const license = buildLicense({ id, memberId: team.inspector.uid, ...overrides });
    await callAs(team.admin, "saveMemberLicense", { license });
    return readRow("licenses", id);
  }

  test("makes the member the owner", async () => {
    expect(await saveLicense()).toMatchObject({ ownerId: team.inspector.uid, orgId: team.orgId });
  });

  test.each([false, true])("writes nothing when repeated with deleted %s", async (deleted) => {
    await saveLicense();
    const license = await saveLicense({ deleted });

    expect(await saveLicense({ deleted })).toEqual({ ...license, deleted });
  });

  test("advances updatedAt in an edit", async () => {
    const { updatedAt } = await saveLicense();

    const license = await saveLicense({ expiresOn: "2030-01-31", updatedAt });

    expect(license.updatedAt).toBeGreaterThan(updatedAt);
  });

  test("rejects an undelete", async () => {
    await saveLicense();
    await saveLicense({ deleted: true });

    await expect(saveLicense()).rejects.toMatchObject({ reason: "not_found" });
  });

  test("rejects a change of member", async () => {
    await saveLicense();

    const call = saveLicense({ memberId: team.admin.uid });

    await expect(call).rejects.toMatchObject({ reason: "invalid_request" });
  });
});

describe("publishTemplate", () => {
  async function publishTemplate(overrides) {
    const template = { specialty: "mold", version: 2, sections: [], fields: buildFields(1) };
    await callAs(team.admin, "publishTemplate", { ...template, ...overrides });
    return findRows("templates", { orgId: team.orgId });
  }

  test.each(SPECIALTIES)("stores the built-in %s template unchanged", async (specialty) => {
    const { sections, fields } = getLatestTemplate([], specialty);

    const templates = await publishTemplate({ specialty, sections, fields });

    expect(templates).toMatchObject([{ sections, fields, publishedByName: "Morgan Ellis" }]);
  });

  test("keeps the earlier version", async () => {
    await publishTemplate();

    const templates = await publishTemplate({ version: 3, fields: buildFields(2) });

    expect(templates).toMatchObject([
      { version: 2, fields: buildFields(1) },
      { version: 3, fields: buildFields(2) },
    ]);
  });

  test("writes nothing when repeated", async () => {
    const templates = await publishTemplate();

    expect(await publishTemplate()).toEqual(templates);
  });

  test("rejects other content for a published version", async () => {
    await publishTemplate();

    const call = publishTemplate({ fields: buildFields(2) });

    await expect(call).rejects.toMatchObject({ reason: "stale_version" });
  });

  test.each([1, 3, 2.5, "2"])("rejects %j as the first published version", (version) =>
    expect(publishTemplate({ version })).rejects.toMatchObject({ reason: "invalid_request" }),
  );

  test("names an invalid field", async () => {
    const call = publishTemplate({ fields: [buildField("area", { formula: "width * 2" })] });

    await expect(call).rejects.toMatchObject({ userMessage: expect.stringContaining('"area"') });
  });

  test("accepts at most 500 fields", async () => {
    const publishFields = (fieldCount) => publishTemplate({ fields: buildFields(fieldCount) });

    await expect(publishFields(MAX_TEMPLATE_FIELDS + 1)).rejects.toMatchObject({
      userMessage: expect.stringContaining("500 fields"),
    });
    await expect(publishFields(MAX_TEMPLATE_FIELDS)).resolves.toHaveLength(1);
  });
});
