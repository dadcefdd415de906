import lowerFirst from "lodash/lowerFirst";

import { formatAddressInline } from "../../domain/orders/shippingLabel";
import { formatResultLines } from "../../domain/results/formatFinding";
import { getSampleTitle } from "../../domain/samples/types";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { formatCount, formatDate } from "../../utils/format";
import { buildSafeName } from "../fileNames";
import { LETTER_PAGE, renderDocument } from "../html";
import { describeLetterhead, formatLicense } from "../letterhead";
import { buildSampleEntries } from "../sampleEntries";
import { describeOverview } from "./overview";
import {
  describeAreas,
  describeForm,
  describeOrders,
  describePhotoRows,
  describeSamples,
  describeSporeChart,
} from "./sections";
import { REPORT_PARTIALS } from "./template";

export function getReportName(specialty) {
  const subject = specialty === "other" ? "Environmental" : SPECIALTY_LABELS[specialty];
  return `${subject} inspection report`;
}

function describeScope({ organization, inspection, siteName }, sampleCount) {
  const inspector = `${inspection.inspectorName} of ${organization.name}`;
  const sampleText = sampleCount === 0 ? "no samples" : formatCount(sampleCount, "sample");
  return `${inspector} inspected ${siteName} on ${formatDate(inspection.date)} and collected ${sampleText}.`;
}

function isNotable(interpretation) {
  return interpretation?.outcome === "exceeds" || interpretation?.isReportable;
}

/** Lists each area that is not negative, and each notable result of a sample outside any area. */
function listHighlights(areas, entries) {
  const hasResults = entries.some((entry) => entry.interpretation);
  const areaTexts = areas
    .filter(({ status }) => (hasResults ? status !== "negative" : status === "assumed"))
    .map(({ area, label }) => `${area.description} (${area.code}): ${lowerFirst(label)}`);
  const sampleTexts = entries
    .filter((entry) => isNotable(entry.interpretation) && !entry.homogeneousArea)
    .map(({ sample, interpretation: { result, limit, note } }) => {
      const subject = `${getSampleTitle(sample)} (${sample.sampleCode})`;
      return `${subject}: ${formatResultLines(result).join("; ")}. ${note ?? `${limit.text}.`}`;
    });
  return [...areaTexts, ...sampleTexts];
}

/**
 * Returns the HTML of an inspection report. `record` is an InspectionRecord. `imagesByPhotoId`
 * maps a photo's ID to a base64 JPEG; a photo without an entry is reported as missing.
 */
export function buildReportHtml({ record, imagesByPhotoId, now }) {
  const { organization, inspection, template, photos } = record;
  const entries = buildSampleEntries(record);
  const areas = describeAreas(record.homogeneousAreas, entries);
  const missingPhotoCount = photos.filter((photo) => !imagesByPhotoId.has(photo.id)).length;
  const overview = describeOverview({ inspection, template, entries, missingPhotoCount });
  const reportName = getReportName(inspection.specialty);

  return renderDocument({
    title: `${reportName} ${inspection.number}`,
    page: LETTER_PAGE,
    partials: REPORT_PARTIALS,
    view: {
      ...describeLetterhead(organization),
      ...overview,
      ...describeForm(template, inspection.answers),
      ...describeSamples(entries),
      documentName: "Inspection report",
      documentReference: inspection.number,
      // The footer is a CSS string, where HTML escaping does not apply.
      footerText: buildSafeName([
        overview.stageLabel?.toUpperCase(),
        reportName,
        inspection.number,
      ]),
      reportName,
      siteName: record.siteName,
      siteAddress: formatAddressInline(record.siteAddress),
      inspectionDate: formatDate(inspection.date),
      reportDate: formatDate(now),
      inspectorName: inspection.inspectorName,
      licenses: inspection.licenses.map(formatLicense),
      scopeText: describeScope(record, entries.length),
      highlights: listHighlights(areas, entries),
      areas,
      sporeChart: describeSporeChart(entries),
      orders: describeOrders(record.orders),
      photoRows: describePhotoRows(photos, imagesByPhotoId, entries),
    },
  });
}
