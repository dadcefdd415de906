import { getDueDate } from "../../domain/orders/dueDate";
import { TURNAROUND_LABELS } from "../../domain/orders/labels";
import { formatDate, formatDateTime } from "../../utils/format";
import DetailCard from "../ui/DetailCard";

function joinLines(lines) {
  return lines.filter(Boolean).join("\n");
}

export default function LabOrderDetails({ order }) {
  const dueDate = getDueDate(order);
  const valuesByLabel = {
    From: joinLines([order.organizationName, order.contactPhone, order.contactEmail]),
    Project: order.projectName,
    Turnaround: TURNAROUND_LABELS[order.turnaround],
    Due: dueDate && formatDate(dueDate),
    "Positive stop": order.isPositiveStop && "Yes, for each area",
    Relinquished: joinLines([order.relinquishedByName, formatDateTime(order.relinquishedAt)]),
  };
  return <DetailCard valuesByLabel={valuesByLabel} />;
}
