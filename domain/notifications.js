import { formatCount } from "../utils/format";

function describeReceipt({ labName, problemSampleCount }, orderText) {
  const body = `${labName} received ${orderText}.`;
  if (!problemSampleCount) {
    return { title: "Samples received", body };
  }
  return {
    title: "Received with problems",
    body: `${body} ${formatCount(problemSampleCount, "sample is", "samples are")} damaged or missing.`,
  };
}

/** Returns the `{ title, body }` of both the push message and the row in the list. */
export function describeNotification(notification) {
  const { status, revision, labName, orderNumber, projectName } = notification;
  const orderText = `order ${orderNumber} for ${projectName}`;
  switch (status) {
    case "submitted":
      return { title: "Order submitted", body: `${labName} is expecting ${orderText}.` };
    case "received":
      return describeReceipt(notification, orderText);
    case "in_analysis":
      return { title: "Analysis started", body: `${labName} is analyzing ${orderText}.` };
    case "results_posted":
      return revision > 1
        ? { title: "Results amended", body: `${labName} amended the results of ${orderText}.` }
        : { title: "Results posted", body: `${labName} posted the results of ${orderText}.` };
    case "cancelled":
      return { title: "Order cancelled", body: `${labName} no longer expects ${orderText}.` };
    default:
      return { title: "Order updated", body: `${labName} updated ${orderText}.` };
  }
}
