import sortBy from "lodash/sortBy";

import { AppError } from "../domain/errors";
import { findTemplate } from "../domain/forms/templates";
import { loadOrderResults } from "./results";

/**
 * @typedef {object} InspectionRecord Everything that the report, CSV and ZIP are made from.
 * @property {object} organization
 * @property {object} inspection
 * @property {string} siteName
 * @property {string|null} siteAddress
 * @property {object|null} template Null when the inspection's version is not downloaded.
 * @property {object[]} samples
 * @property {object[]} homogeneousAreas
 * @property {object[]} photos In the order taken.
 * @property {object[]} orders
 * @property {object[]} results Of every revision.
 */

/** A queued order that holds none of the samples was rejected by the server. */
function omitRejectedOrders(orders, samples) {
  const claimingOrderIds = new Set(samples.map((sample) => sample.orderId));
  return orders.filter((order) => order.status !== "queued" || claimingOrderIds.has(order.id));
}

/** @returns {Promise<InspectionRecord>} */
export async function loadInspectionRecord(database, inspectionId, organization) {
  const inspection = await database.loadRow("inspections", inspectionId);
  if (!inspection) {
    throw new AppError(`Inspection ${inspectionId} is not stored`, {
      code: "not-found",
      userMessage: "This inspection was deleted, or it hasn't downloaded to this phone yet.",
    });
  }
  const [site, templates, samples, homogeneousAreas, photos, orders] = await Promise.all([
    database.loadRow("sites", inspection.siteId),
    database.loadRows("templates"),
    database.loadChildRows("samples", inspectionId),
    database.loadChildRows("homogeneousAreas", inspectionId),
    database.loadChildRows("photos", inspectionId),
    database.loadChildRows("orders", inspectionId),
  ]);
  return {
    organization,
    inspection,
    siteName: site?.name ?? inspection.siteName,
    siteAddress: site?.address ?? inspection.siteAddress,
    template: findTemplate(templates, inspection.specialty, inspection.templateVersion),
    samples,
    homogeneousAreas,
    photos: sortBy(photos, "takenAt"),
    orders: omitRejectedOrders(orders, samples),
    results: await loadOrderResults(database, orders),
  };
}
