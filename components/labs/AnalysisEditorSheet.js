import { useFeedback } from "../../context/FeedbackContext";
import { ANALYSIS_METHOD_LABELS, normalizeAnalysis, validateAnalysis } from "../../domain/labs";
import { SAMPLE_TYPE_LABELS } from "../../domain/samples/types";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { useForm } from "../../hooks/useForm";
import { buildOptions } from "../../utils/format";
import FieldRow from "../form/FieldRow";
import MultiSelectField from "../form/MultiSelectField";
import SelectField from "../form/SelectField";
import TextField from "../form/TextField";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import Sheet from "../ui/Sheet";

const SPECIALTY_OPTIONS = buildOptions(SPECIALTY_LABELS);
const SAMPLE_TYPE_OPTIONS = buildOptions(SAMPLE_TYPE_LABELS);
const METHOD_OPTIONS = buildOptions(ANALYSIS_METHOD_LABELS);

const DISCARD_CONFIRMATION = {
  title: "Discard this edit?",
  message: "Your changes to this analysis won't be applied.",
  confirmTitle: "Discard",
  cancelTitle: "Keep editing",
  isDestructive: true,
};

function AnalysisFields({ form }) {
  return (
    <Card>
      <TextField label="Analysis name" isRequired {...form.getField("name")} />
      <FieldRow>
        <TextField
          label="Code"
          isRequired
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getField("code")}
        />
        <TextField
          label="Default unit"
          isLastInput
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getField("defaultUnit")}
        />
      </FieldRow>
      <SelectField
        label="Specialty"
        isRequired
        isClearable={false}
        options={SPECIALTY_OPTIONS}
        {...form.getField("specialty")}
      />
      <MultiSelectField
        label="Sample types"
        hint="With none selected, it's offered for any sample."
        options={SAMPLE_TYPE_OPTIONS}
        {...form.getField("sampleTypes")}
      />
      <SelectField
        label="Read results as"
        placeholder="Plain values"
        hint="Sets how results are shown and which limit they're compared with."
        options={METHOD_OPTIONS}
        {...form.getField("method")}
      />
    </Card>
  );
}

/** Edits one analysis of an unsaved lab. It is open while mounted; a new one has no `onRemove`. */
export default function AnalysisEditorSheet({
  analysis,
  otherAnalyses,
  onSave,
  onRemove,
  onClose,
}) {
  const { confirmAction } = useFeedback();
  const form = useForm({
    initialValues: analysis,
    validate: (values) => validateAnalysis(values, otherAnalyses),
    onSubmit: (values) => onSave(normalizeAnalysis(values)),
  });

  async function handleClose() {
    if (!form.isDirty || (await confirmAction(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={onRemove ? "Edit analysis" : "New analysis"}
      onClose={handleClose}
      footer={
        <ButtonRow>
          {onRemove && <Button title="Remove" variant="danger" onPress={onRemove} />}
          <Button title={onRemove ? "Apply" : "Add to lab"} onPress={form.submit} />
        </ButtonRow>
      }
    >
      <AnalysisFields form={form} />
    </Sheet>
  );
}
