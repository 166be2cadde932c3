import type { SkylineMountain } from '@/domain/lists/skyline';

import { mergeSkylineLayers } from './skylineLayers';

function buildMountain(name: string, summitX: number): SkylineMountain {
  return { summitX, height: 10, halfWidth: 10, bodyPath: name, shadePath: name.toLowerCase() };
}

test('mountains that do not overlap share a layer', () => {
  const layers = mergeSkylineLayers([buildMountain('A', 0), buildMountain('B', 20)]);
  expect(layers).toEqual([{ bodyPath: 'AB', shadePath: 'ab' }]);
});

test('a mountain is drawn after every earlier mountain that it overlaps', () => {
  const mountains = [buildMountain('A', 0), buildMountain('B', 15), buildMountain('C', 30)];
  expect(mergeSkylineLayers(mountains).map(({ bodyPath }) => bodyPath)).toEqual(['A', 'B', 'C']);
});
