import {
  buildOrder,
  buildSampleLine,
  findChangedSampleCodes,
} from "../../../domain/orders/buildOrder";
import { buildInspection } from "../../support/factories/inspections";
import { buildAnalysis, buildLab } from "../../support/factories/labs";
import { buildTestOrder } from "../../support/factories/orders";
import { buildAirSample } from "../../support/factories/samples";
import { buildSite } from "../../support/factories/sites";

const sampleLine = buildSampleLine({ sample: buildAirSample(), analysis: buildAnalysis() });

function buildQueuedOrder(overrides) {
  return buildOrder({
    ...buildTestOrder(),
    organization: { id: "org-1", name: "Northgate Environmental" },
    inspection: buildInspection(),
    lab: buildLab(),
    member: { displayName: "Dana Reyes", email: "dana@northgate.example" },
    ...overrides,
  });
}

describe("buildOrder", () => {
  test("starts queued", () => {
    expect(buildQueuedOrder()).toMatchObject({ status: "queued", submittedAt: null, revision: 0 });
  });

  test("has no undefined field, which Firestore would reject", () => {
    expect(Object.values(buildQueuedOrder())).not.toContain(undefined);
  });

  test("prefers the site's current name to the inspection's copy", () => {
    const order = buildQueuedOrder({ site: buildSite({ name: "Alder Academy" }) });

    expect(order.projectName).toBe("Alder Academy");
  });

  test("gives the lab the member's email when the organization has none", () => {
    expect(buildQueuedOrder().contactEmail).toBe("dana@northgate.example");
  });

  test("holds neither the site's notes nor a sample's notes", () => {
    const sample = buildAirSample({ notes: "Private" });

    const order = buildQueuedOrder({
      site: buildSite({ notes: "Private" }),
      sampleLines: [buildSampleLine({ sample, analysis: buildAnalysis() })],
    });

    expect(JSON.stringify(order)).not.toContain("Private");
  });
});

describe("findChangedSampleCodes", () => {
  test.each([
    ["unchanged", {}],
    ["changed only in a field that the order does not hold", { notes: "Rechecked" }],
  ])("ignores a sample that is %s", (_, changes) => {
    expect(findChangedSampleCodes([sampleLine], [buildAirSample(changes)])).toEqual([]);
  });

  test.each([
    ["edited", [buildAirSample({ volumeL: 75 })]],
    ["renamed", [buildAirSample({ sampleCode: "01B" })]],
    ["deleted", [buildAirSample({ deleted: true })]],
    ["missing", []],
  ])("returns the signed code of a sample that is %s", (_, samples) => {
    expect(findChangedSampleCodes([sampleLine], samples)).toEqual(["270108-A301-01"]);
  });
});
