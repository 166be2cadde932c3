import { readFileSync } from 'node:fs';

import type { OutlineTile } from '@/domain/map/outlineTiles';

/** Relative to the repository root, where tests and benchmarks run. */
export const OUTLINES_PATH = 'assets/map/outlines.tiles';

export function readOutlineTiles(): readonly OutlineTile[] {
  return JSON.parse(readFileSync(OUTLINES_PATH, 'utf8')) as OutlineTile[];
}
