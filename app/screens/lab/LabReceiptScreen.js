import pickBy from "lodash/pickBy";
import { useState } from "react";

import TextField from "../../../components/form/TextField";
import LabSampleRow from "../../../components/lab/LabSampleRow";
import ActionSheet from "../../../components/ui/ActionSheet";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import CardList from "../../../components/ui/CardList";
import DetailRow from "../../../components/ui/DetailRow";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useSession } from "../../../context/SessionContext";
import { SAMPLE_CONDITION_LABELS } from "../../../domain/orders/labels";
import { validateReceipt } from "../../../domain/results/validateReceipt";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useForm } from "../../../hooks/useForm";
import { useLabOrderActions } from "../../../hooks/useLabOrders";
import { useNow } from "../../../hooks/useNow";
import { useOrder } from "../../../hooks/useOrders";
import { formatRelativeDateTime } from "../../../utils/format";

const INITIAL_VALUES = { receivedNote: "", sampleConditions: {} };

const CONDITION_OPTIONS = [
  { condition: null, title: "In good condition", icon: "checkmark-circle-outline" },
  { condition: "damaged", title: SAMPLE_CONDITION_LABELS.damaged, icon: "warning-outline" },
  {
    condition: "not_received",
    title: SAMPLE_CONDITION_LABELS.not_received,
    icon: "help-circle-outline",
  },
];

function ReceiptHeader({ form, sampleCount }) {
  const { member } = useSession();
  const now = useNow();

  return (
    <>
      <Card>
        <DetailRow label="Received by" value={member.displayName} />
        <DetailRow label="Time" value={formatRelativeDateTime(now, now)} />
        <TextField
          label="Condition note"
          hint="The inspector sees this note. For example: seal intact."
          multiline
          {...form.getField("receivedNote")}
        />
      </Card>
      <SectionHeader title={`Samples · ${sampleCount}`} />
      <AppText variant="detail" color="mutedText">
        Tap any sample that is damaged or missing.
      </AppText>
    </>
  );
}

function LabReceipt({ order }) {
  const { markReceived } = useLabOrderActions(order.id);
  const [selectedLine, setSelectedLine] = useState(null);
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: validateReceipt,
    onSubmit: handleSubmit,
  });
  const closeEditor = useCloseEditor(form.isDirty);
  const { sampleConditions } = form.values;

  async function handleSubmit(receipt) {
    await markReceived(receipt);
    closeEditor("Order received");
  }

  function setCondition(condition) {
    form.setValue(
      "sampleConditions",
      pickBy({ ...sampleConditions, [selectedLine.sampleId]: condition }),
    );
  }

  return (
    <Screen
      title="Receive order"
      subtitle={order.number}
      isEditor
      isScrollable={false}
      footer={<Button title="Confirm receipt" onPress={form.submit} />}
    >
      <CardList
        hasFields
        rows={order.sampleLines}
        getRowKey={(line) => line.sampleId}
        renderRow={(line) => (
          <LabSampleRow
            line={line}
            condition={sampleConditions[line.sampleId]}
            onPress={() => setSelectedLine(line)}
          />
        )}
        header={<ReceiptHeader form={form} sampleCount={order.sampleLines.length} />}
      />
      <ActionSheet
        isVisible={selectedLine !== null}
        title={selectedLine?.sampleCode}
        actions={CONDITION_OPTIONS.map(({ condition, title, icon }) => ({
          title,
          icon,
          onPress: () => setCondition(condition),
        }))}
        onClose={() => setSelectedLine(null)}
      />
    </Screen>
  );
}

export default function LabReceiptScreen({ route }) {
  const { order, isLoading } = useOrder(route.params.orderId);
  return order ? (
    <LabReceipt order={order} />
  ) : (
    <RecordFallbackScreen noun="order" isLoading={isLoading} />
  );
}
