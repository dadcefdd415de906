import { getReadyItems } from "./dependencies";
import { createFileUploader } from "./fileUploader";
import { createCommandPusher } from "./pushCommands";
import { createRowPusher } from "./pushRows";
import { createUploadQueue } from "./uploadQueue";
import { createWorker } from "./worker";

const isCommand = (item) => item.op === "command";

/**
 * Sends the outbox and the photos. Rows, commands and photos each have a worker, so that a large
 * file never delays a row.
 */
export function createPusher(dependencies) {
  const { database, connection, pullState, timers, onError } = dependencies;
  const uploadFile = createFileUploader({ ...dependencies, uid: database.uid });
  const pushRows = createRowPusher(dependencies);
  const pushCommands = createCommandPusher({ ...dependencies, uploadFile });
  const canRun = () => connection.canSend() && pullState.getAccess().isActive;
  const buildWorker = (runPass) => createWorker({ runPass, canRun, onError, timers });

  const uploadQueue = createUploadQueue({
    ...dependencies,
    uploadFile,
    onRetryDue: () => photoWorker.requestPass(),
    waitForCommands: () => commandWorker.getActiveRun(),
  });
  const photoWorker = buildWorker(uploadQueue.uploadPhotos);
  const rowWorker = buildWorker(() =>
    drainOutbox((item) => !isCommand(item), pushRows, [commandWorker, photoWorker]),
  );
  const commandWorker = buildWorker(() => drainOutbox(isCommand, pushCommands, [rowWorker]));

  /** Sends ready items, then those that they unblock. Throws the first transient error at the end. */
  async function drainOutbox(isSelected, pushItems, dependentWorkers) {
    const errorsByItemId = new Map();
    while (canRun()) {
      const readyItems = getReadyItems(database.getUnsentWork().items);
      const items = readyItems.filter((item) => isSelected(item) && !errorsByItemId.has(item.id));
      if (items.length === 0) {
        break;
      }
      const failures = await pushItems(items);
      failures.forEach(({ item, error }) => errorsByItemId.set(item.id, error));
      if (failures.length < items.length) {
        dependentWorkers.forEach((worker) => worker.requestPass());
      }
    }
    const [firstError] = errorsByItemId.values();
    if (firstError) {
      throw firstError;
    }
  }

  /** Resolves when rows and commands have been attempted. Photos continue afterwards. */
  async function pushOutbox() {
    [rowWorker, commandWorker, photoWorker].forEach((worker) => worker.requestPass());
    while (rowWorker.getActiveRun() || commandWorker.getActiveRun()) {
      await Promise.all([rowWorker.getActiveRun(), commandWorker.getActiveRun()]);
    }
  }

  function cancelRetries() {
    [rowWorker, commandWorker, photoWorker].forEach((worker) => worker.cancelRetry());
    uploadQueue.clearDelays();
  }

  return { pushOutbox, waitForRowPush: rowWorker.getActiveRun, cancelRetries };
}
