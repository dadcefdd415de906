import { useMemo } from "react";

import { getRecentValues } from "../../domain/samples/suggestions";
import {
  canHaveHomogeneousArea,
  hasMaterial,
  isFieldBlank,
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
} from "../../domain/samples/types";
import { buildOptions } from "../../utils/format";
import AreaPicker from "../areas/AreaPicker";
import FieldRow from "../form/FieldRow";
import SelectField from "../form/SelectField";
import TextField from "../form/TextField";
import Card from "../ui/Card";
import RecentTextField from "./RecentTextField";

const TYPE_OPTIONS = buildOptions(SAMPLE_TYPE_LABELS);
const PURPOSE_OPTIONS = buildOptions({ ...SAMPLE_PURPOSE_LABELS, outdoor_reference: "Outdoor" });

export default function SampleIdentityFields({ form, inspection, samples, areas }) {
  const { values, getField } = form;
  const recentLocations = useMemo(() => getRecentValues(samples, "locationDesc"), [samples]);
  const recentMaterials = useMemo(() => getRecentValues(samples, "material"), [samples]);
  const hasAreaField = inspection.specialty === "asbestos" && canHaveHomogeneousArea(values);
  const hasArea = hasAreaField && values.homogeneousAreaId !== null;

  return (
    <Card>
      <TextField
        label="Sample ID"
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
        {...getField("sampleCode")}
      />
      <FieldRow>
        <SelectField
          label="Type"
          isRequired
          isClearable={false}
          options={TYPE_OPTIONS}
          {...getField("type")}
        />
        <SelectField
          label="Purpose"
          isClearable={false}
          options={PURPOSE_OPTIONS}
          {...getField("purpose")}
        />
      </FieldRow>
      {hasAreaField && (
        <AreaPicker
          inspectionId={inspection.id}
          areas={areas}
          samples={samples}
          areaId={values.homogeneousAreaId}
          isNewSample={!samples.some((sample) => sample.id === values.id)}
          onSelect={form.selectArea}
          onClear={() => form.setValue("homogeneousAreaId", null)}
        />
      )}
      <RecentTextField
        label="Location"
        isRequired={!isFieldBlank(values)}
        placeholder="Room or place in the building"
        recentValues={recentLocations}
        {...getField("locationDesc")}
      />
      {hasArea && <TextField label="Material" {...getField("material")} />}
      {hasMaterial(values) && !hasArea && (
        <RecentTextField
          label="Material"
          recentValues={recentMaterials}
          {...getField("material")}
        />
      )}
    </Card>
  );
}
