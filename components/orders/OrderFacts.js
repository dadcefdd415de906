import { getDueDate } from "../../domain/orders/dueDate";
import { TURNAROUND_LABELS } from "../../domain/orders/labels";
import { isAwaitingResults } from "../../domain/orders/status";
import { formatDate } from "../../utils/format";
import DetailCard from "../ui/DetailCard";

export default function OrderFacts({ order }) {
  const dueDate = isAwaitingResults(order) ? getDueDate(order) : null;
  const valuesByLabel = {
    Lab: order.labName,
    Turnaround: TURNAROUND_LABELS[order.turnaround],
    "Results due": dueDate && formatDate(dueDate),
    "Positive stop": order.isPositiveStop && "Yes",
    Notes: order.notes,
  };

  return <DetailCard valuesByLabel={valuesByLabel} />;
}
