export function isOrderActive(order) {
  return order.status !== "cancelled";
}

export function isAwaitingResults(order) {
  return isOrderActive(order) && order.status !== "results_posted";
}

export function isRushOrder(order) {
  return order.turnaround !== "standard";
}
