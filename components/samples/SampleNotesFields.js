import { hasPump } from "../../domain/samples/types";
import TextField from "../form/TextField";
import TimeField from "../form/TimeField";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";
import CassetteField from "./CassetteField";

export default function SampleNotesFields({ form, samples }) {
  const { values, getField } = form;
  return (
    <>
      <SectionHeader title="Details" />
      <Card>
        {values.type === "air" && (
          <CassetteField
            sampleId={values.id}
            samples={samples}
            {...getField("cassetteSerialNumber")}
          />
        )}
        {!hasPump(values) && (
          <TimeField label="Collected" placeholder="When you save" {...getField("collectedAt")} />
        )}
        <TextField label="Notes" multiline {...getField("notes")} />
      </Card>
    </>
  );
}
