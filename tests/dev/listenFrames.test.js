import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { createListenFrameFilter } from "../support/listenFrames";

// A ListenResponse whose target change has the type CURRENT.
const MESSAGE = [0x12, 0x02, 0x08, 0x03];
const buildHeader = (messageLength) => [0, 0, 0, 0, messageLength];
const FRAME = [...buildHeader(MESSAGE.length), ...MESSAGE];

async function filterChunks(chunks) {
  const onCorruptFrame = jest.fn();
  const source = Readable.from(chunks.map((chunk) => Buffer.from(chunk)));
  const output = await buffer(source.pipe(createListenFrameFilter(onCorruptFrame)));
  return { bytes: [...output], isCorrupt: onCorruptFrame.mock.calls.length > 0 };
}

test("forwards frames that arrive one byte at a time", async () => {
  const bytes = [...FRAME, ...FRAME];

  expect(await filterChunks(bytes.map((byte) => [byte]))).toEqual({ bytes, isCorrupt: false });
});

test.each([
  ["two consecutive headers", [...buildHeader(MESSAGE.length), ...FRAME]],
  ["a length of zero", [...buildHeader(0), ...MESSAGE]],
  ["a length shorter than the message", [...buildHeader(2), ...MESSAGE]],
  ["a length longer than the message", [...buildHeader(200), ...MESSAGE, ...FRAME]],
])("rejects a frame with %s", async (description, bytes) => {
  expect(await filterChunks([bytes])).toEqual({ bytes: [], isCorrupt: true });
});
