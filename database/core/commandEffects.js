import { AppError } from "../../domain/errors";
import { applyOrderCommand } from "../../domain/orders/transitions";

// An effect is `{ table, id, applyToRow }`, where `applyToRow` maps a row, or null, to its
// optimistic version.

function buildUpsertEffect(table, fields) {
  return { table, id: fields.id, applyToRow: (row) => ({ ...row, ...fields }) };
}

function buildPatchEffect(table, id, getChanges) {
  return { table, id, applyToRow: (row) => row && { ...row, ...getChanges(row) } };
}

function buildOrderCountEffect(order, difference) {
  return buildPatchEffect("inspections", order.inspectionId, (inspection) => ({
    activeOrderCount: Math.max((inspection.activeOrderCount ?? 0) + difference, 0),
  }));
}

function buildClaimEffects(order) {
  const sampleEffects = order.sampleLines.map(({ sampleId, analysisCode }) =>
    buildPatchEffect("samples", sampleId, (sample) =>
      sample.orderId ? null : { orderId: order.id, analysisCode },
    ),
  );
  return [...sampleEffects, buildOrderCountEffect(order, 1)];
}

function buildReleaseEffects(order) {
  const sampleEffects = order.sampleLines.map(({ sampleId }) =>
    buildPatchEffect("samples", sampleId, (sample) =>
      sample.orderId === order.id ? { orderId: null, analysisCode: null } : null,
    ),
  );
  return [...sampleEffects, buildOrderCountEffect(order, -1)];
}

/** Returns the argument of `applyOrderCommand` for the outbox item `item`. */
export function buildOrderCommand({ name, payload, savedAt }, member) {
  const actor = { id: member.id, displayName: member.displayName };
  return { name, payload, actor, at: new Date(savedAt).toISOString() };
}

function buildTransitionEffects(item, previousOrder, member) {
  try {
    const command = buildOrderCommand(item, member);
    const { order, statusEvent, results } = applyOrderCommand(previousOrder, command);
    if (!statusEvent) {
      return [];
    }
    return [
      buildUpsertEffect("orders", order),
      buildUpsertEffect("statusEvents", statusEvent),
      ...results.map((result) => buildUpsertEffect("results", result)),
      ...(order.status === "cancelled" ? buildReleaseEffects(order) : []),
    ];
  } catch (error) {
    // A pulled status has made the command illegal. It has no effect, and its push will fail.
    if (error instanceof AppError) {
      return [];
    }
    throw error;
  }
}

function buildSubmissionEffects({ payload, isFailed }, serverOrder) {
  // A rejected order stays visible, without its claims, until it is discarded.
  const orderEffects = serverOrder ? [] : [buildUpsertEffect("orders", payload.order)];
  const hasClaims = !isFailed && serverOrder?.status !== "cancelled";
  return hasClaims ? [...orderEffects, ...buildClaimEffects(payload.order)] : orderEffects;
}

function buildSaveEffect({ table, savedAt }, fields, { orgId }) {
  const defaults = { orgId, createdAt: savedAt, updatedAt: savedAt };
  return { table, id: fields.id, applyToRow: (row) => ({ ...defaults, ...row, ...fields }) };
}

function buildItemEffects(item, order, member) {
  if (item.name === "submitOrder") {
    return buildSubmissionEffects(item, order);
  }
  if (item.isFailed) {
    return [];
  }
  if (item.name === "saveLab") {
    return [buildSaveEffect(item, item.payload.lab, member)];
  }
  if (item.name === "saveMemberLicense") {
    const { license } = item.payload;
    return [buildSaveEffect(item, { ...license, ownerId: license.memberId }, member)];
  }
  return order ? buildTransitionEffects(item, order, member) : [];
}

/** Returns the optimistic effects of the queued `commandItems`, in the order they apply. */
export function buildCommandEffects({ commandItems, getServerOrder, member }) {
  const optimisticOrders = new Map();
  return commandItems.flatMap((item) => {
    const order = optimisticOrders.get(item.rowId) ?? getServerOrder(item.rowId);
    const effects = buildItemEffects(item, order, member);
    const orderEffect = effects.find((effect) => effect.table === "orders");
    if (orderEffect) {
      optimisticOrders.set(item.rowId, orderEffect.applyToRow(order));
    }
    return effects;
  });
}
