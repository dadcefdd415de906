import orderBy from "lodash/orderBy";

import { ORDER_STATUS_LABELS } from "./labels";

const STATUS_SEQUENCE = Object.keys(ORDER_STATUS_LABELS);

function describeEvent({ id, status, revision, at, byName, note }) {
  const title = revision > 1 ? `Amended, revision ${revision}` : ORDER_STATUS_LABELS[status];
  return { id, status, title, at, byName, note };
}

/**
 * Returns an order's history, newest first. Entries are sorted by status and revision because
 * their times come from the clocks of different devices.
 */
export function buildTimeline(order, statusEvents) {
  const sortedEvents = orderBy(
    statusEvents,
    [(event) => STATUS_SEQUENCE.indexOf(event.status), "revision"],
    ["desc", "desc"],
  );
  const signingEntry = {
    id: "signed",
    status: "queued",
    title: "Signed",
    at: order.relinquishedAt,
    byName: order.relinquishedByName,
    note: null,
  };
  return [...sortedEvents.map(describeEvent), signingEntry];
}
