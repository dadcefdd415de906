import { strFromU8, unzipSync } from "fflate";
import sortBy from "lodash/sortBy";

import { createInspectionZip } from "../../exports/inspectionZip";
import { writeZipFile } from "../../exports/zipFile";
import { createOfflineExportContext } from "../support/exportContext";
import { buildLabReport, buildMoldRecord } from "../support/inspectionRecords";

function getMediaKeys({ orders: [order], photos }) {
  const reportKeys = order.reports.map((report) => report.resultFileKey);
  return [order.signatureImageKey, ...reportKeys, ...photos.map((photo) => photo.remoteKey)];
}

async function exportZip(record, storedMediaKeys = getMediaKeys(record)) {
  const context = await createOfflineExportContext(storedMediaKeys);
  const file = await createInspectionZip(context, record);
  return { context, file, entries: unzipSync(await context.files.readBytes(file.uri)) };
}

test("holds the report, CSV, chain of custody, lab report and photos", async () => {
  const { entries } = await exportZip(buildMoldRecord());

  expect(Object.keys(entries)).toEqual([
    "Report 270108-A301 Alder Street School.pdf",
    "Samples 270108-A301 Alder Street School.csv",
    "Chain of custody NGE-270108-A302.pdf",
    "Lab reports/NGE-270108-A302 revision 1.pdf",
    "Photos/001 270108-A301-01 North wall below the window.jpg",
    "Photos/002.jpg",
    "Photos/003.jpg",
  ]);
});

test("stores a photo's original bytes", async () => {
  const record = buildMoldRecord();

  const { entries } = await exportZip(record);

  expect(strFromU8(entries["Photos/002.jpg"])).toBe(record.photos[1].remoteKey);
});

test("marks the PDF of an earlier revision as superseded", async () => {
  const record = buildMoldRecord();
  Object.assign(record.orders[0], {
    revision: 2,
    reports: [buildLabReport(), buildLabReport({ revision: 2 })],
  });

  const { entries } = await exportZip(record);

  expect(Object.keys(entries).filter((path) => path.startsWith("Lab reports/"))).toEqual([
    "Lab reports/NGE-270108-A302 revision 1 superseded.pdf",
    "Lab reports/NGE-270108-A302 revision 2.pdf",
  ]);
});

test("keeps path separators and reserved characters out of names", async () => {
  const record = buildMoldRecord({ siteName: "../Café: 3/B?" });
  record.photos[1].caption = "..\\..\\north/wall";

  const { file, entries } = await exportZip(record);

  expect(file.fileName).toBe("Inspection 270108-A301 Cafe 3 B.zip");
  expect(Object.keys(entries)).toContain("Photos/002 north wall.jpg");
});

test("lists each file that is not on the device", async () => {
  const { file, entries } = await exportZip(buildMoldRecord(), []);

  expect(file.missingFileCount).toBe(5);
  expect(strFromU8(entries["Missing files.txt"]).split("\r\n").slice(1, 4)).toEqual([
    "The signature in Chain of custody NGE-270108-A302.pdf",
    "Lab reports/NGE-270108-A302 revision 1.pdf",
    "Photos/001 270108-A301-01 North wall below the window.jpg",
  ]);
});

test("reports progress that never decreases", async () => {
  const { context } = await exportZip(buildMoldRecord());

  const fractions = context.reportProgress.mock.calls.map(([, fraction]) => fraction);
  expect(fractions).toEqual(sortBy(fractions));
  expect(context.reportProgress).toHaveBeenLastCalledWith("Adding file 4 of 4", 0.875);
});

test("leaves only the ZIP in the cache", async () => {
  const { context, file } = await exportZip(buildMoldRecord());

  expect(context.listTemporaryUris()).toEqual([file.uri]);
});

test("leaves nothing in the cache when it is cancelled", async () => {
  const record = buildMoldRecord();
  const context = await createOfflineExportContext(getMediaKeys(record));
  context.reportProgress.mockImplementation((label) => {
    if (label === "Adding file 3 of 4") {
      throw new Error("Cancelled");
    }
  });

  await expect(createInspectionZip(context, record)).rejects.toThrow("Cancelled");

  expect(context.listTemporaryUris()).toEqual([]);
});

describe("writeZipFile", () => {
  const fileName = "test.zip";
  const addEntries = (addEntry) => addEntry("a.jpg", new Uint8Array(1000));

  async function measureZip() {
    const { files } = await createOfflineExportContext();
    const uri = await writeZipFile({ files, fileName, addEntries });
    return { files, byteCount: await files.getByteCount(uri) };
  }

  test("writes each entry to the file before the next is read", async () => {
    const appendBytes = jest.fn();
    const files = { openTemporaryFile: async () => ({ appendBytes, close: jest.fn() }) };
    let writtenChunkSizes;

    await writeZipFile({
      files,
      fileName,
      addEntries(addEntry) {
        addEntries(addEntry);
        writtenChunkSizes = appendBytes.mock.calls.map(([chunk]) => chunk.length);
      },
    });

    expect(writtenChunkSizes).toContain(1000);
  });

  test("accepts a file of exactly maxByteCount", async () => {
    const { files, byteCount } = await measureZip();

    const uri = await writeZipFile({ files, fileName, addEntries, maxByteCount: byteCount });

    expect(await files.getByteCount(uri)).toBe(byteCount);
  });

  test("rejects a file one byte past maxByteCount", async () => {
    const { files, byteCount } = await measureZip();

    const result = writeZipFile({ files, fileName, addEntries, maxByteCount: byteCount - 1 });

    await expect(result).rejects.toMatchObject({ code: "resource-exhausted" });
  });
});
