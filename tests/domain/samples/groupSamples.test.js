import { groupSamples } from "../../../domain/samples/groupSamples";
import { buildAirSample, buildRunningSample } from "../../support/factories/samples";

test("separates running, ready and ordered samples", () => {
  const running = buildRunningSample({ id: "running", sampleCode: "01" });
  const ready = buildAirSample({ id: "ready", sampleCode: "02" });
  const ordered = buildAirSample({ id: "ordered", sampleCode: "03", orderId: "order-1" });

  const groups = groupSamples([ordered, ready, running]);

  expect(groups).toEqual({ running: [running], duplicate: [], ready: [ready], ordered: [ordered] });
});

test("flags only the unordered one of two samples with the same code", () => {
  const ordered = buildAirSample({ id: "ordered", sampleCode: "01", orderId: "order-1" });
  const unordered = buildAirSample({ id: "unordered", sampleCode: "01" });

  expect(groupSamples([ordered, unordered])).toMatchObject({ duplicate: [unordered], ready: [] });
});

test("sorts a group in natural code order", () => {
  const samples = ["10", "2"].map((code) => buildAirSample({ id: code, sampleCode: code }));

  const { ready } = groupSamples(samples);

  expect(ready.map((sample) => sample.sampleCode)).toEqual(["2", "10"]);
});
