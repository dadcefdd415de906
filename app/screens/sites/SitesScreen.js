import { useState } from "react";

import SiteRow from "../../../components/sites/SiteRow";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import NoMatchState from "../../../components/ui/NoMatchState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import SearchBar from "../../../components/ui/SearchBar";
import { searchSites } from "../../../domain/sites";
import { useSites } from "../../../hooks/useSites";
import { useSyncNow } from "../../../hooks/useSyncStatus";

export default function SitesScreen({ navigation }) {
  const { sites, fix, isLoading } = useSites();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState("");
  const hasSites = sites.length > 0;

  const emptyState = hasSites ? (
    <NoMatchState noun="sites" onClear={() => setQuery("")} />
  ) : (
    <NoRecordsState
      icon="business-outline"
      title="No sites yet"
      message="A site is a building or property that you inspect. It keeps the history of every visit."
    />
  );

  return (
    <Screen
      title="Sites"
      isScrollable={false}
      footer={
        <Button title="New site" icon="add" onPress={() => navigation.navigate("SiteEditor")} />
      }
    >
      <CardList
        rows={searchSites(sites, query)}
        renderRow={(site) => <SiteRow site={site} fix={fix} />}
        header={
          hasSites && (
            <SearchBar
              label="Search sites"
              placeholder="Name or address"
              value={query}
              onChange={setQuery}
            />
          )
        }
        empty={emptyState}
        isLoading={isLoading}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
