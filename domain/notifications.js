import { formatCount } from "../utils/format";

/** Returns the sentence about a receipt's damaged or missing samples, or null when it has none. */
export function describeProblemSamples({ status, problemSampleCount }) {
  if (status !== "received" || !problemSampleCount) {
    return null;
  }
  return `${formatCount(problemSampleCount, "sample is", "samples are")} damaged or missing.`;
}

function describeReceipt(notification, orderText) {
  const body = `${notification.labName} received ${orderText}.`;
  const problemText = describeProblemSamples(notification);
  return problemText
    ? { title: "Received with problems", body: `${body} ${problemText}` }
    : { title: "Samples received", body };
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
