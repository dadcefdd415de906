import { useNavigation } from "@react-navigation/native";

import { useIsAdmin } from "../../hooks/useIsAdmin";
import { useLabs } from "../../hooks/useLabs";
import InspectionRow from "../inspections/InspectionRow";
import OrderRow from "../orders/OrderRow";
import RunningPumps from "../samples/RunningPumps";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import DraftCard from "./DraftCard";
import NewResultsRow from "./NewResultsRow";

function FeedSection({ rows, renderRow, ...headerProps }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader {...headerProps} />
      <ListCard>{rows.map(renderRow)}</ListCard>
    </>
  );
}

export default function HomeFeed({
  currentDraft,
  resultNotifications,
  awaitingOrders,
  recentInspections,
}) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { labs, isLoading: isLoadingLabs } = useLabs();
  const needsLab = isAdmin && !isLoadingLabs && labs.length === 0;

  return (
    <>
      {currentDraft && <DraftCard inspection={currentDraft} />}
      <RunningPumps />
      {needsLab && (
        <Banner
          tone="info"
          icon="flask-outline"
          message="Your team needs a lab to order from."
          actionTitle="Add a lab"
          onAction={() => navigation.navigate("LabEditor", {})}
        />
      )}
      <FeedSection
        title="New results"
        rows={resultNotifications}
        renderRow={(notification) => (
          <NewResultsRow key={notification.id} notification={notification} />
        )}
      />
      <FeedSection
        title="Awaiting results"
        actionTitle="All orders"
        onAction={() => navigation.navigate("Orders")}
        rows={awaitingOrders}
        renderRow={(order) => <OrderRow key={order.id} order={order} />}
      />
      <FeedSection
        title="Recent inspections"
        actionTitle="See all"
        onAction={() => navigation.navigate("Inspections")}
        rows={recentInspections}
        renderRow={(inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} isBrief />
        )}
      />
    </>
  );
}
