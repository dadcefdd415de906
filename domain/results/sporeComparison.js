import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import orderBy from "lodash/orderBy";
import partition from "lodash/partition";
import sumBy from "lodash/sumBy";

import { formatNumber } from "../../utils/format";
import { isFieldBlank } from "../samples/types";
import { getNameKey, isSporeTotal } from "./analytes";
import { isDetection } from "./findings";
import { getFindingParts } from "./formatFinding";

export const SPORE_UNIT = "spores/m³";

const TOTAL_TAXON = "Total spores";
const TOTAL_KEY = getNameKey(TOTAL_TAXON);
const UNREPORTED_COUNT = { value: 0, text: "Not reported" };

/**
 * @typedef {{ value: number, text: string }} SporeCount `value` is the bar length in spores/m³, and
 *   0 when there is no number to draw. `text` is "2,400", "<7", "None detected" or "Not reported".
 */

function isSporeCount(finding) {
  return finding.value === null || finding.unit === SPORE_UNIT;
}

function getBarLength(finding) {
  return isDetection(finding) && finding.qualifier !== "trace" ? finding.value : 0;
}

function getTaxon({ analyte }) {
  return isSporeTotal(analyte) ? TOTAL_TAXON : analyte;
}

/**
 * Returns a Map of taxon key → `{ taxon, value, text }`. Of several findings for one taxon it uses
 * the highest number, and a rating only when there is no number.
 */
function getCountsByTaxon(result) {
  const sporeCounts = result.findings.filter(isSporeCount);
  const findingsByKey = groupBy(sporeCounts, (finding) => getNameKey(getTaxon(finding)));
  const counts = new Map();
  for (const [key, findings] of Object.entries(findingsByKey)) {
    const finding = maxBy(findings, "value") ?? findings[0];
    const text = getFindingParts(finding).valueText;
    counts.set(key, { taxon: getTaxon(finding), value: getBarLength(finding), text });
  }
  return counts;
}

function getMeanCountsByTaxon(countMaps) {
  if (countMaps.length === 1) {
    return countMaps[0];
  }
  const meanCounts = new Map();
  for (const [key, { taxon }] of new Map(countMaps.flatMap((counts) => [...counts]))) {
    const taxonCounts = countMaps.map((counts) => counts.get(key)).filter(Boolean);
    const value = sumBy(taxonCounts, "value") / countMaps.length;
    const sign = taxonCounts.some(({ text }) => text.startsWith(">")) ? ">" : "";
    const text = value > 0 ? `${sign}${formatNumber(value, 1)}` : taxonCounts[0].text;
    meanCounts.set(key, { taxon, value, text });
  }
  return meanCounts;
}

function getCount(counts, key) {
  const { value, text } = counts.get(key) ?? UNREPORTED_COUNT;
  return { value, text };
}

function compareTaxa(indoorCounts, outdoorCounts) {
  if (indoorCounts.size === 0) {
    return [];
  }
  const allCounts = new Map([...outdoorCounts, ...indoorCounts]);
  const taxa = [...allCounts].map(([key, { taxon }]) => ({
    taxon,
    indoor: getCount(indoorCounts, key),
    outdoor: outdoorCounts.size > 0 ? getCount(outdoorCounts, key) : null,
  }));
  const isTotal = ({ taxon }) => getNameKey(taxon) === TOTAL_KEY;
  return orderBy(taxa, [isTotal, "indoor.value", "outdoor.value"], ["desc", "desc", "desc"]);
}

/**
 * Sets each indoor spore trap among `interpretedSamples` beside the outdoor reference, by taxon and
 * with no verdict. Several outdoor references are averaged. Returns null without an indoor result.
 *
 * @returns {null|{ outdoorSampleCount: number, maxValue: number, indoorSamples: { line: object,
 *   result: object, getTaxa: () => { taxon: string, indoor: SporeCount, outdoor: ?SporeCount }[] }[] }}
 *   A trap without counts, such as an overloaded one, has no taxa. `outdoor` is null when
 *   `outdoorSampleCount` is 0. `maxValue` is the longest bar and is at least 1.
 */
export function compareSpores(interpretedSamples) {
  const sporeTraps = interpretedSamples.filter(
    ({ line, result }) => line.method === "spore_trap" && result !== null && !isFieldBlank(line),
  );
  const [outdoorTraps, indoorTraps] = partition(
    sporeTraps,
    ({ line }) => line.purpose === "outdoor_reference",
  );
  if (indoorTraps.length === 0) {
    return null;
  }
  const outdoorCountMaps = outdoorTraps
    .map(({ result }) => getCountsByTaxon(result))
    .filter((counts) => counts.size > 0);
  const outdoorCounts = getMeanCountsByTaxon(outdoorCountMaps);
  const indoorSamples = indoorTraps.map(({ line, result }) => ({
    line,
    result,
    getTaxa: () => compareTaxa(getCountsByTaxon(result), outdoorCounts),
  }));
  const maxValue = Math.max(
    1,
    ...indoorTraps.flatMap(({ result }) => result.findings.filter(isSporeCount).map(getBarLength)),
    ...[...outdoorCounts.values()].map((count) => count.value),
  );
  return { outdoorSampleCount: outdoorCountMaps.length, maxValue, indoorSamples };
}
