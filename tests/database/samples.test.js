import { randomUUID } from "node:crypto";

import { openLocalStore } from "../../database/core/localStore";
import { deleteHomogeneousArea, saveHomogeneousArea } from "../../database/homogeneousAreas";
import { PUMP_INDEX_KEY, saveSample, stopPump } from "../../database/samples";
import { createTestDevice } from "../support/device";
import {
  buildAirSample,
  buildBulkSample,
  buildHomogeneousArea,
  buildRunningSample,
} from "../support/factories/samples";
import { addInspection, addSample } from "../support/sync/fieldWork";

const NOW = "2027-01-08T10:20:00.000Z";
const MEMBER = { id: "inspector-1", orgId: "org-1", role: "inspector" };

let database;
let inspection;

beforeEach(async () => {
  const device = await createTestDevice();
  const services = { ...device.services, getTime: () => Date.parse(NOW) };
  ({ database } = await openLocalStore({ services, member: MEMBER }));
  inspection = await addInspection({ database }, { id: "inspection-1" });
});

describe("saveSample", () => {
  test("records the current time for a sample without collectedAt", async () => {
    const sample = await saveSample(database, buildBulkSample({ collectedAt: null }));

    expect(sample.collectedAt).toBe(NOW);
  });

  test("rejects a code that the inspection already has", async () => {
    await saveSample(database, buildBulkSample({ id: "first", sampleCode: "01" }));

    const result = saveSample(database, buildBulkSample({ id: "second", sampleCode: "01" }));

    await expect(result).rejects.toHaveProperty("fieldErrors.sampleCode");
  });

  test("accepts the 1,000th sample and an edit of it, and rejects the 1,001st", async () => {
    for (let index = 1; index < 1000; index++) {
      await addSample({ database }, inspection, { sampleCode: `${index}` });
    }
    const lastSample = await saveSample(database, buildBulkSample({ sampleCode: "1000" }));
    await saveSample(database, { ...lastSample, notes: "Edited" });

    const result = saveSample(database, buildBulkSample({ id: randomUUID(), sampleCode: "1001" }));

    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringContaining("at most 1,000 samples"),
    });
  });
});

describe("stopPump", () => {
  test("stores the current time and the volume", async () => {
    const { id } = await saveSample(
      database,
      buildRunningSample({ flowLpm: 15, startAt: "2027-01-08T10:00:00.000Z" }),
    );

    expect(await stopPump(database, id)).toMatchObject({ stopAt: NOW, volumeL: 300 });
  });

  test("keeps the stop time of a pump that has already stopped", async () => {
    const { id, stopAt } = await saveSample(database, buildAirSample());

    expect(await stopPump(database, id)).toMatchObject({ stopAt, volumeL: 150 });
  });

  test("rejects a pump whose start is in the future", async () => {
    const { id } = await saveSample(
      database,
      buildRunningSample({ startAt: "2027-01-08T11:00:00.000Z" }),
    );

    await expect(stopPump(database, id)).rejects.toMatchObject({
      userMessage: "Stop time must be after the start time",
    });
  });
});

describe("the pump index", () => {
  async function startPumpIn(inspectionId) {
    await addInspection({ database }, { id: inspectionId });
    return saveSample(database, buildRunningSample({ id: randomUUID(), inspectionId }));
  }

  test("lists every inspection with a running pump once", async () => {
    await startPumpIn("school");
    await startPumpIn("clinic");
    await saveSample(database, buildRunningSample({ inspectionId: "clinic", sampleCode: "02" }));

    expect(await database.readDraft(PUMP_INDEX_KEY)).toEqual(["clinic", "school"]);
  });

  test("drops an inspection whose pumps have stopped when the next pump starts", async () => {
    const sample = await startPumpIn("school");
    await stopPump(database, sample.id);

    await startPumpIn("clinic");

    expect(await database.readDraft(PUMP_INDEX_KEY)).toEqual(["clinic"]);
  });
});

describe("deleteHomogeneousArea", () => {
  test("keeps the area's samples without an area", async () => {
    const area = await saveHomogeneousArea(database, buildHomogeneousArea());
    const { id } = await saveSample(database, buildBulkSample({ homogeneousAreaId: area.id }));

    await deleteHomogeneousArea(database, area);

    expect(database.getRow("homogeneousAreas", area.id)).toBeNull();
    expect(database.getRow("samples", id)).toMatchObject({ homogeneousAreaId: null });
  });
});
