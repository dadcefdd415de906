import { Transform } from "node:stream";

import { Reader } from "protobufjs";

// A gRPC frame is a compression flag, a 4-byte length and one protobuf message.
export const HEADER_BYTE_COUNT = 5;
// A ListenResponse has exactly one of five fields: a tag, a varint length and that many bytes.
const LISTEN_RESPONSE_TAGS = [0x12, 0x1a, 0x22, 0x2a, 0x32];
const MAX_FIELD_PREFIX_BYTE_COUNT = 5;

/** The frame of a ListenResponse with an empty target change, which affects no target. */
export const NO_CHANGE_FRAME = Buffer.from([0, 0, 0, 0, 2, 0x12, 0]);

/** Returns the length that a message starting with `prefix` must have, or null for another type. */
function getExpectedMessageLength(prefix) {
  if (!LISTEN_RESPONSE_TAGS.includes(prefix[0])) {
    return null;
  }
  // The zero padding terminates a truncated varint.
  const reader = Reader.create(Buffer.concat([prefix], MAX_FIELD_PREFIX_BYTE_COUNT + 1));
  const fieldLength = reader.skip(1).uint32();
  return reader.pos + fieldLength;
}

/** Returns false also while `bytes` is too short to decide. */
function startsWithCorruptFrame(bytes) {
  const messageLength = bytes.readUInt32BE(1);
  const prefixLength = Math.min(messageLength, MAX_FIELD_PREFIX_BYTE_COUNT);
  const prefix = bytes.subarray(HEADER_BYTE_COUNT, HEADER_BYTE_COUNT + prefixLength);
  const hasPrefix = prefix.length === prefixLength;
  return bytes[0] !== 0 || (hasPrefix && getExpectedMessageLength(prefix) !== messageLength);
}

/**
 * Forwards the frames of a Listen response, and calls `onCorruptFrame` at the first invalid one.
 * Under concurrent queries the Firestore emulator can interleave two frames. The SDK would fail an
 * internal assertion or back off for a minute, whereas it resumes an interrupted call at once.
 */
export function createListenFrameFilter(onCorruptFrame) {
  let bytes = Buffer.alloc(0);

  return new Transform({
    transform(chunk, encoding, callback) {
      bytes = Buffer.concat([bytes, chunk]);
      const frames = [];
      while (bytes.length >= HEADER_BYTE_COUNT) {
        if (startsWithCorruptFrame(bytes)) {
          // The interleaving can start inside the preceding frame, so `frames` is dropped too.
          onCorruptFrame();
          return callback();
        }
        const frameLength = HEADER_BYTE_COUNT + bytes.readUInt32BE(1);
        if (bytes.length < frameLength) {
          break;
        }
        frames.push(bytes.subarray(0, frameLength));
        bytes = bytes.subarray(frameLength);
      }
      frames.forEach((frame) => this.push(frame));
      return callback();
    },
  });
}
