import {
  buildMediaKey,
  getMediaFileKey,
  parseMediaKey,
  validateMediaFile,
} from "../../domain/media";
import { buildJpegBytes, buildPdfBytes } from "../support/fileContents";

const MEGABYTE = 1024 * 1024;

test("parseMediaKey reverses buildMediaKey", () => {
  const keyParts = { orgId: "org-1", kind: "report", uid: "lab-1", id: "file-1" };

  expect(parseMediaKey(buildMediaKey(keyParts))).toEqual(keyParts);
});

test.each([
  "org/photo/uid/..",
  "org/photo/uid",
  "org/photo/uid/id/more",
  "org/photo//id",
  "org/constructor/uid/id",
  "org/photo/uid/id\n",
  null,
])("parseMediaKey returns null for %j", (mediaKey) => {
  expect(parseMediaKey(mediaKey)).toBeNull();
});

test("getMediaFileKey is inside the account's directory and has the format's extension", () => {
  expect(getMediaFileKey("dana", "org/report/priya/file-1")).toBe("dana/media/priya.file-1.pdf");
});

test("getMediaFileKey throws for a key that would leave the directory", () => {
  expect(() => getMediaFileKey("dana", "org/photo/../..")).toThrow(RangeError);
});

test.each([
  [20 * MEGABYTE, null],
  [20 * MEGABYTE + 1, "This file is larger than 20 MB. Choose a smaller PDF."],
  [0, "This file is empty. Choose another PDF."],
])("validateMediaFile for a report of %i bytes returns %j", (byteCount, expectedMessage) => {
  const file = { kind: "report", byteCount, headerBytes: buildPdfBytes() };

  expect(validateMediaFile(file)).toBe(expectedMessage);
});

test("validateMediaFile rejects a report that is a JPEG", () => {
  const file = { kind: "report", byteCount: 100, headerBytes: buildJpegBytes() };

  expect(validateMediaFile(file)).toBe("This file isn't a PDF. Choose a PDF file.");
});
