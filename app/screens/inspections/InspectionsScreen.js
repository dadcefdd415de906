import { useState } from "react";

import InspectionFilters, { EMPTY_FILTER } from "../../../components/inspections/InspectionFilters";
import InspectionRow from "../../../components/inspections/InspectionRow";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import NoMatchState from "../../../components/ui/NoMatchState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import { useFilteredInspections } from "../../../hooks/useInspections";
import { useSyncNow } from "../../../hooks/useSyncStatus";

export default function InspectionsScreen({ navigation }) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { inspections, totalCount, isLoading } = useFilteredInspections(filter);
  const syncNow = useSyncNow();
  const hasInspections = totalCount > 0;

  const emptyState = hasInspections ? (
    <NoMatchState noun="inspections" onClear={() => setFilter(EMPTY_FILTER)} />
  ) : (
    <NoRecordsState
      icon="clipboard-outline"
      title="No inspections yet"
      message="Start your first one at a site. It works with or without signal."
    />
  );

  return (
    <Screen
      title="Inspections"
      isScrollable={false}
      footer={
        <Button
          title="New inspection"
          icon="add"
          onPress={() => navigation.navigate("InspectionSetup")}
        />
      }
    >
      <CardList
        rows={inspections}
        renderRow={(inspection) => <InspectionRow inspection={inspection} />}
        header={hasInspections && <InspectionFilters filter={filter} onChange={setFilter} />}
        empty={emptyState}
        isLoading={isLoading}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
