import { Transform } from "node:stream";

// A gRPC frame is a compression flag, a 4-byte length and one protobuf message.
export const HEADER_BYTE_COUNT = 5;
const MAX_MESSAGE_BYTE_COUNT = 4 * 1024 * 1024;
// The tags of the five fields of ListenResponse, of which a message has exactly one.
const LISTEN_RESPONSE_TAGS = [0x12, 0x1a, 0x22, 0x2a, 0x32];

function startsWithListenFrame(bytes) {
  return (
    bytes[0] === 0 &&
    bytes.readUInt32BE(1) <= MAX_MESSAGE_BYTE_COUNT &&
    LISTEN_RESPONSE_TAGS.includes(bytes[HEADER_BYTE_COUNT])
  );
}

/**
 * Forwards the frames of a Listen response, and calls `onCorruptFrame` at the first invalid one.
 * Under concurrent queries the Firestore emulator can interleave two frames. The SDK would read that
 * as an oversized message and back off for a minute, whereas it resumes an interrupted call at once.
 */
export function createListenFrameFilter(onCorruptFrame) {
  let bytes = Buffer.alloc(0);

  return new Transform({
    transform(chunk, encoding, callback) {
      bytes = Buffer.concat([bytes, chunk]);
      while (bytes.length > HEADER_BYTE_COUNT) {
        if (!startsWithListenFrame(bytes)) {
          onCorruptFrame();
          break;
        }
        const frameLength = HEADER_BYTE_COUNT + bytes.readUInt32BE(1);
        if (bytes.length < frameLength) {
          break;
        }
        this.push(bytes.subarray(0, frameLength));
        bytes = bytes.subarray(frameLength);
      }
      callback();
    },
  });
}
