import { randomUUID } from "node:crypto";

import { MAX_NOTES_LENGTH, MAX_RESULTS_BYTES } from "../../domain/limits";
import { getJsonByteCount } from "../../domain/validation";
import { buildFinding, buildResultsPayload } from "../support/factories/results";
import {
  addLab,
  addMember,
  callAs,
  createTestOrganization,
  findRows,
  readRow,
} from "../support/organization";
import { createMediaKey, createOrder, uploadMedia } from "../support/server/records";

const AMENDMENT = { commandId: "command-2", expectedRevision: 1, amendmentReason: "Recounted" };

let team;

beforeAll(async () => {
  team = await createTestOrganization();
});

function markReceived(order, fields) {
  return callAs(team.labStaff, "markOrderReceived", { orderId: order.id, ...fields });
}

function postResults(order, overrides) {
  return callAs(team.labStaff, "postOrderResults", buildResultsPayload(order, overrides));
}

function describeFile(resultFileKey) {
  return { resultFileKey, fileName: "report.pdf", byteCount: 15 };
}

describe("markOrderReceived", () => {
  test("records who received the order, the note and the sample conditions", async () => {
    const { order, samples } = await createOrder(team, "submitted");
    const receipt = { receivedNote: "Box wet", sampleConditions: { [samples[0].id]: "damaged" } };

    await markReceived(order, receipt);

    expect(await readRow("orders", order.id)).toMatchObject({
      ...receipt,
      status: "received",
      receivedByName: "Priya Nair",
      receivedAt: expect.any(String),
    });
  });

  test.each([
    ["a sample outside the order", () => ({ sampleConditions: { constructor: "damaged" } })],
    ["an unknown condition", ({ id }) => ({ sampleConditions: { [id]: "lost" } })],
    ["a receivedAt that is no instant", () => ({ receivedAt: "yesterday" })],
    ["an empty receivedAt", () => ({ receivedAt: "" })],
    ["a receivedAt on February 30", () => ({ receivedAt: "2027-02-30T10:00:00.000Z" })],
    ["a note that is not text", () => ({ receivedNote: 5 })],
  ])("rejects %s", async (_, buildFields) => {
    const { order, samples } = await createOrder(team, "submitted");

    const call = markReceived(order, buildFields(samples[0]));

    await expect(call).rejects.toMatchObject({ reason: "invalid_request" });
  });

  test("accepts a note of at most 5,000 characters", async () => {
    const { order } = await createOrder(team, "submitted");
    const markWithNote = (length) => markReceived(order, { receivedNote: "a".repeat(length) });

    await expect(markWithNote(MAX_NOTES_LENGTH + 1)).rejects.toHaveProperty(
      "fieldErrors.receivedNote",
    );
    await expect(markWithNote(MAX_NOTES_LENGTH)).resolves.toEqual({});
  });

  test("responds for another lab's order as for an absent one", async () => {
    const { order } = await createOrder(team, "submitted");
    const { id: labId } = await addLab(team.orgId);
    const otherLabStaff = await addMember(team.orgId, { role: "lab", labId });
    const expectedError = { code: "not-found", reason: "not_found", userMessage: null };

    for (const orderId of [order.id, randomUUID()]) {
      const call = callAs(otherLabStaff, "markOrderReceived", { orderId });
      await expect(call).rejects.toMatchObject(expectedError);
    }
  });
});

describe("postOrderResults", () => {
  test("stores the report and one result for each sample", async () => {
    const { order } = await createOrder(team, "in_analysis");
    const file = describeFile(await uploadMedia(team.labStaff, "report"));

    await postResults(order, file);

    const result = { revision: 1, resultFileKey: file.resultFileKey, findings: [{ value: 160 }] };
    expect(await findRows("results", { orderId: order.id })).toMatchObject([result, result]);
    expect(await readRow("orders", order.id)).toMatchObject({
      status: "results_posted",
      reports: [{ ...file, revision: 1, postedByName: "Priya Nair" }],
    });
  });

  test("stores the fractionDigitCount of a value with trailing zeros", async () => {
    const { order } = await createOrder(team, "in_analysis", { sampleCount: 1 });
    const { results } = buildResultsPayload(order);
    results[0].findings = [buildFinding({ value: 0.01, fractionDigitCount: 3 })];

    await postResults(order, { results });

    expect(await findRows("results", { orderId: order.id })).toMatchObject([
      { findings: [{ value: 0.01, fractionDigitCount: 3 }] },
    ]);
  });

  test("changes nothing when every lab action is repeated", async () => {
    const { order } = await createOrder(team, "results_posted");
    const storedOrder = await readRow("orders", order.id);

    await markReceived(order);
    await callAs(team.labStaff, "markOrderInAnalysis", { orderId: order.id });
    await postResults(order);

    expect(await readRow("orders", order.id)).toEqual(storedOrder);
    expect(await findRows("statusEvents", { orderId: order.id })).toHaveLength(4);
  });

  test("keeps the earlier revision's results in an amendment", async () => {
    const { order } = await createOrder(team, "results_posted", { sampleCount: 1 });
    const { results } = buildResultsPayload(order);
    results[0].findings = [buildFinding({ value: 2400 })];

    await postResults(order, { ...AMENDMENT, results });

    expect(await findRows("results", { orderId: order.id })).toMatchObject([
      { revision: 1, findings: [{ value: 160 }] },
      { revision: 2, findings: [{ value: 2400 }] },
    ]);
  });

  test("rejects an order that is not in analysis", async () => {
    const { order } = await createOrder(team, "received");

    await expect(postResults(order)).rejects.toMatchObject({ reason: "illegal_transition" });
  });

  describe("for a posted order", () => {
    let order;

    beforeAll(async () => {
      ({ order } = await createOrder(team, "results_posted", { sampleCount: 1 }));
    });

    function changeResult(changes) {
      return { results: [{ ...buildResultsPayload(order).results[0], ...changes }] };
    }

    test.each([
      ["a stale revision", "stale_revision", () => ({ expectedRevision: 0 })],
      ["no commandId", "invalid_request", () => ({ commandId: null })],
      ["no reason", "invalid_input", () => ({ amendmentReason: " " })],
      ["a missing result", "invalid_input", () => ({ results: [] })],
      ["a sample outside the order", "invalid_input", () => changeResult({ sampleId: "another" })],
      [
        "a negative value",
        "invalid_input",
        () => changeResult({ findings: [buildFinding({ value: -1 })] }),
      ],
      [
        "an unrequested positive stop",
        "invalid_input",
        () => changeResult({ disposition: "positive_stop", findings: [] }),
      ],
      [
        "a PDF that was not uploaded",
        "media_missing",
        () => describeFile(createMediaKey(team.labStaff, "report")),
      ],
      [
        "an inspector's photo as its PDF",
        "not_allowed",
        async () => describeFile(await uploadMedia(team.inspector, "photo")),
      ],
    ])("rejects an amendment with %s as %s", async (_, reason, createFields) => {
      const call = postResults(order, { ...AMENDMENT, ...(await createFields()) });

      await expect(call).rejects.toMatchObject({ reason });
      expect(await readRow("orders", order.id)).toMatchObject({ revision: 1 });
    });
  });

  describe("limits", () => {
    function buildResults(order, findingCount) {
      return buildResultsPayload(order).results.map((result) => ({
        ...result,
        comment: "",
        findings: Array.from({ length: findingCount }, () => buildFinding()),
      }));
    }

    function expectRejection(call, text) {
      return expect(call).rejects.toMatchObject({ userMessage: expect.stringContaining(text) });
    }

    test("accepts at most 100 findings for a sample", async () => {
      const { order } = await createOrder(team, "in_analysis", { sampleCount: 1 });

      await expectRejection(
        postResults(order, { results: buildResults(order, 101) }),
        "100 findings",
      );
      await expect(postResults(order, { results: buildResults(order, 100) })).resolves.toEqual({});
    });

    test("accepts at most 5,000 findings in a report", async () => {
      const { order } = await createOrder(team, "in_analysis", { sampleCount: 100 });
      const excessResults = buildResults(order, 50);
      excessResults[0].findings.push(buildFinding());

      await expectRejection(postResults(order, { results: excessResults }), "5,000 findings");
      await expect(postResults(order, { results: buildResults(order, 50) })).resolves.toEqual({});
    });

    test("accepts at most 900 KB of results for 200 samples", async () => {
      const { order } = await createOrder(team, "in_analysis", { sampleCount: 200 });
      const results = buildResults(order, 1);
      let remainingByteCount = MAX_RESULTS_BYTES - getJsonByteCount(results);
      for (const result of results) {
        result.comment = "a".repeat(Math.min(remainingByteCount, MAX_NOTES_LENGTH));
        remainingByteCount -= result.comment.length;
      }
      const excessResults = results.with(-1, { ...results.at(-1), comment: "a" });

      await expectRejection(postResults(order, { results: excessResults }), "900 KB");
      await expect(postResults(order, { results })).resolves.toEqual({});
    });
  });
});
