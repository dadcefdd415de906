import { Fragment, useState } from "react";

import { setAnalysis, setSelection } from "../../domain/orders/orderDraft";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { formatNumber } from "../../utils/format";
import FieldError from "../form/FieldError";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import AnalysisPickerSheet from "./AnalysisPickerSheet";
import DraftSampleRow from "./DraftSampleRow";

const MAX_INLINE_ROW_COUNT = 8;
const COLLAPSED_ROW_COUNT = 3;
const SET_ALL_LABEL = "Set analysis for all";

function getItemKey(item) {
  return item.sample.id;
}

function SampleSummaryCard({ items, renderItem, onShowAll }) {
  const isCollapsed = items.length > MAX_INLINE_ROW_COUNT;
  const visibleItems = isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items;

  return (
    <ListCard>
      {visibleItems.map((item) => (
        <Fragment key={getItemKey(item)}>{renderItem(item)}</Fragment>
      ))}
      {isCollapsed && (
        <Button
          variant="link"
          title={`Show all ${formatNumber(items.length)} samples`}
          onPress={onShowAll}
        />
      )}
    </ListCard>
  );
}

/**
 * The samples of an order draft. With `onShowAll` it is a card that collapses a long list, so that
 * the signature needs little scrolling. Without it, it is a virtualized list.
 */
export default function DraftSampleList({ orderDraft, error, onShowAll }) {
  const { draft, saveDraft, items, inspection } = orderDraft;
  const isNarrowLayout = useIsNarrowLayout();
  const [sheetItems, setSheetItems] = useState(null);
  const selectedItems = items.filter((item) => item.isSelected);
  const hasChoice = selectedItems.some((item) => item.offeredAnalyses.length > 1);
  const actionTitle = isNarrowLayout ? "Set analysis" : SET_ALL_LABEL;

  function renderItem(item) {
    return (
      <DraftSampleRow
        item={item}
        inspectionNumber={inspection.number}
        hasError={Boolean(error)}
        onToggle={(isSelected) => saveDraft(setSelection(draft, [item], isSelected))}
        onChooseAnalysis={() => setSheetItems([item])}
      />
    );
  }

  const header = (
    <SectionHeader
      title={`Samples · ${formatNumber(selectedItems.length)} of ${formatNumber(items.length)}`}
      actionTitle={hasChoice && actionTitle}
      actionLabel={SET_ALL_LABEL}
      onAction={() => setSheetItems(selectedItems)}
    />
  );

  return (
    <>
      {onShowAll ? (
        <>
          {header}
          <FieldError message={error} />
          <SampleSummaryCard items={items} renderItem={renderItem} onShowAll={onShowAll} />
        </>
      ) : (
        <CardList rows={items} getRowKey={getItemKey} renderRow={renderItem} header={header} />
      )}
      {sheetItems && (
        <AnalysisPickerSheet
          items={sheetItems}
          onSelect={(analysisCode) => saveDraft(setAnalysis(draft, sheetItems, analysisCode))}
          onClose={() => setSheetItems(null)}
        />
      )}
    </>
  );
}
