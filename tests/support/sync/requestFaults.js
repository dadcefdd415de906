import { AppError } from "../../../domain/errors";

// An interceptor receives `sendRequest` and returns what the app sees as the response.

function buildConnectionError() {
  return new AppError("Injected connection failure", { code: "unavailable" });
}

export async function dropRequest() {
  throw buildConnectionError();
}

export async function rejectRequest() {
  throw new AppError("Injected rejection", { code: "permission-denied" });
}

export async function dropResponse(sendRequest) {
  await Promise.allSettled([sendRequest()]);
  throw buildConnectionError();
}

/** Returns an interceptor that sends the request and withholds its response until released. */
export function createResponseGate() {
  const gate = {};
  const release = new Promise((resolve) => (gate.releaseResponse = resolve));
  gate.arrival = new Promise((resolve) => {
    gate.interceptRequest = async (sendRequest) => {
      const response = sendRequest();
      await Promise.allSettled([response]);
      resolve();
      await release;
      return response;
    };
  });
  return gate;
}

/**
 * Returns `services` with each request routed through `routeRequest(name, sendRequest)`. `name` is
 * the callable's name, updateRows, putMedia, `fetchRows/<table>` or `subscribeToRows/<table>`.
 * `observer` receives the documents that Firestore returned and accepted.
 */
export function interceptRequests(services, routeRequest, observer) {
  const { remoteDatabase } = services;

  async function fetchRows(request) {
    const page = await remoteDatabase.fetchRows(request);
    observer.onRead(request.table, page.rows);
    return page;
  }

  function subscribeToRows(request, listeners) {
    function handleRows(rows) {
      observer.onRead(request.table, rows);
      listeners.onRows(rows);
      observer.onSnapshot(request.name);
    }
    return routeRequest(`subscribeToRows/${request.table}`, () =>
      remoteDatabase.subscribeToRows(request, { ...listeners, onRows: handleRows }),
    );
  }

  async function updateRows(targets, planWrites) {
    let writes = [];
    await remoteDatabase.updateRows(targets, async (rows) => (writes = await planWrites(rows)));
    observer.onCommit(writes.filter(Boolean));
  }

  function createMediaStore(uid) {
    const mediaStore = services.createMediaStore(uid);
    const putMedia = (...parameters) =>
      routeRequest("putMedia", () => mediaStore.put(...parameters));
    return { ...mediaStore, put: putMedia };
  }

  return {
    ...services,
    createMediaStore,
    callFunction: (name, payload) => routeRequest(name, () => services.callFunction(name, payload)),
    remoteDatabase: {
      ...remoteDatabase,
      subscribeToRows,
      fetchRows: (request) => routeRequest(`fetchRows/${request.table}`, () => fetchRows(request)),
      updateRows: (...parameters) => routeRequest("updateRows", () => updateRows(...parameters)),
    },
  };
}
