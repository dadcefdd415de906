import { useMemo, useState } from "react";

import SignInBanner from "../../../components/account/SignInBanner";
import LabelScanButton from "../../../components/lab/LabelScanButton";
import LabOrderRow from "../../../components/lab/LabOrderRow";
import CardList from "../../../components/ui/CardList";
import NoMatchState from "../../../components/ui/NoMatchState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import SearchBar from "../../../components/ui/SearchBar";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { useSession } from "../../../context/SessionContext";
import { searchLabOrders } from "../../../domain/results/labInbox";
import { useLabOrders } from "../../../hooks/useLabOrders";
import { useLab } from "../../../hooks/useLabs";
import { useNow } from "../../../hooks/useNow";
import { useSyncNow } from "../../../hooks/useSyncStatus";

const EMPTY_STATES = {
  to_receive: {
    icon: "file-tray-outline",
    title: "Nothing to receive",
    message: "Orders submitted to your lab will appear here.",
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

export default function LabInboxScreen() {
  const { member } = useSession();
  const { lab } = useLab(member.labId);
  const { orders, groups, isLoading } = useLabOrders();
  const syncNow = useSyncNow();
  const now = useNow();
  const [tab, setTab] = useState("to_receive");
  const [query, setQuery] = useState("");

  const searchText = query.trim();
  const matchingOrders = useMemo(
    () => searchLabOrders(Object.values(groups).flat(), searchText),
    [groups, searchText],
  );

  return (
    <Screen
      title="Lab inbox"
      subtitle={lab?.name}
      isScrollable={false}
      footer={<LabelScanButton orders={orders} />}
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
    </Screen>
  );
}
