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

async function runAndSync({ client, runAction }) {
  await runAction();
  await client.syncNow();
}

/** With an odd `choice` the device then stays offline, so other steps come before its retry. */
function createRequestFault(intercept) {
  return function injectFault(context) {
    const { client, choice } = context;
    client.interceptNext(WRITE_REQUEST_NAMES, (sendRequest) => {
      client.setOnline(choice % 2 === 0);
      return intercept(sendRequest);
    });
    return runAndSync(context);
  };
}

/** Each runs one step, given `{ client, choice, runAction }`. */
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

  async neverSettles({ client, runAction }) {
    const gate = createResponseGate();
    client.interceptNext(WRITE_REQUEST_NAMES, gate.interceptRequest);
    gate.arrival.then(() => client.timers.advanceTime(REQUEST_TIMEOUT_MS));
    await runAndSync({ client, runAction });
  },

  async termination(context) {
    context.client.device.storage.failAfterWrites(context.choice);
    await runAndSync(context);
    await context.client.restart();
  },

  async fullDisk({ client, choice, runAction }) {
    const { storage } = client.device;
    storage.setDiskFull(choice % 2 === 0);
    await runAction();
    storage.setDiskFull(true);
    await client.syncNow();
    storage.setDiskFull(false);
  },
};
