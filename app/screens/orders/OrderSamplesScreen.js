import DraftSampleList from "../../../components/orders/DraftSampleList";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { MAX_SAMPLES_PER_ORDER } from "../../../domain/limits";
import { resetSelection, setSelection } from "../../../domain/orders/orderDraft";
import { useOrderDraft } from "../../../hooks/useOrderDraft";

export default function OrderSamplesScreen({ navigation, route }) {
  const orderDraft = useOrderDraft(route.params.inspectionId);
  const { inspection, isLoading, draft, saveDraft, items, sampleLines } = orderDraft;

  if (isLoading || !inspection) {
    return <RecordFallbackScreen noun="inspection" isLoading={isLoading} />;
  }

  const canSelectMore =
    sampleLines.length < MAX_SAMPLES_PER_ORDER &&
    items.some((item) => item.isSupported && !item.isSelected);
  const footer = (
    <ButtonRow>
      <Button
        title={canSelectMore ? "Select all" : "Select none"}
        variant="secondary"
        onPress={() =>
          saveDraft(canSelectMore ? resetSelection(draft) : setSelection(draft, items, false))
        }
      />
      <Button title="Done" onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen
      title="Samples to order"
      subtitle={orderDraft.siteName}
      isScrollable={false}
      footer={footer}
    >
      <DraftSampleList orderDraft={orderDraft} />
    </Screen>
  );
}
