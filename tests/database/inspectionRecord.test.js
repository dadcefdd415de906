import { loadInspectionRecord } from "../../database/inspectionRecord";
import { buildInspection } from "../support/factories/inspections";
import { buildTestOrder } from "../support/factories/orders";
import { buildAirSample } from "../support/factories/samples";

function loadRecord(rowsByTable) {
  const loadRows = async (table) => rowsByTable[table] ?? [];
  const loadRow = async (table) => (table === "inspections" ? buildInspection() : null);
  return loadInspectionRecord({ loadRow, loadRows, loadChildRows: loadRows }, "inspection-1", {});
}

test("keeps a queued order that holds a sample and omits a rejected one", async () => {
  const record = await loadRecord({
    samples: [buildAirSample({ orderId: "queued" })],
    orders: ["queued", "rejected"].map((id) => buildTestOrder({ id, status: "queued" })),
  });

  expect(record.orders).toMatchObject([{ id: "queued" }]);
});

test("sorts photos in the order taken", async () => {
  const record = await loadRecord({
    photos: [
      { id: "second", takenAt: "2027-01-08T15:10:00.000Z" },
      { id: "first", takenAt: "2027-01-08T15:05:00.000Z" },
    ],
  });

  expect(record.photos.map((photo) => photo.id)).toEqual(["first", "second"]);
});
