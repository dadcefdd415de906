import { isPermanentError } from "./retryPolicy";

const STATUS_TABLES = ["orders", "statusEvents"];
const CLAIM_TABLES = ["samples", "inspections", ...STATUS_TABLES];

const WRITTEN_TABLES_BY_COMMAND = {
  saveLab: ["labs"],
  saveMemberLicense: ["licenses"],
  submitOrder: CLAIM_TABLES,
  cancelOrder: CLAIM_TABLES,
  markOrderReceived: STATUS_TABLES,
  markOrderInAnalysis: STATUS_TABLES,
  postOrderResults: ["results", ...STATUS_TABLES],
};

/** Returns `pushCommands(items)`, which resolves to `{ item, error }` for each transient failure. */
export function createCommandPusher({ services, connection, journal, puller, uploadFile }) {
  async function sendCommand({ name, payload, mediaKey }) {
    const sendRequest = () => services.callFunction(name, payload);
    try {
      await connection.runRequest(sendRequest);
    } catch (error) {
      if (error.reason !== "media_missing") {
        throw error;
      }
      // The server removes a file that no record has used for a week.
      await uploadFile(mediaKey);
      await connection.runRequest(sendRequest);
    }
  }

  async function callCommand(item) {
    try {
      if (item.mediaKey && !item.wasSent) {
        await uploadFile(item.mediaKey);
      }
      if (!(await journal.beginCommand(item))) {
        return false;
      }
      await sendCommand(item);
      return true;
    } catch (error) {
      await journal.recordItemFailures([item], error, isPermanentError(error));
      if (isPermanentError(error)) {
        return false;
      }
      throw error;
    }
  }

  async function pushCommand(item) {
    const isAccepted = await callCommand(item);
    if (isAccepted) {
      // The server's rows are stored before the optimistic ones end, so nothing briefly reverts.
      await puller.fetchChanges(WRITTEN_TABLES_BY_COMMAND[item.name]);
      await journal.completeCommand(item);
    }
  }

  return async function pushCommands(items) {
    const failures = [];
    for (const item of items) {
      if (connection.canSend()) {
        await pushCommand(item).catch((error) => failures.push({ item, error }));
      }
    }
    return failures;
  };
}
