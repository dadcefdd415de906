import { completeInspection, saveAnswerRow, saveAnswers } from "../../database/answers";
import { findTemplate } from "../../domain/forms/templates";
import { MAX_ANSWERS_BYTES } from "../../domain/limits";
import { getJsonByteCount } from "../../domain/validation";
import { buildAnswers, buildXrfAnswers } from "../support/factories/answers";
import { buildInspection } from "../support/factories/inspections";
import { buildLicense } from "../support/factories/licenses";
import { openOfflineStore } from "../support/sync/offlineStore";

const INSPECTION_ID = "inspection-1";
const XRF_SECTION = { inspectionId: INSPECTION_ID, sectionKey: "xrfReadings" };

async function openDatabaseWithInspection(overrides) {
  const { database } = await openOfflineStore();
  await database.createRow("inspections", buildInspection({ id: INSPECTION_ID, ...overrides }));
  return database;
}

async function completeDraft(specialty, overrides) {
  const database = await openDatabaseWithInspection({
    specialty,
    answers: buildAnswers(specialty),
    ...overrides,
  });
  return completeInspection(database, INSPECTION_ID, findTemplate([], specialty, 1));
}

describe("saveAnswers", () => {
  test("changes only the given keys, and removes those that are null", async () => {
    const database = await openDatabaseWithInspection({
      answers: { client: "Alder", temperature: 70, humidity: 60 },
    });

    const { answers } = await saveAnswers(database, INSPECTION_ID, {
      temperature: 0,
      humidity: null,
    });

    expect(answers).toEqual({ client: "Alder", temperature: 0 });
  });

  test("rejects a completed inspection", async () => {
    const database = await openDatabaseWithInspection({ status: "completed" });

    await expect(saveAnswers(database, INSPECTION_ID, { client: "Alder" })).rejects.toMatchObject({
      reason: "inspection_completed",
    });
  });

  test("accepts 500 KB of answers and rejects one more byte", async () => {
    const database = await openDatabaseWithInspection();
    const findings = "x".repeat(MAX_ANSWERS_BYTES - getJsonByteCount({ findings: "" }));

    await saveAnswers(database, INSPECTION_ID, { findings });

    await expect(
      saveAnswers(database, INSPECTION_ID, { findings: `${findings}x` }),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining("at most 500 KB"),
    });
  });
});

describe("saveAnswerRow", () => {
  test("stores one row when the same rowId is saved twice", async () => {
    const database = await openDatabaseWithInspection();

    await saveAnswerRow(database, XRF_SECTION, { rowId: "a", leadLoading: 0.2 });
    const { answers } = await saveAnswerRow(database, XRF_SECTION, { rowId: "a", leadLoading: 2 });

    expect(answers.xrfReadings).toEqual([{ rowId: "a", leadLoading: 2 }]);
  });

  test("accepts row 500 and rejects row 501", async () => {
    const database = await openDatabaseWithInspection({ answers: buildXrfAnswers(499) });

    await saveAnswerRow(database, XRF_SECTION, { rowId: "reading-500" });

    await expect(
      saveAnswerRow(database, XRF_SECTION, { rowId: "reading-501" }),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining("at most 500 entries"),
    });
  });
});

describe("completeInspection", () => {
  test("rejects a missing required answer", async () => {
    await expect(
      completeDraft("mold", { answers: buildAnswers("mold", { client: " " }) }),
    ).rejects.toMatchObject({
      fieldErrors: { client: "Enter the client" },
    });
  });

  test("clears hidden answers and the rows of a hidden section", async () => {
    const { answers } = await completeDraft("lead", {
      answers: { ...buildXrfAnswers(3), xrfUsed: false },
      licenses: [buildLicense()],
    });

    expect(answers).toEqual(buildAnswers("lead"));
  });

  test("keeps the rows of a visible section", async () => {
    const { answers } = await completeDraft("lead", {
      answers: buildXrfAnswers(3),
      licenses: [buildLicense()],
    });

    expect(answers).toEqual(buildXrfAnswers(3));
  });

  test.each(["lead", "asbestos"])("rejects %s without a license", async (specialty) => {
    await expect(completeDraft(specialty)).rejects.toMatchObject({
      userMessage: "License required",
    });
  });

  test("accepts a license on its expiry date", async () => {
    const licenses = [buildLicense({ expiresOn: "2027-01-08" })];

    const { status } = await completeDraft("asbestos", { date: "2027-01-08", licenses });

    expect(status).toBe("completed");
  });

  test("rejects a license that expired the day before the inspection", async () => {
    const licenses = [buildLicense({ expiresOn: "2027-01-07" })];

    await expect(completeDraft("asbestos", { date: "2027-01-08", licenses })).rejects.toMatchObject(
      {
        reason: "license_required",
      },
    );
  });
});
