import {
  AREA_CONDITION_LABELS,
  isSampledBySize,
  MATERIAL_CLASS_LABELS,
  QUANTITY_UNIT_LABELS,
} from "../../domain/homogeneousAreas";
import { buildOptions } from "../../utils/format";
import ChoiceField from "../form/ChoiceField";
import FieldRow from "../form/FieldRow";
import NumberField from "../form/NumberField";
import SelectField from "../form/SelectField";
import SwitchField from "../form/SwitchField";
import TextField from "../form/TextField";
import YesNoField from "../form/YesNoField";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";
import MinimumSamplesRow from "./MinimumSamplesRow";

const CLASS_OPTIONS = buildOptions(MATERIAL_CLASS_LABELS);
const UNIT_OPTIONS = buildOptions(QUANTITY_UNIT_LABELS);
const CONDITION_OPTIONS = buildOptions(AREA_CONDITION_LABELS);

/** `area` is the parsed form of `form.values`. */
export default function AreaFields({ form, area }) {
  const { getField } = form;
  return (
    <>
      <Card>
        <TextField
          label="Code"
          isRequired
          autoCapitalize="characters"
          autoCorrect={false}
          {...getField("code")}
        />
        <TextField
          label="Description"
          isRequired
          placeholder="Material, color and texture"
          {...getField("description")}
        />
        <ChoiceField
          label="Class"
          isRequired
          options={CLASS_OPTIONS}
          {...getField("materialClass")}
        />
        <YesNoField label="Friable?" isRequired {...getField("isFriable")} />
        <FieldRow>
          <NumberField
            label="Quantity"
            isRequired={isSampledBySize(area)}
            {...getField("quantity")}
          />
          <SelectField
            label="Unit"
            isClearable={false}
            options={UNIT_OPTIONS}
            {...getField("quantityUnit")}
          />
        </FieldRow>
        <SwitchField
          label="Assumed asbestos"
          hint="Reported as asbestos-containing without samples."
          {...getField("isAssumed")}
        />
        <MinimumSamplesRow area={area} />
      </Card>
      <SectionHeader title="Details" />
      <Card>
        <ChoiceField label="Condition" options={CONDITION_OPTIONS} {...getField("condition")} />
        <TextField
          label="Locations"
          multiline
          placeholder="Every room that has this material"
          {...getField("locations")}
        />
      </Card>
    </>
  );
}
