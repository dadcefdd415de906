import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import CustodyRow from "../../../components/orders/CustodyRow";
import OrderActions from "../../../components/orders/OrderActions";
import OrderFacts from "../../../components/orders/OrderFacts";
import OrderNotice from "../../../components/orders/OrderNotice";
import OrderSampleList from "../../../components/orders/OrderSampleList";
import OrderStatusChip from "../../../components/orders/OrderStatusChip";
import OrderTimeline from "../../../components/orders/OrderTimeline";
import ReceiptProblems from "../../../components/orders/ReceiptProblems";
import OrderResults from "../../../components/results/OrderResults";
import Button from "../../../components/ui/Button";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { isOrderActive } from "../../../domain/orders/status";
import { createSamplesCsv } from "../../../exports/documentFiles";
import { useExport } from "../../../hooks/useExport";
import { useInspectionRecordLoader } from "../../../hooks/useInspectionRecord";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useMarkOrderRead } from "../../../hooks/useNotifications";
import { useOrder, useOrderCommand } from "../../../hooks/useOrders";
import { useSyncNow } from "../../../hooks/useSyncStatus";

function ExportableResults({ order }) {
  const loadRecord = useInspectionRecordLoader(order.inspectionId);
  const { shareExport } = useExport();

  function handleExport() {
    return shareExport(async (context) => createSamplesCsv(context, await loadRecord(), order));
  }

  return <OrderResults order={order} onExport={handleExport} />;
}

function OrderLinks({ order, isVoid }) {
  const navigation = useNavigation();
  const { inspectionId } = order;

  return (
    <ListCard>
      {order.revision > 0 && (
        <ListRow
          icon="reader-outline"
          title="Inspection report"
          subtitle="For your client, with these results"
          onPress={() => navigation.navigate("Report", { inspectionId })}
        />
      )}
      {!isVoid && <CustodyRow order={order} />}
      <ListRow
        icon="clipboard-outline"
        title="Inspection"
        subtitle={order.inspectionNumber}
        onPress={() => navigation.navigate("Inspection", { inspectionId }, { pop: true })}
      />
    </ListCard>
  );
}

function OrderDetail({ order, isOwner }) {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const isNarrowLayout = useIsNarrowLayout();
  const { isRejected } = useOrderCommand(order);

  const statusChip = <OrderStatusChip order={order} isOutlined={isNarrowLayout} />;
  const labelButton = isOrderActive(order) && !order.receivedAt && (
    <Button
      title="Shipping label"
      icon="qr-code-outline"
      onPress={() => navigation.navigate("Label", { orderId: order.id })}
    />
  );

  return (
    <Screen
      title={order.projectName}
      subtitle={order.number}
      headerBadge={isNarrowLayout ? null : statusChip}
      footer={isRejected ? <OrderActions order={order} /> : labelButton}
      onRefresh={syncNow}
    >
      {isNarrowLayout && <View style={styles.statusRow}>{statusChip}</View>}
      <OrderNotice order={order} />
      <ReceiptProblems order={order} />
      {order.revision > 0 ? <ExportableResults order={order} /> : <OrderSampleList order={order} />}
      <SectionHeader title="Timeline" />
      <OrderTimeline order={order} />
      <SectionHeader title="Details" />
      <OrderFacts order={order} />
      <OrderLinks order={order} isVoid={isRejected || !isOrderActive(order)} />
      {isOwner && !isRejected && <OrderActions order={order} />}
    </Screen>
  );
}

// The screen re-renders whenever it gains or loses focus.
const MemoizedOrderDetail = memo(OrderDetail);

export default function OrderDetailScreen({ route }) {
  const { orderId } = route.params;
  const { order, isOwner, isLoading } = useOrder(orderId);
  useMarkOrderRead(orderId);

  if (!order) {
    return <RecordFallbackScreen noun="order" isLoading={isLoading} />;
  }
  return <MemoizedOrderDetail key={order.id} order={order} isOwner={isOwner} />;
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: "row" },
});
