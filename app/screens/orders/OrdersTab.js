import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import OrderRow from "../../../components/orders/OrderRow";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import { describeBlockedSamples } from "../../../domain/orders/orderDraft";
import { groupSamples } from "../../../domain/samples/groupSamples";
import { useInspection } from "../../../hooks/useInspections";
import { useInspectionOrders } from "../../../hooks/useOrders";
import { useSamples } from "../../../hooks/useSamples";
import { useSyncNow } from "../../../hooks/useSyncStatus";
import { formatCount } from "../../../utils/format";

/** Returns an empty string when every sample is in an order. */
function describeUnorderedSamples(sampleGroups) {
  const readyCount = sampleGroups.ready.length;
  const readyText = `${formatCount(readyCount, "sample is", "samples are")} ready to order.`;
  return [readyCount > 0 && readyText, ...describeBlockedSamples(sampleGroups)]
    .filter(Boolean)
    .join(" ");
}

export default function OrdersTab({ inspectionId }) {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { inspection, isOwner } = useInspection(inspectionId);
  const { orders, isLoading } = useInspectionOrders(inspectionId);
  const { samples } = useSamples(inspectionId);
  const sampleGroups = useMemo(() => groupSamples(samples), [samples]);
  const canOrder = isOwner && sampleGroups.ready.length > 0;
  const message = isOwner
    ? describeUnorderedSamples(sampleGroups)
    : `Only ${inspection?.inspectorName} can order this inspection's samples.`;

  const emptyState = (
    <NoRecordsState
      icon="cube-outline"
      title="No orders yet"
      message={message || "Log your samples first, then send them to a lab from here."}
      actionTitle={isOwner && !canOrder && "Go to samples"}
      onAction={() => navigation.navigate("SamplesTab")}
    />
  );
  const banner = isOwner ? (
    <Banner tone="info" message={message} />
  ) : (
    <Banner icon="lock-closed-outline" message={message} />
  );
  const reportLink = (
    <ListCard>
      <ListRow
        icon="reader-outline"
        title="Inspection report"
        subtitle="PDF for your client, CSV and ZIP"
        onPress={() => navigation.navigate("Report", { inspectionId })}
      />
    </ListCard>
  );
  const orderButton = (
    <Button
      title="New order"
      icon="add"
      onPress={() => navigation.navigate("OrderBuilder", { inspectionId })}
    />
  );

  return (
    <Screen hasHeader={false} isScrollable={false} footer={canOrder && orderButton}>
      <CardList
        rows={orders}
        renderRow={(order) => <OrderRow order={order} isInInspection />}
        header={orders.length > 0 && message !== "" && banner}
        footer={reportLink}
        empty={emptyState}
        isLoading={isLoading}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
