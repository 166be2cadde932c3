import fc from 'fast-check';

import { buildAscentIndex, buildPeak } from '@/testing/builders';

import { BUILT_IN_LISTS, indexPeaks } from '../../catalog/catalog';
import type { BuiltInListId, Peak } from '../../catalog/types';
import { assembleLists } from '../../lists/peakList';
import { type Camera, fitCamera, MAX_ZOOM, MIN_ZOOM, type Viewport } from '../camera';
import { type Pin, selectPins } from '../pins';
import { projectCoordinates } from '../projection';

export const PHONE_SIZE = { width: 390, height: 760 };
export const PHONE_INSETS = { top: 110, bottom: 60, horizontal: 30 };

export function buildPin(peakOverrides: Partial<Peak> = {}, climbedOn: string | null = null): Pin {
  const peak = buildPeak(peakOverrides);
  return { ...projectCoordinates(peak), peak, climbedOn };
}

export function selectBuiltInPins(listIds: readonly BuiltInListId[]): Pin[] {
  const lists = assembleLists(
    [],
    listIds.map((id) => ({ id, activatedAt: 1 })),
    [],
  );
  return selectPins(
    { lists, peaksById: indexPeaks(), ascents: buildAscentIndex([]) },
    { list: null, period: 'allTime', linkedPeakId: null },
  );
}

export function createViewport(camera: Camera): Viewport {
  return { camera, ...PHONE_SIZE };
}

export function fitViewport(pins: readonly Pin[]): Viewport {
  return createViewport(fitCamera(pins, PHONE_SIZE, PHONE_INSETS));
}

export const LIST_IDS = BUILT_IN_LISTS.map((list) => list.id);
export const ALL_LIST_PINS = selectBuiltInPins(LIST_IDS);

/** Evenly distributed, unlike `fc.double`, which favours values near zero. */
export function createRangeArbitrary(min: number, max: number) {
  return fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
}

/** A phone's viewport at any zoom, centred on a peak of a built-in list. */
export const viewportArbitrary = fc
  .tuple(fc.constantFrom(...ALL_LIST_PINS), createRangeArbitrary(MIN_ZOOM, MAX_ZOOM))
  .map(([{ x, y }, zoom]) => createViewport({ x, y, zoom }));
