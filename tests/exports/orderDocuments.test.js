import { buildCustodyHtml } from "../../exports/custody/buildCustodyHtml";
import { createCustodyPdf } from "../../exports/documentFiles";
import { buildLabelHtml } from "../../exports/label";
import { createOfflineExportContext, getDocumentText } from "../support/exportContext";
import { buildLicense } from "../support/factories/licenses";
import {
  buildTestOrder,
  buildTestSampleLine,
  buildTestSampleLines,
} from "../support/factories/orders";
import { PNG_BASE64 } from "../support/fileContents";

const MARKUP = "<u>Zoë & Co</u>";

async function getCustodyText(overrides) {
  const order = buildTestOrder(overrides);
  return getDocumentText(await buildCustodyHtml({ order, signatureBase64: PNG_BASE64 }));
}

test.each([
  ["label", buildLabelHtml],
  ["chain of custody", (order) => buildCustodyHtml({ order, signatureBase64: PNG_BASE64 })],
])("the %s prints users' markup as text", async (_, buildHtml) => {
  const html = await buildHtml(
    buildTestOrder({
      organizationName: MARKUP,
      organizationAddress: MARKUP,
      labName: MARKUP,
      labAddress: MARKUP,
      projectName: MARKUP,
      relinquishedByName: MARKUP,
      notes: MARKUP,
      sampleLines: [buildTestSampleLine({ sampleCode: MARKUP, locationDesc: MARKUP })],
    }),
  );

  expect(html).not.toContain("<u>");
  expect(getDocumentText(html)).toContain(MARKUP);
});

test("the label of a standard order has no rush mark", async () => {
  const html = await buildLabelHtml(buildTestOrder({ turnaround: "standard" }));

  expect(getDocumentText(html)).not.toContain("RUSH");
});

describe("the chain of custody", () => {
  test("lists a sample's code, type, location, material, time, volume and analysis", async () => {
    const text = await getCustodyText({
      sampleLines: [buildTestSampleLine({ material: "Air-O-Cell" })],
    });

    expect(text).toContain(
      "270108-A301-01 Air Room 104 Air-O-Cell Jan 8, 2027 10:00 AM 150 L Spore trap (SPORE)",
    );
  });

  test("names the collector's licenses", async () => {
    const text = await getCustodyText({ collectorLicenses: [buildLicense()] });

    expect(text).toContain("Collected by Dana Reyes Asbestos Inspector no. AI-20417");
  });

  test("gives the relinquisher's name and the time with its UTC offset", async () => {
    expect(await getCustodyText()).toContain(
      "Relinquished by Dana Reyes Jan 8, 2027, 10:42 AM (UTC-05:00)",
    );
  });

  test.each([true, false])(
    "mentions positive stop only when isPositiveStop (%s)",
    async (isPositiveStop) => {
      const text = await getCustodyText({ isPositiveStop });

      expect(text.includes("Positive stop")).toBe(isPositiveStop);
    },
  );

  test("leaves the received-by block blank before receipt", async () => {
    expect(await getCustodyText()).toContain("Received by Signature Name Date and time");
  });

  test("fills in the received-by block after receipt", async () => {
    const text = await getCustodyText({
      receivedAt: "2027-01-11T14:12:00.000Z",
      receivedByName: "Priya Nair",
      receivedNote: "Seal intact",
    });

    expect(text).toContain("Priya Nair Jan 11, 2027, 9:12 AM (UTC-05:00) Condition: Seal intact");
  });

  test("keeps the last sample on the signature page for any count up to 60", async () => {
    for (let sampleCount = 1; sampleCount <= 60; sampleCount += 1) {
      const text = await getCustodyText({ sampleLines: buildTestSampleLines(sampleCount) });

      const lastPageText = text.split("Chain of custody").at(-1);
      expect(lastPageText).toMatch(new RegExp(`Room ${100 + sampleCount} .*Relinquished by`));
    }
  });

  test("embeds the stored signature while offline", async () => {
    const order = buildTestOrder();
    const context = await createOfflineExportContext([order.signatureImageKey]);

    const file = await createCustodyPdf(context, order);

    expect(await context.files.readText(file.uri)).toContain(
      `base64,${btoa(order.signatureImageKey)}`,
    );
  });

  test("reports a signature that is not on the device", async () => {
    const context = await createOfflineExportContext();

    const file = await createCustodyPdf(context, buildTestOrder());

    expect(file.missingFileCount).toBe(1);
    expect(await context.files.readText(file.uri)).toContain("Signature image not available");
  });
});
