import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { describeDueDate } from "../../domain/orders/dueDate";
import { TURNAROUND_LABELS } from "../../domain/orders/labels";
import { isAwaitingResults } from "../../domain/orders/status";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { SPACING } from "../../styles/theme";
import { formatCount, formatShortDate, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";
import OrderStatusChip from "./OrderStatusChip";

function describeTiming(order, now) {
  if (isAwaitingResults(order)) {
    return describeDueDate(order, now) ?? TURNAROUND_LABELS[order.turnaround];
  }
  return formatShortDate(order.createdAt, now);
}

/** Inside its inspection, where the site is known, the row leads with the lab. */
function OrderRow({ order, isInInspection = false }) {
  const navigation = useNavigation();
  const { getTime } = useServices();
  const isNarrowLayout = useIsNarrowLayout();
  const sampleCountText = formatCount(order.sampleLines.length, "sample");
  const problemCount = Object.keys(order.sampleConditions).length;

  return (
    <ListRow
      icon={SPECIALTY_ICONS[order.specialty]}
      tone={order.specialty}
      title={isInInspection ? order.labName : order.projectName}
      subtitle={joinParts([sampleCountText, describeTiming(order, getTime())])}
      right={null}
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    >
      {/* The status is beside the shortest line, so that its width does not wrap the others. */}
      <View style={isNarrowLayout ? styles.statusColumn : styles.statusRow}>
        <View>
          <AppText variant="caption" color="mutedText">
            {order.number}
          </AppText>
          {problemCount > 0 && (
            <AppText variant="caption" weight="semibold" color="danger">
              {`${formatCount(problemCount, "problem")} on receipt`}
            </AppText>
          )}
        </View>
        <OrderStatusChip order={order} />
      </View>
    </ListRow>
  );
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  statusColumn: { alignItems: "flex-start", gap: SPACING.xs },
});
