import { useNavigation } from "@react-navigation/native";

import { describeDueDate, getDueDate } from "../../domain/orders/dueDate";
import { ORDER_STATUS_LABELS } from "../../domain/orders/labels";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { formatCount, formatRelativeDate, getCalendarDate, joinParts } from "../../utils/format";
import OrderStatusChip from "../orders/OrderStatusChip";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";
import TurnaroundChip from "./TurnaroundChip";

export default function LabOrderRow({ order, now }) {
  const navigation = useNavigation();
  const { status, specialty } = order;
  const isClosed = status === "results_posted" || status === "cancelled";
  const dueText = describeDueDate(order, now);
  const dateText =
    !dueText && formatRelativeDate(order.reports.at(-1)?.postedAt ?? order.submittedAt, now);
  const isDue = Boolean(dueText) && getDueDate(order) <= getCalendarDate(now);
  return (
    <ListRow
      icon={SPECIALTY_ICONS[specialty]}
      tone={specialty}
      title={order.number}
      subtitle={joinParts([
        SPECIALTY_LABELS[specialty],
        formatCount(order.sampleLines.length, "sample"),
        dateText,
      ])}
      chip={
        isClosed ? (
          <OrderStatusChip order={order} />
        ) : (
          <TurnaroundChip turnaround={order.turnaround} />
        )
      }
      onPress={() => navigation.navigate("LabOrder", { orderId: order.id })}
    >
      {Boolean(dueText) && (
        <AppText variant="detail" weight="medium" color={isDue ? "danger" : "mutedText"}>
          {joinParts([ORDER_STATUS_LABELS[status], dueText])}
        </AppText>
      )}
    </ListRow>
  );
}
