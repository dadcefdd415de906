/** Returns the unread notification of `statusEvent`. Sharing the event's ID makes it unique. */
export function buildNotification(order, statusEvent) {
  const isReceipt = statusEvent.status === "received";
  return {
    id: statusEvent.id,
    orgId: order.orgId,
    ownerId: order.inspectorId,
    orderId: order.id,
    orderNumber: order.number,
    projectName: order.projectName,
    labName: order.labName,
    status: statusEvent.status,
    revision: statusEvent.revision,
    note: statusEvent.note,
    problemSampleCount: isReceipt ? Object.keys(order.sampleConditions).length : 0,
    at: statusEvent.at,
    createdAt: Date.parse(statusEvent.at),
    readAt: null,
  };
}
