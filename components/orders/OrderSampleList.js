import { useState } from "react";

import { SAMPLE_CONDITION_LABELS } from "../../domain/orders/labels";
import { formatLineDetails, formatLineTitle } from "../../domain/results/formatSampleLine";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import Sheet from "../ui/Sheet";

const MAX_INLINE_ROW_COUNT = 5;

function SampleLineRow({ order, line }) {
  const condition = order.sampleConditions[line.sampleId];
  return (
    <ListRow
      title={formatLineTitle(line, order.inspectionNumber)}
      subtitle={[formatLineDetails(line), line.analysisName].filter(Boolean).join("\n")}
      chip={condition && <Chip label={SAMPLE_CONDITION_LABELS[condition]} tone="danger" />}
    />
  );
}

export default function OrderSampleList({ order }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { sampleLines } = order;
  const title = `Samples · ${sampleLines.length}`;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {sampleLines.slice(0, MAX_INLINE_ROW_COUNT).map((line) => (
          <SampleLineRow key={line.sampleId} order={order} line={line} />
        ))}
        {sampleLines.length > MAX_INLINE_ROW_COUNT && (
          <Button
            variant="link"
            title={`Show all ${sampleLines.length} samples`}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListCard>
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <CardList
          rows={sampleLines}
          getRowKey={(line) => line.sampleId}
          renderRow={(line) => <SampleLineRow order={order} line={line} />}
        />
      </Sheet>
    </>
  );
}
