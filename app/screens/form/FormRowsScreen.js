import { useState } from "react";

import AnswerRow from "../../../components/template/AnswerRow";
import RowDraftBanner from "../../../components/template/RowDraftBanner";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import NoMatchState from "../../../components/ui/NoMatchState";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import SearchBar from "../../../components/ui/SearchBar";
import { formatInlineLabel } from "../../../domain/forms/formatAnswer";
import { searchAnswerRows } from "../../../domain/forms/rows";
import { useAnswerRows } from "../../../hooks/useAnswers";
import { formatCount, joinParts } from "../../../utils/format";

export default function FormRowsScreen({ navigation, route }) {
  const { inspectionId, sectionKey } = route.params;
  const { section, rows, siteName, isEditable, isLoading } = useAnswerRows({
    inspectionId,
    sectionKey,
  });
  const [query, setQuery] = useState("");

  if (!section) {
    return <RecordFallbackScreen noun="inspection" isLoading={isLoading} />;
  }

  function openRow(rowId) {
    navigation.navigate("FormRowEditor", { inspectionId, sectionKey, rowId });
  }

  const emptyState =
    rows.length > 0 ? (
      <NoMatchState noun="entries" onClear={() => setQuery("")} />
    ) : (
      <EmptyState
        icon="list-outline"
        title="No entries yet"
        message="Each one you add is listed here."
      />
    );

  return (
    <Screen
      title={section.title}
      subtitle={joinParts([formatCount(rows.length, "entry", "entries"), siteName])}
      isScrollable={false}
      footer={
        isEditable && (
          <Button
            icon="add"
            title={`Add ${formatInlineLabel(section.rowLabel)}`}
            onPress={() => openRow()}
          />
        )
      }
    >
      <CardList
        rows={searchAnswerRows(rows, query)}
        renderRow={(row) => (
          <AnswerRow section={section} row={row} onPress={() => openRow(row.id)} />
        )}
        header={
          <>
            <SearchBar value={query} onChange={setQuery} placeholder="Number, location or value" />
            {isEditable && (
              <RowDraftBanner
                inspectionId={inspectionId}
                section={section}
                rows={rows}
                onContinue={() => openRow()}
              />
            )}
          </>
        }
        empty={emptyState}
      />
    </Screen>
  );
}
