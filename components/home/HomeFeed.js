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

export default function HomeFeed({
  currentDraft,
  resultNotifications,
  awaitingOrders,
  recentInspections,
}) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { labs, isLoading: areLabsLoading } = useLabs();
  const needsLab = isAdmin && !areLabsLoading && labs.length === 0;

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
      {resultNotifications.length > 0 && (
        <>
          <SectionHeader title="New results" />
          <ListCard>
            {resultNotifications.map((notification) => (
              <NewResultsRow key={notification.id} notification={notification} />
            ))}
          </ListCard>
        </>
      )}
      {awaitingOrders.length > 0 && (
        <>
          <SectionHeader
            title="Awaiting results"
            actionTitle="All orders"
            onAction={() => navigation.navigate("Orders")}
          />
          <ListCard>
            {awaitingOrders.map((order) => (
              <OrderRow key={order.id} order={order} />
            ))}
          </ListCard>
        </>
      )}
      {recentInspections.length > 0 && (
        <>
          <SectionHeader
            title="Recent inspections"
            actionTitle="See all"
            onAction={() => navigation.navigate("Inspections")}
          />
          <ListCard>
            {recentInspections.map((inspection) => (
              <InspectionRow key={inspection.id} inspection={inspection} isBrief />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
