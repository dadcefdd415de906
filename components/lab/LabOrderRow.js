import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { describeDueDate, getDueDate } from "../../domain/orders/dueDate";
import { ORDER_STATUS_LABELS } from "../../domain/orders/labels";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { formatCount, formatRelativeDate, getCalendarDate, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";
import TurnaroundChip from "./TurnaroundChip";

function renderChip({ status, revision, turnaround }) {
  if (status === "results_posted" || status === "cancelled") {
    return revision > 1 ? <Chip label="Amended" tone="info" /> : null;
  }
  return <TurnaroundChip turnaround={turnaround} />;
}

function LabOrderRow({ order, now }) {
  const navigation = useNavigation();
  const { status, specialty } = order;
  const dueText = describeDueDate(order, now);
  const dateText = formatRelativeDate(order.reports.at(-1)?.postedAt ?? order.submittedAt, now);
  const isDue = dueText !== null && getDueDate(order) <= getCalendarDate(now);
  return (
    <ListRow
      icon={SPECIALTY_ICONS[specialty]}
      tone={specialty}
      title={order.number}
      subtitle={joinParts([
        SPECIALTY_LABELS[specialty],
        formatCount(order.sampleLines.length, "sample"),
      ])}
      chip={renderChip(order)}
      onPress={() => navigation.navigate("LabOrder", { orderId: order.id })}
    >
      <AppText variant="detail" weight="medium" color={isDue ? "danger" : "mutedText"}>
        {joinParts([ORDER_STATUS_LABELS[status], status !== "cancelled" && (dueText ?? dateText)])}
      </AppText>
    </ListRow>
  );
}

export default memo(LabOrderRow);
