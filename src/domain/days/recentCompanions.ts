import type { AscentIndex } from './ascentIndex';
import { createCompanionKey } from './dayOut';

/** Returns distinct companions, latest day first, each in its latest spelling. Case is ignored. */
export function listRecentCompanions(
  ascents: AscentIndex,
  excludedCompanions: readonly string[],
  maxResultCount: number,
): string[] {
  const seenKeys = new Set(excludedCompanions.map(createCompanionKey));
  const companions: string[] = [];
  for (const day of [...ascents.days].reverse()) {
    for (const companion of day.companions) {
      if (companions.length >= maxResultCount) return companions;
      const key = createCompanionKey(companion);
      if (!seenKeys.has(key)) companions.push(companion);
      seenKeys.add(key);
    }
  }
  return companions;
}
