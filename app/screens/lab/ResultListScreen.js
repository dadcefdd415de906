import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";

import ResultEntryRow from "../../../components/lab/ResultEntryRow";
import StaleDraftBanner from "../../../components/lab/StaleDraftBanner";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import CardList from "../../../components/ui/CardList";
import IconButton from "../../../components/ui/IconButton";
import ProgressBar from "../../../components/ui/ProgressBar";
import Screen from "../../../components/ui/Screen";
import { useResultDraft } from "../../../context/ResultDraftContext";
import { useServices } from "../../../context/ServicesContext";
import { hasSingleValue } from "../../../domain/results/resultDraft";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useResultInputFocus } from "../../../hooks/useResultInputFocus";
import { formatCount } from "../../../utils/format";

// Keeps the Next key's target mounted beyond the six stopped samples of a large area.
const DRAW_DISTANCE = 1000;
const ENTRY_HINT =
  "Type a number, <5, ND or trace. Tap a sample to add findings or a comment. Your work is kept as a draft.";

function DiscardDraftButton({ onDiscarded }) {
  const { order, discardDraft } = useResultDraft();

  const handlePress = useConfirmedAction({
    title: "Discard this draft?",
    message: `Everything entered for ${order.number} and not yet posted will be removed.`,
    confirmTitle: "Discard",
    isDestructive: true,
    async onConfirm() {
      await discardDraft();
      onDiscarded();
    },
  });

  return <IconButton icon="trash-outline" label="Discard draft" size={22} onPress={handlePress} />;
}

function EntryProgress({ evaluations }) {
  const enteredCount = evaluations.filter(({ result }) => result !== null).length;

  return (
    <>
      <AppText variant="detail" color="mutedText" isTabular>
        {`${enteredCount} of ${formatCount(evaluations.length, "sample")} entered`}
      </AppText>
      <ProgressBar label="Samples entered" progress={enteredCount / evaluations.length} />
    </>
  );
}

function EntryList({ listRef, isSubmitted }) {
  const navigation = useNavigation();
  const { order, draft, evaluations, updateInput } = useResultDraft();
  const { registerInput, focusNextInput } = useResultInputFocus(listRef, evaluations);
  const lastInputEvaluation = evaluations.findLast(hasSingleValue);
  const openSample = useCallback(
    (sampleId) => {
      Keyboard.dismiss();
      navigation.navigate("SampleResult", { sampleId });
    },
    [navigation],
  );

  return (
    <CardList
      ref={listRef}
      hasFields
      drawDistance={DRAW_DISTANCE}
      rows={evaluations}
      getRowKey={({ line }) => line.sampleId}
      header={
        <>
          <StaleDraftBanner draft={draft} order={order} />
          <AppText variant="detail" color="mutedText">
            {ENTRY_HINT}
          </AppText>
        </>
      }
      renderRow={(evaluation) => (
        // The key stops a recycled cell from carrying its focus over to another sample.
        <ResultEntryRow
          key={evaluation.line.sampleId}
          evaluation={evaluation}
          inspectionNumber={order.inspectionNumber}
          isSubmitted={isSubmitted}
          isLastInput={evaluation === lastInputEvaluation}
          onInputMount={registerInput}
          onChangeInput={updateInput}
          onNext={focusNextInput}
          onOpen={openSample}
        />
      )}
    />
  );
}

export default function ResultListScreen({ navigation }) {
  const { order, evaluations } = useResultDraft();
  const { haptics } = useServices();
  const listRef = useRef(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleReview() {
    Keyboard.dismiss();
    const errorIndex = evaluations.findIndex(({ error }) => error !== null);
    if (errorIndex === -1) {
      navigation.navigate("ResultReview");
      return;
    }
    haptics.notifyError();
    setIsSubmitted(true);
    listRef.current.scrollToIndex({ index: errorIndex, animated: true });
  }

  return (
    <Screen
      title={order.revision > 0 ? "Amend results" : "Enter results"}
      subtitle={order.number}
      headerBadge={null}
      headerAction={<DiscardDraftButton onDiscarded={navigation.goBack} />}
      isScrollable={false}
      toolbar={<EntryProgress evaluations={evaluations} />}
      footer={
        <ButtonRow>
          <Button
            title="Import CSV"
            variant="secondary"
            onPress={() => navigation.navigate("ResultImport")}
          />
          <Button title="Review" onPress={handleReview} />
        </ButtonRow>
      }
    >
      <EntryList listRef={listRef} isSubmitted={isSubmitted} />
    </Screen>
  );
}
