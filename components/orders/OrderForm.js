import { useNavigation } from "@react-navigation/native";
import pick from "lodash/pick";
import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { TURNAROUND_LABELS } from "../../domain/orders/labels";
import { canUsePositiveStop, setLab } from "../../domain/orders/orderDraft";
import { validateOrder } from "../../domain/orders/validateOrder";
import { hasErrors } from "../../domain/validation";
import { buildOptions, formatCount } from "../../utils/format";
import FieldError from "../form/FieldError";
import SwitchField from "../form/SwitchField";
import TextField from "../form/TextField";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Screen from "../ui/Screen";
import SectionHeader from "../ui/SectionHeader";
import SegmentedControl from "../ui/SegmentedControl";
import UnsavedBanner from "../ui/UnsavedBanner";
import DraftSampleList from "./DraftSampleList";
import LabField from "./LabField";
import SignatureField from "./SignatureField";

const TURNAROUND_OPTIONS = buildOptions(TURNAROUND_LABELS);
// Correcting one of these voids a signature, so they are checked before signing.
const SIGNED_FIELDS = ["labId", "sampleLines", "unsavedSamples"];
const ALL_FIELDS = [...SIGNED_FIELDS, "signatureImageKey", "notes"];

/** `validateFields(names)` shows those fields' errors and returns whether they are valid. */
function useOrderErrors({ draft, inspection, lab, sampleLines, signature, unsavedSamples }) {
  const { haptics } = useServices();
  const [validation, setValidation] = useState({ attemptCount: 0, fieldNames: [] });
  const allErrors = validateOrder(
    {
      ...draft,
      specialty: inspection.specialty,
      sampleLines,
      signatureImageKey: signature?.imageKey,
    },
    lab,
  );
  if (unsavedSamples.length > 0) {
    const samplesText = formatCount(unsavedSamples.length, "sample");
    allErrors.unsavedSamples = `Save or discard the changes to ${samplesText}`;
  }

  function validateFields(fieldNames) {
    setValidation({ attemptCount: validation.attemptCount + 1, fieldNames });
    const isValid = !hasErrors(pick(allErrors, fieldNames));
    if (!isValid) {
      haptics.notifyError();
    }
    return isValid;
  }

  return {
    errors: pick(allErrors, validation.fieldNames),
    submitCount: validation.attemptCount,
    validateFields,
  };
}

export default function OrderForm({ orderDraft, onSubmit }) {
  const navigation = useNavigation();
  const { draft, saveDraft, lab, sampleLines } = orderDraft;
  const { errors, submitCount, validateFields } = useOrderErrors(orderDraft);
  const routeParams = { inspectionId: orderDraft.inspection.id };
  const submitTitle =
    sampleLines.length > 0 ? `Submit ${formatCount(sampleLines.length, "sample")}` : "Submit";

  function getField(name) {
    return { value: draft[name], onChange: (value) => saveDraft({ ...draft, [name]: value }) };
  }

  function handleSign() {
    if (validateFields(SIGNED_FIELDS)) {
      navigation.navigate("Signature", routeParams);
    }
  }

  async function handleSubmit() {
    if (validateFields(ALL_FIELDS)) {
      await onSubmit();
    }
  }

  return (
    <Screen
      isEditor
      title="New order"
      subtitle={orderDraft.siteName}
      submitCount={submitCount}
      footer={<Button title={submitTitle} onPress={handleSubmit} />}
    >
      <LabField
        lab={lab}
        labs={orderDraft.availableLabs}
        error={errors.labId}
        onChange={(labId) => saveDraft(setLab(draft, lab, labId))}
      />
      <DraftSampleList
        orderDraft={orderDraft}
        error={errors.sampleLines}
        onShowAll={() => navigation.navigate("OrderSamples", routeParams)}
      />
      <FieldError message={errors.unsavedSamples} />
      {orderDraft.unsavedSamples.map(({ id: sampleId, sampleCode }) => (
        <UnsavedBanner
          key={sampleId}
          name={sampleCode}
          isStored
          onContinue={() => navigation.navigate("SampleEditor", { ...routeParams, sampleId })}
        />
      ))}
      {orderDraft.warnings.map((message) => (
        <Banner key={message} message={message} />
      ))}
      {canUsePositiveStop(sampleLines) && (
        <Card>
          <SwitchField
            label="Positive stop"
            hint="The lab skips the rest of an area after its first positive sample."
            {...getField("isPositiveStop")}
          />
        </Card>
      )}
      <SectionHeader title="Turnaround" />
      <SegmentedControl
        label="Turnaround"
        options={TURNAROUND_OPTIONS}
        {...getField("turnaround")}
      />
      <SignatureField
        signature={orderDraft.signature}
        isOutdated={orderDraft.isSignatureOutdated}
        error={errors.signatureImageKey}
        onPress={handleSign}
      />
      <TextField label="Notes for the lab" multiline error={errors.notes} {...getField("notes")} />
    </Screen>
  );
}
