import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import times from "lodash/times";

import { deleteHomogeneousArea, saveHomogeneousArea } from "../../database/homogeneousAreas";
import { PUMP_INDEX_KEY, saveSample, stopPump } from "../../database/samples";
import {
  buildAirSample,
  buildBulkSample,
  buildHomogeneousArea,
  buildRunningSample,
} from "../support/factories/samples";
import { addInspection } from "../support/sync/fieldWork";
import { openOfflineStore, STORE_TIME } from "../support/sync/offlineStore";

const NOW = new Date(STORE_TIME).toISOString();

let database;
let journal;

beforeEach(async () => {
  ({ database, journal } = await openOfflineStore());
  await addInspection({ database }, { id: "inspection-1" });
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
});

describe("the sample limit", () => {
  function storeSamples(sampleCount) {
    const samples = times(sampleCount, (index) =>
      buildBulkSample({ id: `stored-${index}`, sampleCode: `${index}` }),
    );
    return journal.storeServerRows("samples", samples);
  }

  test("accepts the 1,000th sample", async () => {
    await storeSamples(999);

    await saveSample(database, buildBulkSample());

    expect(await database.loadChildRows("samples", "inspection-1")).toHaveLength(1000);
  });

  test("accepts an edit of one of 1,000 samples", async () => {
    await storeSamples(1000);

    const sample = await saveSample(database, buildBulkSample({ id: "stored-0", notes: "Edited" }));

    expect(sample.notes).toBe("Edited");
  });

  test("rejects the 1,001st sample", async () => {
    await storeSamples(1000);

    await expect(saveSample(database, buildBulkSample())).rejects.toMatchObject({
      userMessage: expect.stringContaining("at most 1,000 samples"),
    });
  });
});

describe("stopPump", () => {
  test("stores the current time and the volume", async () => {
    const { id } = await saveSample(
      database,
      buildRunningSample({ flowLpm: 15, startAt: addMinutes(NOW, -20).toISOString() }),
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
      buildRunningSample({ startAt: addMinutes(NOW, 40).toISOString() }),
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
