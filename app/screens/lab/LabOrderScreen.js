import { useNavigation } from "@react-navigation/native";

import LabOrderDetails from "../../../components/lab/LabOrderDetails";
import LabSampleRow from "../../../components/lab/LabSampleRow";
import UnsentActionBanner from "../../../components/lab/UnsentActionBanner";
import OrderTimeline from "../../../components/orders/OrderTimeline";
import OrderResults from "../../../components/results/OrderResults";
import SyncBadge from "../../../components/sync/SyncBadge";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import PagedList from "../../../components/ui/PagedList";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useFeedback } from "../../../context/FeedbackContext";
import { ORDER_STATUS_LABELS } from "../../../domain/orders/labels";
import { SPECIALTY_LABELS } from "../../../domain/specialties";
import { useLabOrderActions } from "../../../hooks/useLabOrders";
import { useUnpostedDraft } from "../../../hooks/useResultDraftState";
import { useOrder } from "../../../hooks/useOrders";
import { useSyncNow } from "../../../hooks/useSyncStatus";
import { joinParts } from "../../../utils/format";

function NextStepButton({ order }) {
  const { draft } = useUnpostedDraft(order);
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { markInAnalysis } = useLabOrderActions(order.id);
  const params = { orderId: order.id };
  const openResultEntry = () => navigation.navigate("ResultEntry", params);

  async function handleStartAnalysis() {
    await markInAnalysis();
    showSuccess("Marked in analysis");
  }

  if (order.status === "submitted") {
    return (
      <Button title="Mark received" onPress={() => navigation.navigate("LabReceipt", params)} />
    );
  }
  if (order.status === "received") {
    return <Button title="Mark in analysis" onPress={handleStartAnalysis} />;
  }
  if (draft !== null) {
    return <Button title="Continue draft" onPress={openResultEntry} />;
  }
  if (order.status === "in_analysis") {
    return <Button title="Enter results" onPress={openResultEntry} />;
  }
  return <Button title="Amend results" variant="secondary" onPress={openResultEntry} />;
}

function LabOrder({ order }) {
  const syncNow = useSyncNow();
  const isCancelled = order.status === "cancelled";
  return (
    <Screen
      title={order.number}
      subtitle={joinParts([SPECIALTY_LABELS[order.specialty], ORDER_STATUS_LABELS[order.status]])}
      headerBadge={<SyncBadge isCompact />}
      onRefresh={syncNow}
      footer={!isCancelled && <NextStepButton order={order} />}
    >
      {isCancelled && (
        <Banner
          title="Cancelled by the inspector"
          message="Don't analyze these samples under this order."
        />
      )}
      <UnsentActionBanner order={order} />
      {Boolean(order.notes) && (
        <Banner
          tone="info"
          icon="chatbox-outline"
          title="Note from the inspector"
          message={order.notes}
        />
      )}
      {order.revision > 0 ? (
        <>
          <OrderResults order={order} />
          <SectionHeader title="Order" />
          <LabOrderDetails order={order} />
        </>
      ) : (
        <>
          <LabOrderDetails order={order} />
          <SectionHeader title={`Samples · ${order.sampleLines.length}`} />
          <PagedList
            rows={order.sampleLines}
            renderRow={(line) => (
              <LabSampleRow
                key={line.sampleId}
                line={line}
                condition={order.sampleConditions[line.sampleId]}
              />
            )}
          />
        </>
      )}
      <SectionHeader title="Timeline" />
      <OrderTimeline order={order} />
    </Screen>
  );
}

export default function LabOrderScreen({ route }) {
  const { order, isLoading } = useOrder(route.params.orderId);
  return order ? (
    <LabOrder order={order} />
  ) : (
    <RecordFallbackScreen noun="order" isLoading={isLoading} />
  );
}
