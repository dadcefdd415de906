import { getDueDate } from "../../domain/orders/dueDate";
import { TURNAROUND_LABELS } from "../../domain/orders/labels";
import { isAwaitingResults } from "../../domain/orders/status";
import { formatDate } from "../../utils/format";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";

export default function OrderFacts({ order }) {
  const dueDate = isAwaitingResults(order) ? getDueDate(order) : null;
  return (
    <Card>
      <DetailRow label="Lab" value={order.labName} />
      <DetailRow label="Turnaround" value={TURNAROUND_LABELS[order.turnaround]} />
      {dueDate !== null && <DetailRow label="Results due" value={formatDate(dueDate)} />}
      {order.isPositiveStop && <DetailRow label="Positive stop" value="Yes" />}
      {Boolean(order.notes) && <DetailRow label="Notes" value={order.notes} />}
    </Card>
  );
}
