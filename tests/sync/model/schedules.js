import * as fc from "fast-check";

import { getReadyItems } from "../../../sync/dependencies";
import { getSeparateUploads } from "../../../sync/syncStatus";
import { waitUntil } from "../../support/waitUntil";
import { performAction } from "./actions";
import { FAULTS } from "./faults";
import {
  checkConvergence,
  checkNoEditLost,
  checkOrderRecords,
  checkPhotoFiles,
  checkStep,
  readServerState,
} from "./invariants";
import { startModel } from "./model";

const LAB_DEVICE_INDEX = 2;

const ACTION_WEIGHTS = {
  editInspection: 4,
  editSample: 5,
  addSample: 3,
  addPhoto: 2,
  deleteSample: 1,
  deleteInspection: 1,
  submitOrder: 5,
  cancelOrder: 2,
  advanceOrder: 7,
  restoreConflict: 2,
  goOffline: 3,
  goOnline: 4,
};

const FAULT_WEIGHTS = {
  none: 4,
  noSync: 3,
  droppedRequest: 2,
  droppedResponse: 3,
  repeatInFlight: 3,
  neverSettles: 1,
  termination: 3,
  fullDisk: 1,
};

// The method of the client that starts a step's sync.
const TRIGGER_WEIGHTS = { enterForeground: 7, syncNow: 1 };

function buildWeightedArbitrary(weightsByValue) {
  const options = Object.entries(weightsByValue).map(([value, weight]) => ({
    arbitrary: fc.constant(value),
    weight,
  }));
  return fc.oneof(...options);
}

const stepArbitrary = fc.record(
  {
    action: buildWeightedArbitrary(ACTION_WEIGHTS),
    fault: buildWeightedArbitrary(FAULT_WEIGHTS),
    trigger: buildWeightedArbitrary(TRIGGER_WEIGHTS),
    deviceChoice: fc.nat(5),
    choice: fc.nat(9),
  },
  { noNullPrototype: true },
);

export const scheduleArbitrary = fc.noBias(
  fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }),
);

function chooseClient({ clients }, { action, deviceChoice }) {
  if (action === "advanceOrder") {
    return clients[LAB_DEVICE_INDEX];
  }
  const appliesToLab = action === "goOffline" || action === "goOnline";
  return clients[deviceChoice % (appliesToLab ? clients.length : LAB_DEVICE_INDEX)];
}

async function runStep(model, step) {
  const client = chooseClient(model, step);
  const runAction = () => performAction(model, client, step);
  const runSync = client[step.trigger];
  await FAULTS[step.fault]({ client, choice: step.choice, runAction, runSync });
  client.clearInterceptors();
  await checkStep(model);
}

/** Only rejected items, and those that wait for one, may remain. */
function drainOutbox(client) {
  return waitUntil(async () => {
    await client.reconnect();
    expect(getReadyItems(client.getUnsentWork().items)).toEqual([]);
    expect(getSeparateUploads(client.getUnsentWork())).toEqual([]);
    expect(client.getStatus().pullErrorMessage).toBeNull();
  });
}

async function waitForConvergence(model) {
  for (const client of model.clients) {
    await drainOutbox(client);
  }
  await checkStep(model);
  // Listeners and triggers are still running, so the final state is awaited.
  return waitUntil(async () => {
    const server = await readServerState(model);
    checkOrderRecords(server);
    await Promise.all(model.clients.map((client) => checkConvergence(client, server)));
    return server;
  });
}

/** Restores every `deleted` conflict, and resolves to whether there was one. */
async function restoreDeletedWork({ clients }) {
  const restorations = clients.flatMap(({ database }) =>
    database
      .getUnsentWork()
      .conflicts.filter((conflict) => conflict.kind === "deleted")
      .map((conflict) => database.restoreConflict(conflict.id)),
  );
  await Promise.all(restorations);
  return restorations.length > 0;
}

/** Runs `steps`, ends every fault, and checks the state that the devices and the server reach. */
export async function runSchedule(participants, steps) {
  const model = await startModel(participants);
  try {
    for (const step of steps) {
      await runStep(model, step);
    }
    let server = await waitForConvergence(model);
    if (await restoreDeletedWork(model)) {
      server = await waitForConvergence(model);
    }
    checkNoEditLost(model, server);
    await checkPhotoFiles(model, server);
  } finally {
    await Promise.all(model.clients.map((client) => client.close()));
  }
}
