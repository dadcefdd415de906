import { AppError } from "../domain/errors";
import { validateHomogeneousArea } from "../domain/homogeneousAreas";
import { isSampleOrdered } from "../domain/samples/types";
import { assertNoErrors } from "../domain/validation";

/** Creates or updates the area `fields.id` of `fields.inspectionId`, and returns its row. */
export async function saveHomogeneousArea(database, fields) {
  const areas = await database.loadChildRows("homogeneousAreas", fields.inspectionId);
  assertNoErrors(validateHomogeneousArea(fields, areas));
  if (areas.some((area) => area.id === fields.id)) {
    return database.updateRow("homogeneousAreas", fields.id, fields);
  }
  return database.createRow("homogeneousAreas", fields);
}

/** Deletes `area` and keeps its samples, without an area. An ordered sample blocks the deletion. */
export async function deleteHomogeneousArea(database, area) {
  const samples = await database.loadChildRows("samples", area.inspectionId);
  const areaSamples = samples.filter((sample) => sample.homogeneousAreaId === area.id);
  if (areaSamples.some(isSampleOrdered)) {
    throw new AppError(`Homogeneous area ${area.id} has ordered samples`, {
      reason: "sample_ordered",
      userMessage: `${area.code} has samples in a lab order, so it can't be deleted.`,
    });
  }
  for (const sample of areaSamples) {
    await database.updateRow("samples", sample.id, { homogeneousAreaId: null });
  }
  await database.deleteRow("homogeneousAreas", area.id);
}
