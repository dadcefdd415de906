import { formatAddressInline } from "../../domain/orders/shippingLabel";
import { isFieldBlank } from "../../domain/samples/types";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { buildSafeName } from "../../utils/fileNames";
import { formatCount, formatDate } from "../../utils/format";
import { LETTER_PAGE, renderDocument } from "../html";
import { describeLetterhead, formatLicense } from "../letterhead";
import { buildSampleEntries } from "../sampleEntries";
import { listHighlights } from "./highlights";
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

// The regulations define these kinds of work apart from an inspection.
const NAMED_ACTIVITIES = ["Clearance", "Risk assessment", "Hazard screen", "Exposure monitoring"];

export function getReportName({ specialty, answers }) {
  const activity = answers.activity ?? answers.surveyType;
  const activityName = NAMED_ACTIVITIES.includes(activity) ? activity.toLowerCase() : "inspection";
  const subject = specialty === "other" ? "Environmental" : SPECIALTY_LABELS[specialty];
  return `${subject} ${activityName} report`;
}

function describeTitleBlock({ inspection, siteName, siteAddress }, now) {
  return {
    siteName,
    siteAddress: formatAddressInline(siteAddress),
    clientName: inspection.answers.client ?? null,
    inspectionDate: formatDate(inspection.date),
    reportDate: formatDate(now),
    inspectorName: inspection.inspectorName,
    licenses: inspection.licenses.map(formatLicense),
  };
}

function describeScope({ organization, inspection, siteName }, entries) {
  const sampleCount = entries.length;
  const blankCount = entries.filter(({ sample }) => isFieldBlank(sample)).length;
  const inspector = `${inspection.inspectorName} of ${organization.name}`;
  const sampleText = sampleCount === 0 ? "no samples" : formatCount(sampleCount, "sample");
  const blankText = blankCount === 0 ? "" : `, including ${formatCount(blankCount, "field blank")}`;
  return `${inspector} inspected ${siteName} on ${formatDate(inspection.date)} and collected ${sampleText}${blankText}.`;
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
  const reportName = getReportName(inspection);

  return renderDocument({
    title: `${reportName} ${inspection.number}`,
    page: LETTER_PAGE,
    partials: REPORT_PARTIALS,
    view: {
      ...describeLetterhead(organization),
      ...describeTitleBlock(record, now),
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
      scopeText: describeScope(record, entries),
      highlights: listHighlights({ template, answers: inspection.answers, areas, entries }),
      areas,
      sporeChart: describeSporeChart(entries),
      orders: describeOrders(record.orders),
      photoRows: describePhotoRows(photos, imagesByPhotoId, entries),
    },
  });
}
