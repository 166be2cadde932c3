import type { Peak } from '../catalog/types';
import type { MapInsets, Viewport } from './camera';
import {
  getMarkerDiameter,
  isOnScreen,
  type Marker,
  type PinMarker,
  SELECTED_HALO_WIDTH,
} from './markers';
import { doBoundsIntersect, type WorldBounds } from './projection';

/** A rectangle in screen pixels. */
type Box = WorldBounds;

export interface PinLabel {
  key: string;
  text: string;
  /** The side of the pin on screen, in any layout direction. */
  side: 'right' | 'left' | 'below' | 'above';
  box: Box;
}

interface LabelOptions {
  getName: (peak: Peak) => string;
  fontScale: number;
  /** No name is placed under the controls at the top and bottom. */
  insets: Pick<MapInsets, 'top' | 'bottom'>;
}

const LABEL_FONT_SIZE = 12;
const LABEL_LINE_HEIGHT = 17;
const MAX_LABEL_COUNT = 30;
/** With fewer square pixels than this per marker, names would hide the pattern of the pins. */
const MIN_AREA_PER_MARKER = 1600;
const MAX_LABEL_WIDTH = 280;
const LABEL_GAP = 4;
/** The part of each inset that is only a margin for pins, and that names can use. */
const CONTROL_MARGIN = 18;
const NARROW_CHARACTER_EMS = 0.62;
/** Kana, Han and Hangul, which are a full em wide, start at this code point. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

function estimateTextWidth(text: string): number {
  let emCount = 0.5;
  for (let index = 0; index < text.length; index++) {
    emCount += text.charCodeAt(index) >= FIRST_WIDE_CODE_POINT ? 1 : NARROW_CHARACTER_EMS;
  }
  return Math.min(MAX_LABEL_WIDTH, emCount * LABEL_FONT_SIZE);
}

function createBox(minX: number, minY: number, width: number, height: number): Box {
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

function getMarkerBox(marker: Marker): Box {
  const diameter = getMarkerDiameter(marker);
  return createBox(marker.x - diameter / 2, marker.y - diameter / 2, diameter, diameter);
}

function listCandidateLabels(marker: PinMarker, text: string, fontScale: number): PinLabel[] {
  const { key, x, y } = marker;
  const width = estimateTextWidth(text) * fontScale;
  const height = LABEL_LINE_HEIGHT * fontScale;
  const haloWidth = marker.size === 'selected' ? SELECTED_HALO_WIDTH : 0;
  const offset = getMarkerDiameter(marker) / 2 + haloWidth + LABEL_GAP;
  return [
    { key, text, side: 'right', box: createBox(x + offset, y - height / 2, width, height) },
    { key, text, side: 'left', box: createBox(x - offset - width, y - height / 2, width, height) },
    { key, text, side: 'below', box: createBox(x - width / 2, y + offset, width, height) },
    { key, text, side: 'above', box: createBox(x - width / 2, y - offset - height, width, height) },
  ];
}

/** Reports whether the marker's centre is under a later one, which would seem to own its name. */
function isCovered({ x, y }: Marker, index: number, markers: readonly Marker[]): boolean {
  return markers
    .slice(index + 1)
    .some((other) => Math.hypot(other.x - x, other.y - y) < getMarkerDiameter(other) / 2);
}

/** Orders the selected pin first, then the highest peak. */
function compareLabelPriority(a: PinMarker, b: PinMarker): number {
  const selectionOrder = Number(b.size === 'selected') - Number(a.size === 'selected');
  return selectionOrder || b.pin.peak.heightM - a.pin.peak.heightM;
}

/** Names as many on-screen pins as fit without covering a marker or a name. */
export function placeLabels(
  markers: readonly Marker[],
  viewport: Viewport,
  { getName, fontScale, insets }: LabelOptions,
): PinLabel[] {
  const screenMarkers = markers.filter((marker) => isOnScreen(marker, viewport));
  if (screenMarkers.length * MIN_AREA_PER_MARKER > viewport.width * viewport.height) return [];

  const occupiedBoxes = screenMarkers.map(getMarkerBox);
  const isUnobstructed = ({ box }: PinLabel) =>
    box.minY >= insets.top - CONTROL_MARGIN &&
    box.maxY <= viewport.height - insets.bottom + CONTROL_MARGIN &&
    box.minX >= 0 &&
    box.maxX <= viewport.width &&
    !occupiedBoxes.some((occupiedBox) => doBoundsIntersect(box, occupiedBox));
  const pinMarkers = screenMarkers
    .filter((marker, index) => !isCovered(marker, index, screenMarkers))
    .filter((marker) => marker.kind === 'pin')
    .sort(compareLabelPriority);

  const labels: PinLabel[] = [];
  for (const marker of pinMarkers) {
    const label = listCandidateLabels(marker, getName(marker.pin.peak), fontScale).find(
      isUnobstructed,
    );
    if (!label) continue;
    labels.push(label);
    occupiedBoxes.push(label.box);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
