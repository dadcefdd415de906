import pick from "lodash/pick";
import { StyleSheet, View } from "react-native";

import { formatDimensions, formatSampleQuantity } from "../../domain/samples/measurements";
import {
  DIMENSION_UNIT_LABELS,
  getSurfaceTypes,
  hasDimensions,
  SURFACE_TYPE_LABELS,
} from "../../domain/samples/types";
import { SPACING } from "../../styles/theme";
import { buildOptions } from "../../utils/format";
import ChoiceField from "../form/ChoiceField";
import FieldRow from "../form/FieldRow";
import NumberField from "../form/NumberField";
import CalculatedRow from "../ui/CalculatedRow";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import SectionHeader from "../ui/SectionHeader";
import SegmentedControl from "../ui/SegmentedControl";

const UNIT_OPTIONS = buildOptions(DIMENSION_UNIT_LABELS);
const TEMPLATE_SIZES = [
  { length: "12", width: "12", dimensionUnit: "in" },
  { length: "10", width: "10", dimensionUnit: "cm" },
];

function DimensionFields({ form, sample }) {
  const { values, getField } = form;
  const dimensionProps = {
    keypad: "fraction",
    unit: values.dimensionUnit,
    isRequired: values.type === "dust-wipe",
  };
  return (
    <>
      <FieldRow>
        <NumberField label="Length" {...dimensionProps} {...getField("length")} />
        <NumberField label="Width" {...dimensionProps} {...getField("width")} />
      </FieldRow>
      <View style={styles.sizes}>
        {TEMPLATE_SIZES.map((size) => (
          <Chip
            key={size.dimensionUnit}
            icon="scan-outline"
            label={formatDimensions(size)}
            onPress={() => form.setValues(size)}
          />
        ))}
      </View>
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} {...getField("dimensionUnit")} />
      <CalculatedRow
        label="Area"
        inputs={sample.areaCm2 ? formatDimensions(sample) : "Fractions such as 24 1/8 work"}
        value={formatSampleQuantity(sample) ?? "—"}
      />
    </>
  );
}

/** The surface type and sampled area, for the types that have them. `sample` is the parsed form. */
export default function SurfaceFields({ form, sample }) {
  const surfaceOptions = buildOptions(pick(SURFACE_TYPE_LABELS, getSurfaceTypes(sample)));
  if (surfaceOptions.length === 0 && !hasDimensions(sample)) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Area sampled" />
      <Card>
        {surfaceOptions.length > 0 && (
          <ChoiceField
            label="Surface"
            isRequired
            options={surfaceOptions}
            {...form.getField("surfaceType")}
          />
        )}
        {hasDimensions(sample) && <DimensionFields form={form} sample={sample} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets use the gaps between the card's children.
  sizes: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginVertical: -SPACING.md,
  },
});
