import { SAMPLE_CONDITION_LABELS } from "../../domain/orders/labels";
import { formatLineDetails, formatLineTitle } from "../../domain/results/formatSampleLine";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";
import PagedList from "../ui/PagedList";
import SectionHeader from "../ui/SectionHeader";

const FIRST_PAGE_SAMPLE_COUNT = 5;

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
  return (
    <>
      <SectionHeader title={`Samples · ${order.sampleLines.length}`} />
      <PagedList
        rows={order.sampleLines}
        firstPageSize={FIRST_PAGE_SAMPLE_COUNT}
        renderRow={(line) => <SampleLineRow key={line.sampleId} order={order} line={line} />}
      />
    </>
  );
}
