import { ORDER_STATUS_LABELS } from "../../domain/orders/labels";
import { useOrderCommand } from "../../hooks/useOrders";
import Chip from "../ui/Chip";

const STATUS_TONES = {
  queued: "warning",
  submitted: "info",
  received: "info",
  in_analysis: "info",
  results_posted: "success",
  cancelled: "neutral",
};

export default function OrderStatusChip({ order, isOutlined }) {
  const { isRejected } = useOrderCommand(order);

  if (isRejected) {
    return <Chip label="Rejected" tone="danger" isOutlined={isOutlined} />;
  }
  return (
    <Chip
      label={ORDER_STATUS_LABELS[order.status]}
      tone={STATUS_TONES[order.status]}
      isOutlined={isOutlined}
    />
  );
}
