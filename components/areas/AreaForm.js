import { useNavigation } from "@react-navigation/native";

import { useFeedback } from "../../context/FeedbackContext";
import { useServices } from "../../context/ServicesContext";
import {
  buildAreaValues,
  parseAreaValues,
  validateAreaValues,
} from "../../domain/homogeneousAreaForm";
import { suggestAreaCode } from "../../domain/homogeneousAreas";
import { useChildForm } from "../../hooks/useChildForm";
import { useHomogeneousAreaActions } from "../../hooks/useHomogeneousAreas";
import RestoredDraftBanner from "../samples/RestoredDraftBanner";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import DeleteButton from "../ui/DeleteButton";
import Screen from "../ui/Screen";
import AreaFields from "./AreaFields";

function DeleteAreaButton({ area }) {
  const navigation = useNavigation();
  const { deleteArea } = useHomogeneousAreaActions();

  function handleDelete() {
    navigation.goBack();
    return deleteArea(area);
  }

  return (
    <DeleteButton
      noun="area"
      message={`${area.code} (${area.description}) will be removed for everyone. Its samples stay in the inspection.`}
      onDelete={handleDelete}
    />
  );
}

/** Edits `storedArea`, or a new area without one. */
export default function AreaForm({ inspectionId, siteName, storedArea, areas, childDrafts }) {
  const navigation = useNavigation();
  const { decimalSeparator } = useServices();
  const { showSuccess } = useFeedback();
  const { saveArea } = useHomogeneousAreaActions();

  function handleSaved(savedArea, { shouldSample } = {}) {
    showSuccess(`${savedArea.code} saved`);
    if (!shouldSample) {
      navigation.goBack();
      return;
    }
    // Returns to the sample editor that opened this screen, or else replaces this screen with one.
    const params = { inspectionId, homogeneousAreaId: savedArea.id };
    navigation.popTo("SampleEditor", params, { merge: true });
  }

  const form = useChildForm({
    childDrafts,
    rows: areas,
    rowId: storedArea?.id,
    suggestFields: () => ({ code: suggestAreaCode(areas) }),
    buildValues: (row) => buildAreaValues(row, decimalSeparator),
    validate: (values) => validateAreaValues(values, { decimalSeparator, areas }),
    saveValues: (values) =>
      saveArea({ ...parseAreaValues(values, decimalSeparator), inspectionId }),
    onSaved: handleSaved,
  });
  const area = parseAreaValues(form.values, decimalSeparator);

  return (
    <Screen
      isEditor
      title={storedArea ? "Edit area" : "New area"}
      subtitle={siteName}
      headerBadge={null}
      submitCount={form.submitCount}
      footer={
        <ButtonRow>
          <Button
            title="Save"
            variant={area.isAssumed ? "primary" : "secondary"}
            onPress={form.submit}
          />
          {!area.isAssumed && (
            <Button title="Save & sample" onPress={() => form.submit({ shouldSample: true })} />
          )}
        </ButtonRow>
      }
    >
      <RestoredDraftBanner form={form} code={area.code} />
      <AreaFields form={form} area={area} />
      {storedArea && <DeleteAreaButton area={storedArea} />}
    </Screen>
  );
}
