import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import FieldError from "../../../components/form/FieldError";
import SelectField from "../../../components/form/SelectField";
import TextField from "../../../components/form/TextField";
import FindingEditor from "../../../components/lab/FindingEditor";
import LabSampleRow from "../../../components/lab/LabSampleRow";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Card from "../../../components/ui/Card";
import Chip from "../../../components/ui/Chip";
import ListCard from "../../../components/ui/ListCard";
import Screen from "../../../components/ui/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useResultDraft } from "../../../context/ResultDraftContext";
import {
  addAnalyteInput,
  addBlankInput,
  getUnusedAnalytes,
} from "../../../domain/results/findingInputs";
import { DISPOSITION_LABELS, isBulkAsbestosMethod } from "../../../domain/results/findings";
import { formatLineTitle } from "../../../domain/results/formatSampleLine";
import { useOrder } from "../../../hooks/useOrders";
import { SPACING } from "../../../styles/theme";
import { buildOptions, joinParts } from "../../../utils/format";

const DISPOSITION_OPTIONS = buildOptions(DISPOSITION_LABELS);

function FindingEditors({ evaluation: { line, entry, inputErrors } }) {
  const { sampleId, method } = line;
  const { updateEntry, updateInput } = useResultDraft();
  const { confirmAction } = useFeedback();
  const [autoFocusIndex, setAutoFocusIndex] = useState(null);
  const setInputs = (inputs) => updateEntry(sampleId, () => ({ inputs }));

  const handleRemove = useCallback(
    async (inputIndex, { layer, analyte, text }) => {
      const confirmation = {
        title: "Remove this finding?",
        message: joinParts([layer, analyte, text]),
        confirmTitle: "Remove",
        isDestructive: true,
      };
      if (text === "" || (await confirmAction(confirmation))) {
        updateEntry(sampleId, ({ inputs }) => ({
          inputs: inputs.filter((input, index) => index !== inputIndex),
        }));
      }
    },
    [confirmAction, sampleId, updateEntry],
  );

  function handleAddAnalyte(analyte) {
    setInputs(addAnalyteInput(entry.inputs, analyte, method));
    setAutoFocusIndex(entry.inputs.length);
  }

  return (
    <>
      {entry.inputs.map((input, index) => (
        <FindingEditor
          key={index}
          line={line}
          input={input}
          inputIndex={index}
          error={inputErrors[index] ?? null}
          hasAutoFocus={index === autoFocusIndex}
          onChangeInput={updateInput}
          onRemove={entry.inputs.length > 1 ? handleRemove : null}
        />
      ))}
      <View style={styles.suggestions}>
        {getUnusedAnalytes(entry.inputs, method).map((analyte) => (
          <Chip
            key={analyte}
            label={analyte}
            aria-label={`Add ${analyte}`}
            icon="add"
            onPress={() => handleAddAnalyte(analyte)}
          />
        ))}
      </View>
      <Button
        title={isBulkAsbestosMethod(method) ? "Add layer" : "Add finding"}
        variant="secondary"
        icon="add"
        onPress={() => setInputs(addBlankInput(entry.inputs, method))}
      />
    </>
  );
}

function SampleResultFields({ sampleIndex }) {
  const { evaluations, updateEntry } = useResultDraft();
  const evaluation = evaluations[sampleIndex];
  const { line, entry, result, error, inputErrors, isBlank } = evaluation;
  const { sampleId } = line;
  const sampleError = isBlank || inputErrors.length > 0 ? null : error;
  const handleDispositionChange = useCallback(
    (disposition) => updateEntry(sampleId, () => ({ disposition })),
    [sampleId, updateEntry],
  );
  const handleCommentChange = useCallback(
    (comment) => updateEntry(sampleId, () => ({ comment })),
    [sampleId, updateEntry],
  );
  return (
    <>
      <Card>
        <SelectField
          label="Status"
          hint={
            isBlank && result !== null && "Left blank, this sample is reported as a positive stop."
          }
          options={DISPOSITION_OPTIONS}
          isClearable={false}
          value={entry.disposition}
          onChange={handleDispositionChange}
        />
        <FieldError message={sampleError} />
      </Card>
      {entry.disposition === "analyzed" && <FindingEditors evaluation={evaluation} />}
      <Card>
        <TextField label="Comment" multiline value={entry.comment} onChange={handleCommentChange} />
      </Card>
    </>
  );
}

// Reads the order and not the draft, so that a keystroke does not re-render the header and footer.
export default function SampleResultScreen({ navigation, route }) {
  const { orderId, sampleId } = route.params;
  const { order } = useOrder(orderId);
  const sampleIndex = order.sampleLines.findIndex((line) => line.sampleId === sampleId);
  const line = order.sampleLines[sampleIndex];
  const nextLine = order.sampleLines[sampleIndex + 1];
  return (
    <Screen
      key={sampleId}
      title={formatLineTitle(line, order.inspectionNumber)}
      subtitle={`Sample ${sampleIndex + 1} of ${order.sampleLines.length}`}
      headerBadge={null}
      footer={
        <ButtonRow>
          <Button
            title="Done"
            variant={nextLine ? "secondary" : "primary"}
            onPress={navigation.goBack}
          />
          {nextLine && (
            <Button
              title="Next sample"
              onPress={() => navigation.setParams({ sampleId: nextLine.sampleId })}
            />
          )}
        </ButtonRow>
      }
    >
      <ListCard>
        <LabSampleRow line={line} condition={order.sampleConditions[sampleId]} />
      </ListCard>
      <SampleResultFields sampleIndex={sampleIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets supply the vertical spacing.
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginVertical: -6,
  },
});
