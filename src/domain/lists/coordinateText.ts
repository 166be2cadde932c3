import type { Coordinates } from '../catalog/types';
import { parseDecimalText } from '../decimalText';

type CoordinateAxis = keyof Coordinates;

interface Angle {
  degrees: number;
  /** The axis of the hemisphere letter, or null when the text has none. */
  axis: CoordinateAxis | null;
}

/** Six decimal places resolve about 0.1 m. */
const FRACTION_DIGIT_COUNT = 6;
const MAX_TEXT_LENGTH = 100;

// Only N, S, E and W: "O" is east in German and west in French.
const HEMISPHERE_PATTERN = /^([NSEW]?) ?([^NSEW]+?) ?([NSEW]?)$/;
const INTEGER = String.raw`\p{Nd}+`;
const DECIMAL = String.raw`\p{Nd}+(?:[.,٫]\p{Nd}+)?`;
const MAGNITUDE_PATTERNS = [
  new RegExp(`^([.,٫]?${DECIMAL}) ?°?$`, 'u'),
  new RegExp(`^(${INTEGER})(?: ?° ?| )(${DECIMAL}) ?'?$`, 'u'),
  new RegExp(`^(${INTEGER})(?: ?° ?| )(${INTEGER})(?: ?' ?| )(${DECIMAL}) ?"?$`, 'u'),
];
const PAIR_SEPARATOR_PATTERN = / ?[,;/،、] ?| /g;
/** "45 58" is either two coordinates, or degrees and minutes. */
const UNMARKED_MINUTES_PATTERN = new RegExp(`^[+-]?${INTEGER} ${DECIMAL}$`, 'u');

function normalizeText(text: string): string {
  return (
    text
      // NFKC would decompose these marks into other characters.
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´]/g, "'")
      .replace(/[″”“]|''/g, '"')
      .normalize('NFKC')
      .replace(/[−–]/g, '-')
      .replace(/[()[\]\u061c\u200e\u200f\u2066-\u2069\ufeff]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      .toUpperCase()
  );
}

/** Parses unsigned degrees, with optional minutes and seconds. Returns NaN for any other text. */
function parseMagnitude(text: string): number {
  const match = MAGNITUDE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const [degrees = NaN, minutes = 0, seconds = 0] = match?.slice(1).map(parseDecimalText) ?? [];
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
}

function parseAngle(text: string): Angle | null {
  const [, prefix = '', signedText = '', suffix = ''] = HEMISPHERE_PATTERN.exec(text) ?? [];
  const hemisphere = prefix + suffix;
  const magnitudeText = signedText.replace(/^[+-]/, '');
  const hasSign = magnitudeText !== signedText;
  if (hemisphere.length > 1 || (hemisphere !== '' && hasSign)) return null;
  // Spaces alone separate minutes only when a hemisphere letter delimits the angle.
  if (hemisphere === '' && text.includes(' ') && !text.includes('°')) return null;

  const magnitude = parseMagnitude(magnitudeText);
  if (Number.isNaN(magnitude)) return null;
  const isNegative = signedText.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  const degrees = isNegative ? 0 - magnitude : magnitude;
  if (hemisphere === '') return { degrees, axis: null };
  return { degrees, axis: 'NS'.includes(hemisphere) ? 'lat' : 'lon' };
}

function combineAngles(first: Angle | null, second: Angle | null): Coordinates | null {
  if (!first || !second) return null;
  if (first.axis === 'lon' && second.axis === 'lat') {
    return { lat: second.degrees, lon: first.degrees };
  }
  const isInOrder = first.axis === 'lat' && second.axis === 'lon';
  const isUnlabelled = first.axis === null && second.axis === null;
  return isInOrder || isUnlabelled ? { lat: first.degrees, lon: second.degrees } : null;
}

/**
 * Parses one coordinate, such as "-3,1618", "3.1618° W" or "3°9′42″W". Returns NaN for any other
 * text, or for a hemisphere of the other `axis`. The range is not checked.
 */
export function parseCoordinateText(text: string, axis: CoordinateAxis): number {
  const angle = text.length > MAX_TEXT_LENGTH ? null : parseAngle(normalizeText(text));
  return angle && (angle.axis ?? axis) === axis ? angle.degrees : NaN;
}

/**
 * Parses "latitude, longitude". Returns null unless exactly one separator in `text` splits it into
 * two coordinates: "46,5,7" has two readings, and "46,5" is one number with a decimal comma.
 */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const pairText = normalizeText(text);
  if (parseAngle(pairText) || UNMARKED_MINUTES_PATTERN.test(pairText)) return null;
  const [candidate = null, otherCandidate] = [...pairText.matchAll(PAIR_SEPARATOR_PATTERN)].flatMap(
    ({ 0: separator, index }) =>
      combineAngles(
        parseAngle(pairText.slice(0, index)),
        parseAngle(pairText.slice(index + separator.length)),
      ) ?? [],
  );
  return otherCandidate ? null : candidate;
}

/** Formats `degrees` for an input. `parseCoordinateText` reads the result in every language. */
export function formatCoordinateText(degrees: number): string {
  return String(Number(degrees.toFixed(FRACTION_DIGIT_COUNT)));
}
