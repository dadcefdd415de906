import find from "lodash/find";
import union from "lodash/union";

import { describeAnswers } from "../../domain/forms/describeAnswers";
import {
  AREA_CONDITION_LABELS,
  formatAreaQuantity,
  MATERIAL_CLASS_LABELS,
} from "../../domain/homogeneousAreas";
import { describePump, describeSample } from "../../domain/samples/describeSample";
import { formatDimensions, formatSampleQuantity } from "../../domain/samples/measurements";
import { formatCoordinates, formatDate } from "../../utils/format";

function describeSection({ title, items, table }) {
  return [
    ...items.map(({ label, text }) => [`${title}: ${label}`, text]),
    ...(table?.rows ?? []).map((cells, index) => [`${title} ${index + 1}`, cells.join(", ")]),
  ];
}

// Each returns `{ label: displayText }`.
const ROW_DESCRIBERS = {
  sites: (site) => ({
    Name: site.name,
    Address: site.address,
    "GPS pin": typeof site.lat === "number" && formatCoordinates(site),
    Notes: site.notes,
  }),
  inspections: (inspection, { template }) => ({
    Date: formatDate(inspection.date),
    Status: inspection.status === "draft" ? "Draft" : "Completed",
    Licenses: inspection.licenses.map((license) => license.number).join(", "),
    ...(template &&
      Object.fromEntries(describeAnswers(template, inspection.answers).flatMap(describeSection))),
  }),
  samples: (sample, { areas }) => ({
    ...describeSample(sample, find(areas, { id: sample.homogeneousAreaId })),
    ...describePump(sample),
    Dimensions: sample.areaCm2 && formatDimensions(sample),
    "Volume or area": formatSampleQuantity(sample),
  }),
  homogeneousAreas: (area) => ({
    Code: area.code,
    Description: area.description,
    Class: MATERIAL_CLASS_LABELS[area.materialClass],
    Locations: area.locations,
    Quantity: formatAreaQuantity(area),
    Friable: area.isFriable ? "Yes" : "No",
    Condition: AREA_CONDITION_LABELS[area.condition],
    Assumed: area.isAssumed ? "Yes" : "No",
  }),
  photos: (photo) => ({ Caption: photo.caption }),
  licenses: (license) => ({
    Kind: license.kind,
    Number: license.number,
    Issuer: license.issuer,
    Expires: formatDate(license.expiresOn),
  }),
};

/** Returns `[{ label, currentText, replacedText }]` for the displayed fields that differ. */
export function findRowDifferences({ table, currentRow, replacedRow, template, areas }) {
  const currentTexts = ROW_DESCRIBERS[table](currentRow, { template, areas });
  const replacedTexts = ROW_DESCRIBERS[table](replacedRow, { template, areas });
  return union(Object.keys(currentTexts), Object.keys(replacedTexts))
    .map((label) => ({
      label,
      currentText: currentTexts[label] || null,
      replacedText: replacedTexts[label] || null,
    }))
    .filter(({ currentText, replacedText }) => currentText !== replacedText);
}
