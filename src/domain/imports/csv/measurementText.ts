import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../../days/dayOut';
import { parseDecimalText } from '../../decimalText';
import { convertToMetres, type HeightUnit } from '../../units';

const MAX_MEASUREMENT_LENGTH = 40;
const METRES_SUFFIX_PATTERN = /\s*(m|м|米|metres|meters|masl|m ?ü\.? ?m)\.?$/i;
const FEET_SUFFIX_PATTERN = /\s*(ft\.?|feet|['’′])$/i;
const GROUPED_NUMBER_PATTERN = /^(\d{1,2})[,.'’\s](\d{3}([.,]\d+)?)$/;
const EXPONENT_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;
const TEMPERATURE_SUFFIX_PATTERN = /\s*[°º]?\s*([cf])?$/i;
const FAHRENHEIT_HEADER_PATTERN = /(^|[^a-z])(f|fahrenheit)([^a-z]|$)|℉/i;
const FEET_HEADER_PATTERN = /(^|[^a-z])(ft|feet)([^a-z]|$)/i;

export type TemperatureUnit = 'c' | 'f';

function parseNumberText(text: string): number {
  return EXPONENT_PATTERN.test(text) ? Number(text.replace(',', '.')) : parseDecimalText(text);
}

export function getHeaderTemperatureUnit(header: string): TemperatureUnit {
  return FAHRENHEIT_HEADER_PATTERN.test(header) ? 'f' : 'c';
}

/** Returns the units in which a bare number under `header` can be. */
export function getHeaderHeightUnits(header: string): HeightUnit[] {
  return FEET_HEADER_PATTERN.test(header) ? ['ft'] : ['m', 'ft'];
}

function getHeightUnits(text: string, columnUnits: readonly HeightUnit[]): readonly HeightUnit[] {
  if (METRES_SUFFIX_PATTERN.test(text)) return ['m'];
  return FEET_SUFFIX_PATTERN.test(text) ? ['ft'] : columnUnits;
}

/**
 * Returns every height in metres that `cellText` can mean: "1,345" has a thousands separator or a
 * decimal comma, and is in any of `columnUnits`. Returns an empty array for other text.
 */
export function parseHeightsM(cellText: string, columnUnits: readonly HeightUnit[]): number[] {
  if (cellText.length > MAX_MEASUREMENT_LENGTH) return [];
  const text = cellText.normalize('NFKC');
  const numberText = text.replace(METRES_SUFFIX_PATTERN, '').replace(FEET_SUFFIX_PATTERN, '');
  const values = [...new Set([numberText, numberText.replace(GROUPED_NUMBER_PATTERN, '$1$2')])]
    .map(parseNumberText)
    .filter((value) => value >= 0);
  return getHeightUnits(text, columnUnits).flatMap((unit) =>
    values.map((value) => convertToMetres(value, unit)),
  );
}

function convertFahrenheitToCelsius(temperatureF: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(((temperatureF - 32) / 1.8) * 10) / 10 + 0;
}

/** Returns degrees Celsius, or NaN when `cellText` is not a temperature that a day can have. */
export function parseTemperatureC(cellText: string, columnUnit: TemperatureUnit): number {
  if (cellText.length > MAX_MEASUREMENT_LENGTH) return NaN;
  // NFKC turns ℃ into °C, but also the ordinal indicator º into a letter.
  const text = cellText.replace('º', '°').normalize('NFKC');
  const unit = TEMPERATURE_SUFFIX_PATTERN.exec(text)?.[1]?.toLowerCase() ?? columnUnit;
  const value = parseNumberText(text.replace(TEMPERATURE_SUFFIX_PATTERN, ''));
  const temperatureC = unit === 'f' ? convertFahrenheitToCelsius(value) : value;
  const isInRange = temperatureC >= MIN_TEMPERATURE_C && temperatureC <= MAX_TEMPERATURE_C;
  return isInRange ? temperatureC : NaN;
}
