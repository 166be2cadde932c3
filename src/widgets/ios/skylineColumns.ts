import { SKYLINE_HEIGHT, SKYLINE_WIDTH } from '@/domain/lists/skyline';
import type { WidgetContent } from '@/domain/widgetSnapshot';

type ChartColorToken = 'chartUnfilled' | 'chartUnfilledShade' | 'chartFilled' | 'chartFilledShade';

/** A mountain's triangle from its start foot to `endX`, which is relative to the summit. */
export interface MountainLayer {
  endX: number;
  color: ChartColorToken;
  isFilled: boolean;
}

/** One mountain, centred in one of the equal columns that span the widget. Lengths are points. */
export interface SkylineColumn {
  height: number;
  halfWidth: number;
  zIndex: number;
  /** Back to front. */
  layers: MountainLayer[];
}

function createLayers(halfWidth: number, fillEndX: number): MountainLayer[] {
  const unfilledLayers: MountainLayer[] = [
    { endX: halfWidth, color: 'chartUnfilledShade', isFilled: false },
    { endX: 0, color: 'chartUnfilled', isFilled: false },
  ];
  const filledLayers: MountainLayer[] = [
    { endX: Math.min(fillEndX, halfWidth), color: 'chartFilledShade', isFilled: true },
    { endX: Math.min(fillEndX, 0), color: 'chartFilled', isFilled: true },
  ];
  if (fillEndX <= -halfWidth) return unfilledLayers;
  if (fillEndX >= halfWidth) return filledLayers;
  return [...unfilledLayers, ...filledLayers];
}

/** At 0 and 1 the fill has no edge, so none shows on a widget that is wider than `width`. */
function calculateFillWidth(filledFraction: number, width: number): number {
  if (filledFraction === 0) return -Infinity;
  if (filledFraction === 1) return Infinity;
  return filledFraction * width;
}

/** Describes the skyline west to east for expo-widgets, which has neither paths nor measurement. */
export function createSkylineColumns(
  { mountains, filledFraction }: Pick<WidgetContent, 'mountains' | 'filledFraction'>,
  { width, height }: { width: number; height: number },
): SkylineColumn[] {
  const scaleX = width / SKYLINE_WIDTH;
  const scaleY = height / SKYLINE_HEIGHT;
  const fillWidth = calculateFillWidth(filledFraction, width);
  return mountains
    .map((mountain, zIndex) => ({ mountain, zIndex }))
    .sort((a, b) => a.mountain.summitX - b.mountain.summitX)
    .map(({ mountain, zIndex }) => ({
      height: mountain.height * scaleY,
      halfWidth: mountain.halfWidth * scaleX,
      zIndex,
      layers: createLayers(mountain.halfWidth * scaleX, fillWidth - mountain.summitX * scaleX),
    }));
}
