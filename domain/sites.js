import deburr from "lodash/deburr";
import { object } from "yup";

import { compareText } from "../utils/compareText";
import { formatNumber } from "../utils/format";
import { createRowSearch } from "../utils/search";
import { getSchemaErrors, notesSchema, shortTextSchema, trimToNull } from "./validation";

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_MILE = 1609.344;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ON_SITE_DISTANCE_METERS = 100;

const siteSchema = object({
  name: shortTextSchema.required("Enter the site name"),
  address: shortTextSchema.required("Enter the address"),
  notes: notesSchema,
});

export function validateSite(values) {
  return getSchemaErrors(siteSchema, values);
}

/** Returns the editable fields of a valid site in their stored form. */
export function normalizeSite({ name, address, lat = null, lng = null, notes }) {
  return { name: name.trim(), address: address.trim(), lat, lng, notes: trimToNull(notes) };
}

export const searchSites = createRowSearch((site) => [site.name, site.address]);

/** Returns the great-circle distance from `fix` to `site`, or null when either has no position. */
export function getDistanceMeters(site, fix) {
  if (!fix || site.lat === null) {
    return null;
  }
  const latitudeTerm = Math.sin(((site.lat - fix.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((site.lng - fix.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(site.lat * RADIANS_PER_DEGREE) * Math.cos(fix.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** Orders `sites` nearest to `fix` first, then those with no distance by name. `fix` may be null. */
export function sortSites(sites, fix) {
  const entries = sites.map((site) => ({
    site,
    distance: getDistanceMeters(site, fix) ?? Number.MAX_VALUE,
    name: deburr(site.name).toLowerCase(),
  }));
  // On 2,500 sites, lodash's sortBy with two keys takes several times as long.
  entries.sort(
    (first, second) => first.distance - second.distance || compareText(first.name, second.name),
  );
  return entries.map(({ site }) => site);
}

export function formatDistance(distanceMeters) {
  if (distanceMeters <= ON_SITE_DISTANCE_METERS) {
    return "You're here";
  }
  const miles = distanceMeters / METERS_PER_MILE;
  return `${formatNumber(miles, miles < 10 ? 1 : 0)} mi`;
}
