import { AppError } from "../../../domain/errors";
import {
  addPhoto,
  addSample,
  buildReceipt,
  postResults,
  submitOrder,
} from "../../support/sync/fieldWork";
import { appendToken, readTokens } from "./tokens";

// An action receives `{ model, client, choice }` and the rows that its device shows. `choice` is an
// integer that selects among them. An action with no row to act on does nothing.

function chooseRow(rows, choice) {
  return rows[choice % rows.length];
}

async function saveToken(model, inspection, saveEdit) {
  model.tokenCount += 1;
  const token = `edit-${model.tokenCount}`;
  await saveEdit(token);
  model.savedEdits.push({ token, inspectionId: inspection.id });
}

function editRow({ model, client, inspection }, table, id) {
  return saveToken(model, inspection, (token) =>
    client.database.updateRow(table, id, (row) => appendToken(row, token)),
  );
}

function markTokensRemoved(model, rows) {
  rows.flatMap(readTokens).forEach((token) => model.removedTokens.add(token));
}

function getConflictVersions(client, id) {
  const { conflicts } = client.getUnsentWork();
  return conflicts
    .filter(({ rowId, inspectionId }) => rowId === id || inspectionId === id)
    .map((conflict) => conflict.payload);
}

async function loadChildren({ database }, inspectionId) {
  const samples = await database.loadChildRows("samples", inspectionId);
  const photos = await database.loadChildRows("photos", inspectionId);
  return [...samples, ...photos];
}

const INSPECTION_ACTIONS = {
  editInspection: (context) => editRow(context, "inspections", context.inspection.id),

  async editSample(context) {
    const sample = chooseRow(context.samples, context.choice);
    if (sample) {
      await editRow(context, "samples", sample.id);
    }
  },

  addSample: ({ model, client, inspection }) =>
    saveToken(model, inspection, (token) => addSample(client, inspection, { notes: token })),

  addPhoto: ({ model, client, inspection }) =>
    saveToken(model, inspection, (token) => addPhoto(client, inspection, { caption: token })),

  async deleteSample({ model, client, samples, choice }) {
    const sample = chooseRow(samples, choice);
    if (sample) {
      const versions = getConflictVersions(client, sample.id);
      await client.database.deleteRow("samples", sample.id);
      markTokensRemoved(model, [sample, ...versions]);
    }
  },

  async deleteInspection({ model, client, inspection }) {
    const children = await loadChildren(client, inspection.id);
    const versions = getConflictVersions(client, inspection.id);
    await client.database.deleteRow("inspections", inspection.id);
    markTokensRemoved(model, [inspection, ...children, ...versions]);
  },

  async submitOrder({ client, inspection, samples, choice }) {
    if (samples.length > 0) {
      await submitOrder(client, inspection, samples.slice(choice % samples.length));
    }
  },
};

const OTHER_ACTIONS = {
  async cancelOrder({ client, orders, choice }) {
    const order = chooseRow(
      orders.filter(({ status }) => status === "submitted"),
      choice,
    );
    if (order) {
      await client.database.enqueueCommand("cancelOrder", { orderId: order.id });
    }
  },

  async advanceOrder({ client, orders, choice }) {
    const order = chooseRow(
      orders.filter(({ status }) => status !== "cancelled"),
      choice,
    );
    if (order?.status === "submitted") {
      await client.database.enqueueCommand("markOrderReceived", buildReceipt(order));
    } else if (order?.status === "received") {
      await client.database.enqueueCommand("markOrderInAnalysis", { orderId: order.id });
    } else if (order) {
      await postResults(client, order);
    }
  },

  async restoreConflict({ model, client, choice }) {
    const conflict = chooseRow(client.getUnsentWork().conflicts, choice);
    if (conflict) {
      const children = conflict.payload.deleted ? await loadChildren(client, conflict.rowId) : [];
      markTokensRemoved(model, [
        client.database.getRow(conflict.table, conflict.rowId),
        ...children,
      ]);
      await client.database.restoreConflict(conflict.id);
    }
  },

  goOffline: ({ client }) => client.setOnline(false),
  goOnline: ({ client }) => client.setOnline(true),
};

async function loadContext(model, client, choice) {
  const { database } = client;
  const inspection = chooseRow(await database.loadRows("inspections"), choice);
  const orders = await database.loadRows("orders");
  const allSamples = inspection ? await database.loadChildRows("samples", inspection.id) : [];
  const samples = allSamples.filter((sample) => !sample.orderId);
  return { model, client, choice, inspection, orders, samples };
}

/** Performs one user action. An AppError is a rejection shown to the user, not a violation. */
export async function performAction(model, client, { action, choice }) {
  const context = await loadContext(model, client, choice);
  try {
    if (action in OTHER_ACTIONS) {
      await OTHER_ACTIONS[action](context);
    } else if (context.inspection) {
      await INSPECTION_ACTIONS[action](context);
    }
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
  }
}
