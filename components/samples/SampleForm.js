import { useNavigation } from "@react-navigation/native";

import { useServices } from "../../context/ServicesContext";
import { parseSampleValues } from "../../domain/samples/sampleForm";
import { getSampleTitle, hasPump } from "../../domain/samples/types";
import { useSampleForm } from "../../hooks/useSampleForm";
import { useSampleActions } from "../../hooks/useSamples";
import SamplePhotos from "../photos/SamplePhotos";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import DeleteButton from "../ui/DeleteButton";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import PumpFields from "./PumpFields";
import RestoredDraftBanner from "./RestoredDraftBanner";
import SampleIdentityFields from "./SampleIdentityFields";
import SampleNotesFields from "./SampleNotesFields";
import SurfaceFields from "./SurfaceFields";

function DeleteSampleButton({ sample }) {
  const navigation = useNavigation();
  const { deleteSample } = useSampleActions();

  function handleDelete() {
    navigation.goBack();
    return deleteSample(sample);
  }

  return (
    <DeleteButton
      noun="sample"
      message={`${sample.sampleCode} (${getSampleTitle(sample)}) will be removed for everyone. Its photos stay in the inspection.`}
      onDelete={handleDelete}
    />
  );
}

/** Edits `storedSample`, or a new sample without one. The other props go to `useSampleForm`. */
export default function SampleForm({ siteName, ...formOptions }) {
  const { inspection, storedSample, samples, areas } = formOptions;
  const navigation = useNavigation();
  const { decimalSeparator } = useServices();
  const form = useSampleForm({ ...formOptions, onDone: navigation.goBack });
  const sample = parseSampleValues(form.values, decimalSeparator);

  async function openCamera() {
    // Photos refer to the sample's ID, which only the draft keeps until the first save.
    await form.saveDraft();
    const { id: sampleId, sampleCode } = sample;
    navigation.navigate("Camera", { inspectionId: inspection.id, sampleId, sampleCode });
  }

  return (
    <Screen
      isEditor
      title={storedSample ? "Edit sample" : "New sample"}
      subtitle={siteName}
      headerBadge={null}
      headerAction={<IconButton icon="camera-outline" label="Take a photo" onPress={openCamera} />}
      submitCount={form.submitCount}
      recordId={sample.id}
      footer={
        <ButtonRow>
          <Button
            title="Save"
            variant={storedSample ? "primary" : "secondary"}
            onPress={form.submit}
          />
          {!storedSample && (
            <Button title="Save & next" onPress={() => form.submit({ shouldContinue: true })} />
          )}
        </ButtonRow>
      }
    >
      <RestoredDraftBanner form={form} code={sample.sampleCode} />
      <SampleIdentityFields form={form} inspection={inspection} samples={samples} areas={areas} />
      {hasPump(sample) && <PumpFields form={form} sample={sample} inspection={inspection} />}
      <SurfaceFields form={form} sample={sample} />
      <SampleNotesFields form={form} samples={samples} />
      <SamplePhotos inspectionId={inspection.id} sampleId={sample.id} />
      {storedSample && <DeleteSampleButton sample={storedSample} />}
    </Screen>
  );
}
