import { useMemo, useState } from "react";

import { formatDistance, getDistanceMeters } from "../../domain/sites";
import { useSites } from "../../hooks/useSites";
import { joinParts } from "../../utils/format";
import FieldFrame from "../form/FieldFrame";
import PickerButton from "../form/PickerButton";
import EmptyState from "../ui/EmptyState";
import LoadingState from "../ui/LoadingState";
import SearchSheet from "../ui/SearchSheet";

function buildSiteOption(site, fix) {
  const distanceMeters = getDistanceMeters(site, fix);
  return {
    value: site.id,
    label: site.name,
    description: joinParts([
      distanceMeters !== null && formatDistance(distanceMeters),
      site.address,
    ]),
    icon: "business-outline",
  };
}

/** `onCreate(name)` receives the text that the user had searched for. */
export default function SitePickerField({ site, error, onSelect, onCreate }) {
  const { sites, fix, isLoading } = useSites();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => sites.map((row) => buildSiteOption(row, fix)), [sites, fix]);

  const emptyState = (
    <EmptyState
      icon="business-outline"
      title="No sites yet"
      message="Create the building or property that you will inspect."
    />
  );

  return (
    <FieldFrame label="Site" isRequired error={error} hint={site?.address}>
      <PickerButton
        label="Site"
        text={site?.name}
        placeholder="Choose or create a site"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        isVisible={isOpen}
        title="Choose a site"
        noun="sites"
        isSearchable
        options={options}
        value={site?.id}
        empty={isLoading ? <LoadingState /> : emptyState}
        createTitle="New site"
        onSelect={onSelect}
        onCreate={onCreate}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
