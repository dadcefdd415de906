import pick from "lodash/pick";
import { array, object, string } from "yup";

import { compareText } from "../utils/compareText";
import { formatDate } from "../utils/format";
import { createRowSearch } from "../utils/search";
import { isLicenseValidOn } from "./licenses";
import { SPECIALTIES, SPECIALTY_LABELS } from "./specialties";
import { getSchemaErrors } from "./validation";

export const INSPECTION_STATUS_LABELS = { draft: "Draft", completed: "Completed" };

const SPECIALTY_MESSAGE = "Choose a specialty";

function checkLicensesUnexpired(licenses, { parent, createError }) {
  const expiredLicense = licenses.find((license) => !isLicenseValidOn(license, parent.date));
  if (!expiredLicense) {
    return true;
  }
  const message = `${expiredLicense.kind} expired on ${formatDate(expiredLicense.expiresOn)}`;
  // A function, because yup would expand "${...}" in a string that contains user text.
  return createError({ message: () => message });
}

const setupSchema = object({
  site: object().required("Choose a site"),
  specialty: string().required(SPECIALTY_MESSAGE).oneOf(SPECIALTIES, SPECIALTY_MESSAGE),
  date: string().required("Choose the date"),
  licenses: array().test("unexpired", checkLicensesUnexpired),
});

/** `setup` is `{ site, specialty, date, licenses }`, with whole rows for the site and licenses. */
export function validateInspectionSetup(setup) {
  return getSchemaErrors(setupSchema, setup);
}

/** An inspection keeps copies, so that renewing or deleting a license does not alter the record. */
export function buildLicenseFields(licenses) {
  return {
    licenseIds: licenses.map((license) => license.id),
    licenses: licenses.map((license) =>
      pick(license, ["id", "kind", "number", "issuer", "expiresOn"]),
    ),
  };
}

const searchInspections = createRowSearch((inspection) => [
  inspection.siteName,
  inspection.siteAddress,
  inspection.number,
  inspection.inspectorName,
  SPECIALTY_LABELS[inspection.specialty],
]);

/**
 * A null `status`, `specialty` or `ownerId` matches every inspection. `siteIds` is the Set of sites
 * that match `query`, which finds inspections whose site was renamed after they were created.
 */
export function filterInspections(inspections, { query, siteIds, status, specialty, ownerId }) {
  const textMatches = new Set(searchInspections(inspections, query));
  return inspections.filter(
    (inspection) =>
      (status === null || inspection.status === status) &&
      (specialty === null || inspection.specialty === specialty) &&
      (ownerId === null || inspection.ownerId === ownerId) &&
      (textMatches.has(inspection) || siteIds.has(inspection.siteId)),
  );
}

/** Orders `inspections` by their date, latest first; those of one date keep their order. */
export function sortInspectionsByDate(inspections) {
  return [...inspections].sort((first, second) => compareText(second.date, first.date));
}
