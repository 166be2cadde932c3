import outlinesAsset from '@assets/map/outlines.tiles';

import type { OutlineTile } from '@/domain/map/outlineTiles';

import { openAssetFile } from './assetFile';

/** Reads the map shapes. They are JSON, shipped as an asset file to keep them out of the bytecode. */
export async function loadOutlineTiles(): Promise<readonly OutlineTile[]> {
  return JSON.parse(await (await openAssetFile(outlinesAsset)).text()) as OutlineTile[];
}
