import { statSync } from 'node:fs';

import fc from 'fast-check';

import { OUTLINES_PATH, readOutlineTiles } from '../../../dev/node/readOutlineTiles';
import { getTileBounds, positionTiles } from './outlineTiles';
import { createViewport, PHONE_SIZE, viewportArbitrary } from './testing/mapFixtures';

const tiles = readOutlineTiles();

describe('positionTiles with the bundled outlines', () => {
  it('has exactly one tile under every listed peak, at any zoom', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        const [centerX, centerY] = [PHONE_SIZE.width / 2, PHONE_SIZE.height / 2];
        const centerTiles = positionTiles(tiles, viewport).filter(({ x, y, scale, tile }) => {
          const side = tile.extent * scale;
          return x <= centerX && centerX < x + side && y <= centerY && centerY < y + side;
        });
        expect(centerTiles).toHaveLength(1);
      }),
    );
  });

  it('draws both sides of the antimeridian', () => {
    const positionedTiles = positionTiles(tiles, createViewport({ x: 1, y: 0.25, zoom: 5 }));
    const westEdges = positionedTiles.map(({ tile }) => getTileBounds(tile).minX);
    expect(new Set(westEdges)).toEqual(new Set([0, 0.875]));
  });

  it('stays within 1.2 MB', () => {
    expect(statSync(OUTLINES_PATH).size).toBeLessThan(1_200_000);
  });
});
