import { SAMPLE_CONDITION_LABELS } from "../../domain/orders/labels";
import { formatLineDetails } from "../../domain/results/formatSampleLine";
import { getSampleTitle } from "../../domain/samples/types";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

/** Leads with the full sample code, which is what the lab reads on the container. */
export default function LabSampleRow({ line, condition, ...rowProps }) {
  const cassetteText = line.cassetteSerialNumber && `Cassette ${line.cassetteSerialNumber}`;
  return (
    <ListRow
      title={line.sampleCode}
      subtitle={joinParts([getSampleTitle(line), formatLineDetails(line), cassetteText])}
      chip={condition && <Chip label={SAMPLE_CONDITION_LABELS[condition]} tone="danger" />}
      {...rowProps}
    >
      <AppText variant="detail" weight="medium" color="mutedText">
        {line.analysisName}
      </AppText>
    </ListRow>
  );
}
