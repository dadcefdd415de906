import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { getSamplingProgress } from "../../domain/homogeneousAreas";
import { useSyncNow } from "../../hooks/useSyncStatus";
import { createRowSearch } from "../../utils/search";
import OwnerOnlyBanner from "../inspections/OwnerOnlyBanner";
import UnsavedRowBanners from "../samples/UnsavedRowBanners";
import CardList from "../ui/CardList";
import NoMatchState from "../ui/NoMatchState";
import SearchBar from "../ui/SearchBar";
import SectionHeader from "../ui/SectionHeader";
import AreaRow from "./AreaRow";
import NoAreasState from "./NoAreasState";

const MIN_SEARCHABLE_AREA_COUNT = 7;

const searchAreas = createRowSearch(({ area }) => [area.code, area.description, area.locations]);

export default function AreaList({ inspection, isOwner, samples, areas, isLoading }) {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState("");
  const progressList = useMemo(() => getSamplingProgress(areas, samples), [areas, samples]);

  function openArea(homogeneousAreaId) {
    navigation.navigate("AreaEditor", { inspectionId: inspection.id, homogeneousAreaId });
  }

  const header = (
    <>
      {!isOwner && <OwnerOnlyBanner inspection={inspection} subject="these areas" />}
      {(query !== "" || areas.length >= MIN_SEARCHABLE_AREA_COUNT) && (
        <SearchBar
          label="Search areas"
          placeholder="Code, material or location"
          value={query}
          onChange={setQuery}
        />
      )}
      <UnsavedRowBanners
        table="homogeneousAreas"
        inspectionId={inspection.id}
        rows={areas}
        codeField="code"
        onOpen={openArea}
      />
      {areas.length > 0 && <SectionHeader title="Homogeneous areas" />}
    </>
  );

  return (
    <CardList
      rows={searchAreas(progressList, query)}
      getRowKey={(progress) => progress.area.id}
      renderRow={(progress) => <AreaRow progress={progress} canAddSample={isOwner} />}
      header={header}
      empty={
        areas.length === 0 ? (
          <NoAreasState />
        ) : (
          <NoMatchState noun="areas" onClear={() => setQuery("")} />
        )
      }
      isLoading={isLoading}
      onRefresh={syncNow}
    />
  );
}
