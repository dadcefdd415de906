import { formatCount } from "../../utils/format";
import { TURNAROUND_LABELS } from "./labels";
import { isRushOrder } from "./status";

// The most text that fits above the QR code at the regular type size.
const MAX_REGULAR_NAME_LENGTH = 44;
const MAX_REGULAR_LINE_LENGTH = 36;
const MAX_REGULAR_LINE_COUNT = 4;

function splitAddress(address) {
  return (address ?? "")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

export function formatAddressInline(address) {
  return splitAddress(address)
    .map((line) => line.replace(/,$/, ""))
    .join(", ");
}

/**
 * Returns the texts of an order's label, for the screen and for print. A carrier needs the whole
 * address, so long text sets `isCompact`, which selects a smaller font, and is never truncated.
 */
export function describeShippingLabel(order) {
  const addressLines = splitAddress(order.labAddress);
  const senderAddress = formatAddressInline(order.organizationAddress);
  const hasManyLines = addressLines.length > MAX_REGULAR_LINE_COUNT;
  const isCompact =
    hasManyLines ||
    addressLines.some((line) => line.length > MAX_REGULAR_LINE_LENGTH) ||
    order.labName.length > MAX_REGULAR_NAME_LENGTH ||
    order.organizationName.length + senderAddress.length > 2 * MAX_REGULAR_NAME_LENGTH;
  const isRush = isRushOrder(order);
  return {
    senderName: order.organizationName,
    senderAddress,
    labName: order.labName,
    labAddress: addressLines.join(hasManyLines ? ", " : "\n"),
    rushText: isRush ? `Rush ${TURNAROUND_LABELS[order.turnaround]}`.toUpperCase() : null,
    orderNumber: order.number,
    sampleCountText: formatCount(order.sampleLines.length, "sample"),
    isCompact,
  };
}
