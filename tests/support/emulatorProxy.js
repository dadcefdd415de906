import { once } from "node:events";
import http2 from "node:http2";
import net from "node:net";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "../../dev/emulatorSettings";
import { createListenFrameFilter, NO_CHANGE_FRAME } from "./listenFrames";
import { forwardListenRequests } from "./listenTargets";

const GRPC_HEADERS = { ":status": 200, "content-type": "application/grpc" };
const UNAVAILABLE_TRAILERS = { "grpc-status": 14, "grpc-message": "The test device is offline" };
// The emulator can omit a commit from a target that is starting, and sends it when the SDK resumes
// the call. This timeout is shorter than any test's wait for a row.
const LISTEN_IDLE_TIMEOUT_MS = 10_000;

/** Forwards one TCP connection to `port`, and returns a function that interrupts it. */
function forwardConnection(socket, port) {
  const upstream = net.connect(port, LOOPBACK_HOST);
  socket.pipe(upstream).pipe(socket);
  socket.on("error", () => upstream.destroy());
  socket.on("close", () => upstream.destroy());
  upstream.on("error", () => socket.destroy());
  return () => socket.destroy();
}

/** Forwards the requests of a call that is not Listen, and returns a function that ends it. */
function forwardRequests(stream, upstream) {
  stream.pipe(upstream);
  return function endCall() {
    stream.unpipe(upstream).resume();
    upstream.end();
  };
}

/** Forwards one gRPC call over `session`, and returns a function that interrupts it. */
function forwardGrpcCall(stream, headers, session) {
  const upstream = session.request(headers);
  const isListenCall = headers[":path"].endsWith("/Listen");
  const responses = isListenCall ? upstream.pipe(createListenFrameFilter(interruptCall)) : upstream;
  const endUpstreamCall = isListenCall
    ? forwardListenRequests(stream, upstream)
    : forwardRequests(stream, upstream);
  let trailers = UNAVAILABLE_TRAILERS;
  let isInterrupted = false;

  function storeStatus({ "grpc-status": status, "grpc-message": message = "" }) {
    if (status !== undefined) {
      trailers = { "grpc-status": status, "grpc-message": message };
    }
  }

  function interruptCall() {
    if (isInterrupted) {
      return;
    }
    isInterrupted = true;
    responses.unpipe(stream);
    upstream.unpipe().resume();
    endUpstreamCall();
    stream.end();
  }

  // A call that fails immediately carries its status in the response headers.
  upstream.on("response", storeStatus);
  upstream.on("trailers", storeStatus);
  upstream.on("error", interruptCall);
  stream.on("error", interruptCall);
  stream.on("close", interruptCall);
  stream.on("wantTrailers", () => stream.sendTrailers(trailers));
  stream.respond(GRPC_HEADERS, { waitForTrailers: true });
  if (isListenCall) {
    // The SDK resumes an interrupted call that has had a response, and otherwise goes offline.
    stream.write(NO_CHANGE_FRAME);
    stream.on("end", interruptCall);
    stream.setTimeout(LISTEN_IDLE_TIMEOUT_MS, interruptCall);
  }
  responses.pipe(stream);
  return interruptCall;
}

function rejectGrpcCall(stream) {
  stream.on("error", () => stream.destroy());
  stream.respond({ ...GRPC_HEADERS, ...UNAVAILABLE_TRAILERS }, { endStream: true });
}

/**
 * Starts a loopback proxy between one test device and the emulators, so that the device can lose
 * its connection while the real SDKs keep running.
 *
 * Firestore is proxied per gRPC call. Closing its TCP connection instead would start gRPC's own
 * reconnection backoff, which a phone does not have.
 */
export async function startEmulatorProxy() {
  const firestoreSession = http2.connect(`http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`);
  await once(firestoreSession, "connect");
  const interruptFunctions = new Set();
  const servers = [];
  const sockets = new Set();
  let isOnline = true;

  function trackTransfer(stream, interruptTransfer) {
    interruptFunctions.add(interruptTransfer);
    stream.on("close", () => interruptFunctions.delete(interruptTransfer));
  }

  async function startServer(server) {
    servers.push(server);
    server.on("connection", (socket) => sockets.add(socket));
    await once(server.listen(0, LOOPBACK_HOST), "listening");
    return server.address().port;
  }

  function createTcpProxy(port) {
    return net.createServer((socket) => {
      if (isOnline) {
        trackTransfer(socket, forwardConnection(socket, port));
      } else {
        socket.resetAndDestroy();
      }
    });
  }

  const grpcProxy = http2.createServer().on("stream", (stream, headers) => {
    if (isOnline) {
      trackTransfer(stream, forwardGrpcCall(stream, headers, firestoreSession));
    } else {
      rejectGrpcCall(stream);
    }
  });

  return {
    ports: {
      auth: await startServer(createTcpProxy(EMULATOR_PORTS.auth)),
      functions: await startServer(createTcpProxy(EMULATOR_PORTS.functions)),
      firestore: await startServer(grpcProxy),
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) {
        interruptFunctions.forEach((interruptTransfer) => interruptTransfer());
      }
    },

    close() {
      servers.forEach((server) => server.close());
      sockets.forEach((socket) => socket.destroy());
      // The session stays open until its Listen calls have ended.
      firestoreSession.unref();
      firestoreSession.close();
    },
  };
}
