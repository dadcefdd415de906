export function buildNotification(overrides = {}) {
  return {
    id: "notification-1",
    orgId: "org-1",
    ownerId: "inspector-1",
    orderId: "order-1",
    orderNumber: "NGE-270108-A302",
    projectName: "Alder Street School",
    labName: "Brookfield Analytical",
    status: "received",
    revision: 0,
    note: null,
    problemSampleCount: 0,
    at: "2027-01-08T15:00:00.000Z",
    createdAt: Date.UTC(2027, 0, 8, 15),
    readAt: null,
    ...overrides,
  };
}
