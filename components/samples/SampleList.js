import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { MAX_SAMPLES_PER_ORDER } from "../../domain/limits";
import { groupSamples } from "../../domain/samples/groupSamples";
import {
  isSampleOrdered,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
} from "../../domain/samples/types";
import { getSamplingWarnings } from "../../domain/samples/warnings";
import { useSyncNow } from "../../hooks/useSyncStatus";
import { createRowSearch } from "../../utils/search";
import OwnerOnlyBanner from "../inspections/OwnerOnlyBanner";
import Banner from "../ui/Banner";
import CardList from "../ui/CardList";
import NoMatchState from "../ui/NoMatchState";
import NoRecordsState from "../ui/NoRecordsState";
import SearchBar from "../ui/SearchBar";
import PumpCard from "./PumpCard";
import SampleRow from "./SampleRow";
import UnsavedRowBanners from "./UnsavedRowBanners";

const MIN_SEARCHABLE_SAMPLE_COUNT = 9;

const searchSamples = createRowSearch((sample) => [
  sample.sampleCode,
  sample.locationDesc,
  sample.material,
  sample.cassetteSerialNumber,
  SAMPLE_TYPE_LABELS[sample.type],
  SAMPLE_PURPOSE_LABELS[sample.purpose],
]);

function getOrderActionTitle(sampleCount) {
  const canOrderAll = sampleCount > 1 && sampleCount <= MAX_SAMPLES_PER_ORDER;
  return canOrderAll ? `Order all ${sampleCount}` : "Start an order";
}

function SamplingWarnings({ specialty, samples, areas }) {
  const warnings = useMemo(
    () =>
      getSamplingWarnings({
        specialty,
        samples: samples.filter((sample) => !isSampleOrdered(sample)),
        inspectionSamples: samples,
        homogeneousAreas: areas,
      }),
    [specialty, samples, areas],
  );
  return warnings.map(({ key, message }) => <Banner key={key} message={message} />);
}

function NoSamplesState({ isOwner }) {
  return (
    <NoRecordsState
      icon="flask-outline"
      title="No samples yet"
      message={
        isOwner
          ? "Log each sample as you collect it, with or without signal."
          : "Samples appear here once the inspector's phone syncs."
      }
    />
  );
}

function SampleListHeader({
  inspection,
  isOwner,
  samples,
  areas,
  runningSamples,
  query,
  onQueryChange,
}) {
  const navigation = useNavigation();
  const inspectionId = inspection.id;
  const isSearching = query !== "";

  return (
    <>
      {!isOwner && <OwnerOnlyBanner inspection={inspection} subject="these samples" />}
      {(isSearching || samples.length >= MIN_SEARCHABLE_SAMPLE_COUNT) && (
        <SearchBar
          label="Search samples"
          placeholder="ID, location or material"
          value={query}
          onChange={onQueryChange}
        />
      )}
      {runningSamples.map((sample) => (
        <PumpCard key={sample.id} sample={sample} canStop={isOwner} />
      ))}
      {isOwner && !isSearching && (
        <>
          <UnsavedRowBanners
            table="samples"
            inspectionId={inspectionId}
            rows={samples}
            codeField="sampleCode"
            onOpen={(sampleId) => navigation.navigate("SampleEditor", { inspectionId, sampleId })}
          />
          <SamplingWarnings specialty={inspection.specialty} samples={samples} areas={areas} />
        </>
      )}
    </>
  );
}

export default function SampleList({ inspection, isOwner, samples, areas, isLoading }) {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState("");
  const groups = useMemo(() => groupSamples(samples), [samples]);
  const inspectionId = inspection.id;
  const isSearching = query !== "";
  const runningSamples = searchSamples(groups.running, query);

  const sections = [
    { title: "Rename before ordering", rows: searchSamples(groups.duplicate, query) },
    {
      title: "Ready to order",
      rows: searchSamples(groups.ready, query),
      actionTitle: isOwner && !isSearching && getOrderActionTitle(groups.ready.length),
      onAction: () => navigation.navigate("OrderBuilder", { inspectionId }),
    },
    { title: "Ordered", rows: searchSamples(groups.ordered, query) },
  ];

  function renderEmptyState() {
    if (samples.length === 0) {
      return <NoSamplesState isOwner={isOwner} />;
    }
    return runningSamples.length > 0 ? null : (
      <NoMatchState noun="samples" onClear={() => setQuery("")} />
    );
  }

  return (
    <CardList
      sections={sections}
      renderRow={(sample) => (
        <SampleRow sample={sample} isDuplicate={groups.duplicate.includes(sample)} />
      )}
      header={
        <SampleListHeader
          inspection={inspection}
          isOwner={isOwner}
          samples={samples}
          areas={areas}
          runningSamples={runningSamples}
          query={query}
          onQueryChange={setQuery}
        />
      }
      empty={renderEmptyState()}
      isLoading={isLoading}
      onRefresh={syncNow}
    />
  );
}
