import { createResponseGate, dropRequest, dropResponse } from "../../support/sync/requestFaults";

const WRITE_REQUEST_NAMES = [
  "updateRows",
  "submitOrder",
  "cancelOrder",
  "markOrderReceived",
  "markOrderInAnalysis",
  "postOrderResults",
];
const REQUEST_TIMEOUT_MS = 60_000;

// An order uploads its signature first, so most faults skip uploads in order to reach the callable.
function getRequestNames(choice) {
  return choice < 3 ? [...WRITE_REQUEST_NAMES, "putMedia"] : WRITE_REQUEST_NAMES;
}

async function runAndSync({ runAction, runSync }) {
  await runAction();
  await runSync();
}

/** With an odd `choice` the device then stays offline, so other steps come before its retry. */
function createRequestFault(intercept) {
  return function injectFault(context) {
    const { client, choice } = context;
    client.interceptNext(getRequestNames(choice), (sendRequest) => {
      client.setOnline(choice % 2 === 0);
      return intercept(sendRequest);
    });
    return runAndSync(context);
  };
}

/** Each runs one step, given `{ client, choice, runAction, runSync }`. */
export const FAULTS = {
  none: runAndSync,
  noSync: ({ runAction }) => runAction(),
  droppedRequest: createRequestFault(dropRequest),
  droppedResponse: createRequestFault(dropResponse),

  repeatInFlight(context) {
    context.client.interceptNext(WRITE_REQUEST_NAMES, (sendRequest) =>
      sendRequest().finally(context.runAction),
    );
    return runAndSync(context);
  },

  async neverSettles(context) {
    const { client } = context;
    const gate = createResponseGate();
    client.interceptNext(WRITE_REQUEST_NAMES, gate.interceptRequest);
    gate.arrival.then(() => client.timers.advanceTime(REQUEST_TIMEOUT_MS));
    await runAndSync(context);
  },

  async termination(context) {
    context.client.device.storage.failAfterWrites(context.choice);
    await runAndSync(context);
    await context.client.restart();
  },

  async fullDisk({ client, choice, runAction, runSync }) {
    const { storage } = client.device;
    storage.setDiskFull(choice % 2 === 0);
    await runAction();
    storage.setDiskFull(true);
    await runSync();
    storage.setDiskFull(false);
  },
};
