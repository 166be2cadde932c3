import type { SkylineMountain } from '@/domain/lists/skyline';

type SkylineLayer = Pick<SkylineMountain, 'bodyPath' | 'shadePath'>;

function hasOverlap(first: SkylineMountain, second: SkylineMountain): boolean {
  return Math.abs(first.summitX - second.summitX) < first.halfWidth + second.halfWidth;
}

/**
 * Merges the paths of mountains that do not overlap, because each SVG path is a native view.
 * Overlapping `mountains` keep their drawing order.
 */
export function mergeSkylineLayers(mountains: readonly SkylineMountain[]): SkylineLayer[] {
  const layers: SkylineMountain[][] = [];
  for (const mountain of mountains) {
    const lastOverlapIndex = layers
      .map((layer) => layer.some((other) => hasOverlap(mountain, other)))
      .lastIndexOf(true);
    const nextLayer = layers[lastOverlapIndex + 1];
    if (nextLayer) nextLayer.push(mountain);
    else layers.push([mountain]);
  }
  return layers.map((layer) => ({
    bodyPath: layer.map(({ bodyPath }) => bodyPath).join(''),
    shadePath: layer.map(({ shadePath }) => shadePath).join(''),
  }));
}
