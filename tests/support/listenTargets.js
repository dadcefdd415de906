import { setTimeout } from "node:timers";

import { parse } from "protobufjs";

import { HEADER_BYTE_COUNT } from "./listenFrames";

// Longer than any commit that was running when the targets were removed.
const END_DELAY_MS = 10_000;

// The fields of google.firestore.v1.ListenRequest that identify a target.
const ListenRequest = parse(`
  syntax = "proto3";
  message Target { int32 targetId = 5; }
  message ListenRequest { string database = 1; Target addTarget = 2; int32 removeTarget = 3; }
`).root.lookupType("ListenRequest");

function encodeFrame(request) {
  const message = ListenRequest.encode(request).finish();
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

/**
 * Forwards the requests of a Listen call from `stream` to `upstream`, and returns a function that
 * ends the call. If a call ends while it has targets, a concurrent commit of any client can fail in
 * the emulator with "Stream is already completed". The function therefore removes them first.
 */
export function forwardListenRequests(stream, upstream) {
  const databasesByTargetId = new Map();
  let bytes = Buffer.alloc(0);

  function forwardFrame(frame) {
    const request = ListenRequest.decode(frame.subarray(HEADER_BYTE_COUNT));
    if (request.addTarget) {
      databasesByTargetId.set(request.addTarget.targetId, request.database);
    } else {
      databasesByTargetId.delete(request.removeTarget);
    }
    upstream.write(frame);
  }

  function handleData(chunk) {
    bytes = Buffer.concat([bytes, chunk]);
    while (bytes.length >= HEADER_BYTE_COUNT) {
      const frameLength = HEADER_BYTE_COUNT + bytes.readUInt32BE(1);
      if (bytes.length < frameLength) {
        break;
      }
      forwardFrame(bytes.subarray(0, frameLength));
      bytes = bytes.subarray(frameLength);
    }
  }

  stream.on("data", handleData);

  return function endCall() {
    stream.off("data", handleData);
    for (const [removeTarget, database] of databasesByTargetId) {
      upstream.write(encodeFrame({ database, removeTarget }));
    }
    setTimeout(() => upstream.end(), END_DELAY_MS).unref();
  };
}
