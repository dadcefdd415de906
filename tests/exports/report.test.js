import { createReportPdf } from "../../exports/documentFiles";
import { buildReportHtml } from "../../exports/report/buildReportHtml";
import { createOfflineExportContext, getDocumentText } from "../support/exportContext";
import { buildTestOrder, buildTestSampleLine } from "../support/factories/orders";
import { buildFinding, buildResult } from "../support/factories/results";
import { buildAirSample } from "../support/factories/samples";
import {
  buildAsbestosRecord,
  buildIndoorAirRecord,
  buildInspectionRecord,
  buildLabReport,
  buildLeadRecord,
  buildMoldRecord,
  buildPcmRecord,
  buildRecordPhotos,
} from "../support/inspectionRecords";

const MARKUP = "<u>Zoë & Co</u>";

function buildHtml(record) {
  const imagesByPhotoId = new Map(record.photos.map((photo) => [photo.id, "AAAA"]));
  return buildReportHtml({ record, imagesByPhotoId, now: Date.parse("2027-01-14T15:00:00.000Z") });
}

function getReportText(record) {
  return getDocumentText(buildHtml(record));
}

describe("the stage of a report", () => {
  test("is not marked once the inspection is completed and every result is posted", () => {
    expect(getReportText(buildPcmRecord())).not.toMatch(/Draft|Preliminary|so far/);
  });

  test("is Draft until the inspection is completed", () => {
    expect(getReportText(buildLeadRecord({ status: "draft" }))).toMatch(
      /Draft .*This is a draft\./,
    );
  });

  test("is Preliminary while another order has no results", () => {
    const record = buildPcmRecord();
    const sampleLines = [buildTestSampleLine({ sampleId: "sample-9", sampleCode: "09" })];
    record.orders.push(buildTestOrder({ id: "order-2", sampleLines }));

    expect(getReportText(record)).toMatch(
      /Preliminary .*1 sample is awaiting results\..*Results so far: No sample exceeds/,
    );
  });

  test("is Preliminary while posted results have not downloaded", () => {
    const text = getReportText(buildLeadRecord({ results: [] }));

    expect(text).toMatch(/Preliminary .*4 samples are awaiting results\./);
  });
});

test("counts the sample of a cancelled order as not sent", () => {
  const record = buildInspectionRecord({
    samples: [buildAirSample()],
    orders: [buildTestOrder({ status: "cancelled" })],
  });

  expect(getReportText(record)).toContain("1 sample was not sent to a lab.");
});

test("reports that the form's template is not downloaded", () => {
  expect(getReportText(buildMoldRecord({ template: null }))).toContain(
    "The field observations are missing",
  );
});

test("prints an answer of No", () => {
  const record = buildMoldRecord({ answers: { visibleGrowth: false } });

  expect(getReportText(record)).toContain("Visible growth? No");
});

test("omits a hidden answer", () => {
  const record = buildMoldRecord({ answers: { visibleGrowth: false, areaAffected: 12 } });

  expect(getReportText(record)).not.toContain("Area affected");
});

test("states the assumption of a calculated answer", () => {
  const answers = {
    assessmentType: "Worker exposure",
    concentration1: 150,
    duration1: 2,
    concentration2: 75,
    duration2: 2,
  };

  const text = getReportText(buildInspectionRecord({ specialty: "other", answers }));

  expect(text).toContain("Unsampled time counts as zero exposure");
});

test("prints the findings before the field observations", () => {
  expect(getReportText(buildMoldRecord())).toMatch(/Findings Staining below.*Field observations/);
});

test("prints a repeating section as a table with calculated columns", () => {
  expect(getReportText(buildIndoorAirRecord())).toContain(
    "Room 212 73 °F 49% 52.7 °F 1,135 ppm 0 ppm 715 ppm",
  );
});

test("prints each result beside its limit, citation and outcome", () => {
  expect(getReportText(buildLeadRecord())).toContain(
    "100 µg/ft² Lead in dust Action level 100 µg/ft² 40 CFR 745.227(e)(8) At or above",
  );
});

test("titles a clearance as a clearance report", () => {
  expect(getReportText(buildLeadRecord())).toContain("Lead clearance report");
});

test("names the client below the title", () => {
  expect(getReportText(buildMoldRecord())).toContain("Prepared for Newark Unified Schools");
});

test("prints the layer, mineral and percentage that make an area asbestos-containing", () => {
  expect(getReportText(buildAsbestosRecord())).toContain(
    "Asbestos-containing Mastic, Chrysotile: 4%",
  );
});

test("notes beside a result that its sample arrived damaged", () => {
  const record = buildLeadRecord();
  record.orders[0].sampleConditions = { "sample-1": "damaged" };

  expect(getReportText(record)).toContain("4.9 µg/ft² Lead in dust On receipt: damaged");
});

test("prints the flow and duration behind an air volume", () => {
  const record = buildInspectionRecord({ samples: [buildAirSample()] });

  expect(getReportText(record)).toContain("Air · 150 L 15 L/min × 10 min");
});

test("notes beside a result that its pump drifted more than 5%", () => {
  const record = buildPcmRecord();
  Object.assign(record.samples[1], { flowLpm: 10, postCalibrationFlowLpm: 9.3 });

  expect(getReportText(record)).toContain("0.004 f/cc PCM, NIOSH 7400 Flow drifted 7%");
});

test("captions an uncaptioned photo with the location of its sample", () => {
  const photos = [{ ...buildRecordPhotos(1)[0], caption: null }];

  expect(getReportText(buildMoldRecord({ photos }))).toContain("Photo 1. Room 101");
});

test("charts indoor against outdoor spores, with no number for an overloaded trap", () => {
  expect(getReportText(buildMoldRecord())).toContain(
    "Aspergillus/Penicillium 2,400 160 Cladosporium 320 910 270108-A301-02 · Room 102 Not analyzed (overloaded)",
  );
});

test("prints only the current revision of an amended order, with the reason", () => {
  const reports = [buildLabReport(), buildLabReport({ revision: 2, amendmentReason: "Recounted" })];
  const record = buildInspectionRecord({
    orders: [buildTestOrder({ status: "results_posted", revision: 2, reports })],
    results: [
      buildResult({ revision: 1, findings: [buildFinding({ value: 777 })] }),
      buildResult({ revision: 2, findings: [buildFinding({ value: 888 })] }),
    ],
  });

  const text = getReportText(record);

  expect(text).toMatch(/888 spores\/m³.*Revision 2: Recounted/);
  expect(text).not.toContain("777");
});

test("prints users' markup as text", () => {
  const record = buildInspectionRecord({
    siteName: MARKUP,
    answers: { client: MARKUP, findings: MARKUP },
    typedResults: [[{ locationDesc: MARKUP }, [{ analyte: MARKUP, text: "40" }]]],
    photos: [{ ...buildRecordPhotos(1)[0], caption: MARKUP }],
  });
  record.inspection.number = `"; }</style>${MARKUP}`;

  expect(buildHtml(record)).not.toContain("<u>");
  expect(getReportText(record)).toContain(`Photo 1. ${MARKUP}`);
});

describe("photos", () => {
  async function createReport({ photoCount, storedCount = photoCount }) {
    const photos = buildRecordPhotos(photoCount);
    const storedKeys = photos.slice(photoCount - storedCount).map((photo) => photo.remoteKey);
    const context = await createOfflineExportContext(storedKeys);
    const file = await createReportPdf(context, buildMoldRecord({ photos }));
    return { context, file, html: context.printer.createPdf.mock.lastCall[0].html };
  }

  test("that are not on the device keep their caption and are reported", async () => {
    const { file, html } = await createReport({ photoCount: 3, storedCount: 2 });

    expect(file.missingFileCount).toBe(1);
    expect(getDocumentText(html)).toMatch(
      /1 photo is missing\..*Photo missing.*Photo 1\. North wall/,
    );
    expect(html.match(/<img /g)).toHaveLength(2);
  });

  test("that cannot be decoded are reported as missing, and the others are kept", async () => {
    const photos = buildRecordPhotos(3);
    const context = await createOfflineExportContext(photos.map((photo) => photo.remoteKey));
    const decodingError = new Error("Could not decode the image");
    context.images.resizeImage.mockRejectedValueOnce(decodingError);

    const file = await createReportPdf(context, buildMoldRecord({ photos }));

    expect(file.missingFileCount).toBe(1);
    expect(context.reportError).toHaveBeenCalledWith(decodingError);
  });

  test("cause one download attempt in total while offline", async () => {
    const { context } = await createReport({ photoCount: 20, storedCount: 0 });

    expect(context.files.downloadFile).toHaveBeenCalledTimes(1);
  });

  test("that were never uploaded do not stop the download of the others", async () => {
    const context = await createOfflineExportContext();
    context.files.downloadFile.mockResolvedValue({ status: 404 });

    await createReportPdf(context, buildMoldRecord({ photos: buildRecordPhotos(3) }));

    expect(context.files.downloadFile).toHaveBeenCalledTimes(3);
  });

  test.each([
    [100, 800],
    [400, 400],
    [1000, 253],
  ])("are reduced: %i photos to %i pixels", async (photoCount, expectedMaxEdge) => {
    const { context } = await createReport({ photoCount });

    expect(context.images.resizeImage).toHaveBeenCalledTimes(photoCount);
    expect(context.images.resizeImage.mock.lastCall[1].maxEdge).toBe(expectedMaxEdge);
  });

  test("leave no reduced copy in the cache", async () => {
    const { context, file } = await createReport({ photoCount: 3 });

    expect(context.listTemporaryUris()).toEqual([file.uri]);
  });
});
