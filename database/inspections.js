import { getLatestTemplate } from "../domain/forms/templates";
import { buildLicenseFields, validateInspectionSetup } from "../domain/inspections";
import { formatInspectionNumber } from "../domain/recordNumbers";
import { assertNoErrors } from "../domain/validation";
import { findLockError } from "./core/rowLocks";

export async function createInspection(database, setup, member) {
  assertNoErrors(validateInspectionSetup(setup));
  const { site, specialty, date, licenses } = setup;
  const template = getLatestTemplate(await database.loadRows("templates"), specialty);
  const numberSuffix = await database.issueNumberSuffix();
  return database.createRow("inspections", {
    siteId: site.id,
    siteName: site.name,
    siteAddress: site.address,
    inspectorId: member.id,
    inspectorName: member.displayName,
    specialty,
    templateVersion: template.version,
    number: formatInspectionNumber(date, numberSuffix),
    date,
    status: "draft",
    completedAt: null,
    answers: {},
    ...buildLicenseFields(licenses),
  });
}

/** Changes the date and licenses. The number stays, since it may be on labels and photos. */
export async function updateInspectionSetup(database, inspectionId, setup) {
  assertNoErrors(validateInspectionSetup(setup));
  return database.updateRow("inspections", inspectionId, {
    date: setup.date,
    ...buildLicenseFields(setup.licenses),
  });
}

export function reopenInspection(database, inspectionId) {
  return database.updateRow("inspections", inspectionId, { status: "draft", completedAt: null });
}

/** Throws what `deleteInspection` would, so that a screen can check before it asks to confirm. */
export function assertInspectionDeletable(inspection) {
  const lockError = findLockError("inspections", inspection, "delete");
  if (lockError) {
    throw lockError;
  }
}

export function deleteInspection(database, inspectionId) {
  return database.deleteRow("inspections", inspectionId);
}
