import { useState } from "react";

import OrderRow from "../../../components/orders/OrderRow";
import CardList from "../../../components/ui/CardList";
import FilterChips from "../../../components/ui/FilterChips";
import NoMatchState from "../../../components/ui/NoMatchState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import SearchBar from "../../../components/ui/SearchBar";
import { ORDER_FILTERS } from "../../../domain/orders/filterOrders";
import { useFilteredOrders } from "../../../hooks/useOrders";
import { useSyncNow } from "../../../hooks/useSyncStatus";

const EMPTY_FILTER = { query: "", filterValue: "all" };

export default function OrdersScreen({ navigation }) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { orders, totalCount, isLoading } = useFilteredOrders(filter);
  const syncNow = useSyncNow();
  const hasOrders = totalCount > 0;

  const filterControls = (
    <>
      <SearchBar
        label="Search orders"
        placeholder="Site, lab or number"
        value={filter.query}
        onChange={(query) => setFilter({ ...filter, query })}
      />
      <FilterChips
        label="Filter orders"
        options={ORDER_FILTERS}
        value={filter.filterValue}
        onChange={(filterValue) => setFilter({ ...filter, filterValue })}
      />
    </>
  );
  const emptyState = hasOrders ? (
    <NoMatchState noun="orders" onClear={() => setFilter(EMPTY_FILTER)} />
  ) : (
    <NoRecordsState
      icon="cube-outline"
      title="No orders yet"
      message="Log samples in an inspection, then send them to a lab from its Orders tab."
      actionTitle="Go to inspections"
      onAction={() => navigation.navigate("Inspections")}
    />
  );

  return (
    <Screen title="Orders" isScrollable={false}>
      <CardList
        rows={orders}
        renderRow={(order) => <OrderRow order={order} />}
        header={hasOrders && filterControls}
        empty={emptyState}
        isLoading={isLoading}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
