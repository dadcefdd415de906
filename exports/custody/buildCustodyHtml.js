import { SAMPLE_CONDITION_LABELS, TURNAROUND_LABELS } from "../../domain/orders/labels";
import { formatAddressInline } from "../../domain/orders/shippingLabel";
import { isRushOrder } from "../../domain/orders/status";
import { formatSampleQuantity } from "../../domain/samples/measurements";
import {
  SAMPLE_PURPOSE_LABELS,
  SAMPLE_TYPE_LABELS,
  SURFACE_TYPE_LABELS,
} from "../../domain/samples/types";
import { SPECIALTY_LABELS } from "../../domain/specialties";
import { formatCount, formatDate, formatTime, joinParts } from "../../utils/format";
import { buildQrCodeSvg, LETTER_PAGE, renderDocument } from "../html";
import { describeLetterhead, formatLicense, formatZonedDateTime } from "../letterhead";
import { paginateCustody, SAMPLE_COLUMNS } from "./paginate";
import { CUSTODY_PARTIALS } from "./template";

const POSITIVE_STOP_TEXT =
  "Positive stop: after the first positive sample of a homogeneous area, do not analyze the rest.";

function describeDetails(order) {
  const isRush = isRushOrder(order);
  const project = {
    caption: "Project",
    name: order.projectName,
    lines: [
      formatAddressInline(order.projectAddress),
      `Inspection ${order.inspectionNumber} · ${SPECIALTY_LABELS[order.specialty]}`,
    ],
  };
  const lab = {
    caption: "Laboratory",
    name: order.labName,
    lines: [formatAddressInline(order.labAddress)],
  };
  const collector = {
    caption: "Collected by",
    name: order.collectorName,
    lines: order.collectorLicenses.map(formatLicense),
  };
  const turnaround = {
    caption: "Turnaround",
    name: joinParts([isRush && "RUSH", TURNAROUND_LABELS[order.turnaround]]),
    isAlert: isRush,
    lines: [
      formatCount(order.sampleLines.length, "sample"),
      ...(order.isPositiveStop ? [POSITIVE_STOP_TEXT] : []),
    ],
  };
  return [{ boxes: [project, lab] }, { boxes: [collector, turnaround] }];
}

function formatAnalysis({ analysisName, analysisCode }) {
  return analysisName.includes(analysisCode) ? analysisName : `${analysisName} (${analysisCode})`;
}

/** Returns one cell for each of SAMPLE_COLUMNS. */
function describeSampleCells(line, rowNumber, condition) {
  return [
    { text: String(rowNumber) },
    {
      text: line.sampleCode,
      detail: line.cassetteSerialNumber && `S/N ${line.cassetteSerialNumber}`,
      alert: SAMPLE_CONDITION_LABELS[condition],
    },
    {
      text: SAMPLE_TYPE_LABELS[line.type],
      detail: line.purpose === "routine" ? null : SAMPLE_PURPOSE_LABELS[line.purpose],
    },
    { text: line.locationDesc ?? "—", detail: SURFACE_TYPE_LABELS[line.surfaceType] },
    { text: line.material ?? "—", detail: line.homogeneousAreaCode },
    line.collectedAt
      ? { text: formatDate(line.collectedAt), detail: formatTime(line.collectedAt) }
      : { text: "—" },
    { text: formatSampleQuantity(line) ?? "—" },
    { text: formatAnalysis(line) },
  ];
}

function describeReceipt({ receivedAt, receivedByName, receivedNote }) {
  if (!receivedAt) {
    return { isRecorded: false, name: null, lines: [] };
  }
  const conditionLines = receivedNote ? [`Condition: ${receivedNote}`] : [];
  return {
    isRecorded: true,
    name: receivedByName,
    lines: [formatZonedDateTime(receivedAt), ...conditionLines],
  };
}

function describeCustody(order) {
  return {
    ...describeLetterhead({
      name: order.organizationName,
      address: order.organizationAddress,
      contactPhone: order.contactPhone,
      contactEmail: order.contactEmail,
    }),
    detailRows: describeDetails(order),
    rows: order.sampleLines.map((line, index) => ({
      cells: describeSampleCells(line, index + 1, order.sampleConditions[line.sampleId]),
    })),
    noteParagraphs: (order.notes ?? "").split("\n").filter((paragraph) => paragraph.trim()),
    relinquishment: {
      name: order.relinquishedByName,
      lines: [formatZonedDateTime(order.relinquishedAt)],
    },
    receipt: describeReceipt(order),
  };
}

/** Resolves to the HTML of an order's chain of custody. `signatureBase64` is a PNG, or null. */
export async function buildCustodyHtml({ order, signatureBase64 }) {
  const custody = describeCustody(order);
  const pages = paginateCustody(custody);
  return renderDocument({
    title: `Chain of custody ${order.number}`,
    page: LETTER_PAGE,
    partials: CUSTODY_PARTIALS,
    view: {
      ...custody,
      documentName: "Chain of custody",
      columns: SAMPLE_COLUMNS,
      qrCodeSvg: await buildQrCodeSvg(order.id),
      signatureBase64,
      pages: pages.map((page, index) => ({
        ...page,
        documentReference: `${order.number} · Page ${index + 1} of ${pages.length}`,
      })),
    },
  });
}
