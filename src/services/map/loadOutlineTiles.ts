import type { OutlineTile } from '@/domain/map/outlineTiles';

/** Evaluates the bundled shapes on the first call, so that they cost nothing at launch. */
export function loadOutlineTiles(): readonly OutlineTile[] {
  return require('@assets/map/outlines.json');
}
