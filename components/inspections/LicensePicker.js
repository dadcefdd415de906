import { useNavigation } from "@react-navigation/native";
import difference from "lodash/difference";
import orderBy from "lodash/orderBy";
import xor from "lodash/xor";
import { useEffect, useRef } from "react";

import { isLicenseValidOn } from "../../domain/licenses";
import { isLicenseRequired, SPECIALTY_LABELS } from "../../domain/specialties";
import { formatDate, joinParts } from "../../utils/format";
import Banner from "../ui/Banner";
import CheckboxRow from "../ui/CheckboxRow";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";

/** A license that has expired by the calendar `date` is listed, but cannot be selected. */
export default function LicensePicker({ licenses, selectedIds, date, specialty, onChange }) {
  const navigation = useNavigation();
  const idsBeforeAddingRef = useRef(null);

  // A license that is added from here is meant for this inspection.
  useEffect(() => {
    const licenseIds = licenses.map((license) => license.id);
    const addedIds = difference(licenseIds, idsBeforeAddingRef.current ?? licenseIds);
    if (addedIds.length > 0) {
      idsBeforeAddingRef.current = null;
      onChange([...selectedIds, ...addedIds]);
    }
  }, [licenses, selectedIds, onChange]);

  function openLicenseEditor() {
    idsBeforeAddingRef.current = licenses.map((license) => license.id);
    navigation.navigate("LicenseEditor", {});
  }

  function renderLicense(license) {
    const isValid = isLicenseValidOn(license, date);
    const expiry = `${isValid ? "expires" : "expired"} ${formatDate(license.expiresOn)}`;
    return (
      <CheckboxRow
        key={license.id}
        title={license.kind}
        subtitle={joinParts([license.number, expiry])}
        chip={!isValid && <Chip label="Expired" tone="danger" />}
        isChecked={selectedIds.includes(license.id)}
        isDisabled={!isValid}
        onChange={() => onChange(xor(selectedIds, [license.id]))}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Licenses that apply" />
      <ListCard>
        {orderBy(licenses, "expiresOn", "desc").map(renderLicense)}
        <ListRow
          icon="ribbon-outline"
          title="Add a license"
          subtitle="Shown on reports and lab orders"
          onPress={openLicenseEditor}
        />
      </ListCard>
      {isLicenseRequired(specialty) && selectedIds.length === 0 && (
        <Banner
          tone="info"
          message={`${SPECIALTY_LABELS[specialty]} inspections need a license before you can complete them.`}
        />
      )}
    </>
  );
}
