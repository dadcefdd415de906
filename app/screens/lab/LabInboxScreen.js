import { useMemo, useState } from "react";

import SignInBanner from "../../../components/account/SignInBanner";
import LabOrderRow from "../../../components/lab/LabOrderRow";
import ScannerModal from "../../../components/scanner/ScannerModal";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import NoMatchState from "../../../components/ui/NoMatchState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import SearchBar from "../../../components/ui/SearchBar";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { useSession } from "../../../context/SessionContext";
import { groupLabOrders, searchLabOrders } from "../../../domain/results/labInbox";
import { useNow } from "../../../hooks/useNow";
import { useRow, useRows } from "../../../hooks/useRows";
import { useSyncNow } from "../../../hooks/useSyncStatus";

// One message for every cause, so that it reveals nothing about another lab's order.
const UNKNOWN_LABEL_MESSAGE = "It may be for another lab, or the order hasn't synced yet.";

const EMPTY_STATES = {
  to_receive: {
    icon: "file-tray-outline",
    title: "Nothing to receive",
    message: "Orders sent to your lab will appear here.",
  },
  at_lab: {
    icon: "flask-outline",
    title: "Nothing at the lab",
    message: "Orders stay here from receipt until you post their results.",
  },
  posted: {
    icon: "document-text-outline",
    title: "No results posted yet",
    message: "Posted orders will appear here, ready to amend if needed.",
  },
};

function buildTabOptions(groups) {
  const formatLabel = (label, orders) => (orders.length > 0 ? `${label} ${orders.length}` : label);
  return [
    { value: "to_receive", label: formatLabel("To receive", groups.to_receive) },
    { value: "at_lab", label: formatLabel("At the lab", groups.at_lab) },
    { value: "posted", label: "Posted" },
  ];
}

export default function LabInboxScreen({ navigation }) {
  const { member } = useSession();
  const { row: lab } = useRow("labs", member.labId);
  const { rows: orders, isLoading } = useRows("orders");
  const syncNow = useSyncNow();
  const now = useNow();
  const [tab, setTab] = useState("to_receive");
  const [query, setQuery] = useState("");
  const [isScanning, setIsScanning] = useState(false);
  const [isLabelUnknown, setIsLabelUnknown] = useState(false);

  const searchText = query.trim();
  const groups = useMemo(() => groupLabOrders(orders), [orders]);
  const matchingOrders = useMemo(
    () => searchLabOrders(Object.values(groups).flat(), searchText),
    [groups, searchText],
  );

  function handleScan(text) {
    const order = orders.find(({ id }) => id === text);
    setIsScanning(false);
    setIsLabelUnknown(!order);
    if (order) {
      navigation.navigate("LabOrder", { orderId: order.id });
    }
  }

  return (
    <Screen
      title="Lab inbox"
      subtitle={lab?.name}
      isScrollable={false}
      footer={
        <>
          {isLabelUnknown && (
            <Banner
              title="This label isn't in your inbox"
              message={UNKNOWN_LABEL_MESSAGE}
              isAnnounced
              actionTitle="Dismiss"
              onAction={() => setIsLabelUnknown(false)}
            />
          )}
          <Button title="Scan a label" icon="qr-code-outline" onPress={() => setIsScanning(true)} />
        </>
      }
    >
      <CardList
        rows={searchText ? matchingOrders : groups[tab]}
        renderRow={(order) => <LabOrderRow order={order} now={now} />}
        isLoading={isLoading}
        onRefresh={syncNow}
        header={
          <>
            <SignInBanner />
            <SearchBar value={query} onChange={setQuery} placeholder="Order number or sample ID" />
            {!searchText && (
              <SegmentedControl
                label="Orders to show"
                options={buildTabOptions(groups)}
                value={tab}
                onChange={setTab}
              />
            )}
          </>
        }
        empty={
          searchText ? (
            <NoMatchState noun="orders" onClear={() => setQuery("")} />
          ) : (
            <NoRecordsState {...EMPTY_STATES[tab]} />
          )
        }
      />
      <ScannerModal
        isVisible={isScanning}
        title="Scan a label"
        hint="Point the camera at the code on the shipping label."
        onScan={handleScan}
        onClose={() => setIsScanning(false)}
      />
    </Screen>
  );
}
