import { AppError } from "../domain/errors";
import { getLatestTemplate } from "../domain/forms/templates";
import { buildLicenseFields, validateInspectionSetup } from "../domain/inspections";
import { formatInspectionNumber } from "../domain/recordNumbers";
import { assertNoErrors } from "../domain/validation";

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

export function assertInspectionDeletable(inspection) {
  if (inspection.activeOrderCount > 0) {
    throw new AppError(
      `Inspection ${inspection.id} has activeOrderCount ${inspection.activeOrderCount}`,
      {
        reason: "has_active_orders",
        userMessage: "This inspection has lab orders, so it can't be deleted.",
      },
    );
  }
}

export async function deleteInspection(database, inspectionId) {
  assertInspectionDeletable(await database.loadRow("inspections", inspectionId));
  await database.deleteRow("inspections", inspectionId);
}
