import chunk from "lodash/chunk";
import mean from "lodash/mean";
import sumBy from "lodash/sumBy";

const MAGNUS_COEFFICIENT = 17.625;
const MAGNUS_TEMPERATURE_C = 243.04;
const WORK_SHIFT_HOURS = 8;

function calculateDewPointC(temperatureC, humidityPercent) {
  const gamma =
    Math.log(humidityPercent / 100) +
    (MAGNUS_COEFFICIENT * temperatureC) / (MAGNUS_TEMPERATURE_C + temperatureC);
  return (MAGNUS_TEMPERATURE_C * gamma) / (MAGNUS_COEFFICIENT - gamma);
}

function calculateDewPointF(temperatureF, humidityPercent) {
  const temperatureC = (temperatureF - 32) / 1.8;
  return calculateDewPointC(temperatureC, humidityPercent) * 1.8 + 32;
}

/**
 * Returns the 8-hour time-weighted average (29 CFR 1910.1000(d)) of concentration and hours pairs.
 * A pair of two nulls is skipped; a pair with one null makes the result null.
 */
function calculateTimeWeightedAverage(...values) {
  const periods = chunk(values, 2).filter((period) => period.some((value) => value !== null));
  if (periods.length === 0 || periods.some((period) => period.includes(null))) {
    return null;
  }
  return sumBy(periods, ([concentration, hours]) => concentration * hours) / WORK_SHIFT_HOURS;
}

const ONE_VALUE = { description: "one value", isValidCount: (count) => count === 1 };
const SEVERAL_VALUES = { description: "two or more values", isValidCount: (count) => count >= 2 };
const TEMPERATURE_AND_HUMIDITY = {
  description: "a temperature and a relative humidity",
  isValidCount: (count) => count === 2,
};
const EXPOSURE_PERIODS = {
  description: "pairs of a concentration and its hours",
  isValidCount: (count) => count > 0 && count % 2 === 0,
};

/** The functions that a formula can call. Unless `acceptsNull` is set, a null argument gives null. */
export const FORMULA_FUNCTIONS = new Map([
  ["abs", { signature: ONE_VALUE, calculateValue: Math.abs }],
  ["sqrt", { signature: ONE_VALUE, calculateValue: Math.sqrt }],
  ["min", { signature: SEVERAL_VALUES, calculateValue: Math.min }],
  ["max", { signature: SEVERAL_VALUES, calculateValue: Math.max }],
  ["average", { signature: SEVERAL_VALUES, calculateValue: (...values) => mean(values) }],
  ["dewPointC", { signature: TEMPERATURE_AND_HUMIDITY, calculateValue: calculateDewPointC }],
  ["dewPointF", { signature: TEMPERATURE_AND_HUMIDITY, calculateValue: calculateDewPointF }],
  [
    "twa",
    {
      signature: EXPOSURE_PERIODS,
      calculateValue: calculateTimeWeightedAverage,
      acceptsNull: true,
    },
  ],
]);
