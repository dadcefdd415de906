import { SAMPLE_CONDITION_LABELS } from "../../domain/orders/labels";
import { getShortSampleCode } from "../../domain/samples/codes";
import { formatCount } from "../../utils/format";
import Banner from "../ui/Banner";

/** Returns lines such as "Damaged: samples 02, 07". */
function describeProblems({ sampleLines, sampleConditions, inspectionNumber }) {
  return Object.entries(SAMPLE_CONDITION_LABELS).flatMap(([condition, label]) => {
    const codes = sampleLines
      .filter((line) => sampleConditions[line.sampleId] === condition)
      .map((line) => getShortSampleCode(line.sampleCode, inspectionNumber));
    const noun = codes.length === 1 ? "sample" : "samples";
    return codes.length > 0 ? [`${label}: ${noun} ${codes.join(", ")}`] : [];
  });
}

export default function ReceiptProblems({ order }) {
  const problemCount = Object.keys(order.sampleConditions).length;

  if (problemCount === 0) {
    return null;
  }
  return (
    <Banner
      title={`The lab flagged ${formatCount(problemCount, "sample")} on receipt`}
      message={describeProblems(order).join("\n")}
    />
  );
}
