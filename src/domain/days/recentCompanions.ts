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
  // A log repeats a few spellings thousands of times, and each needs its key only once.
  const seenSpellings = new Set<string>();
  for (const day of [...ascents.days].reverse()) {
    for (const companion of day.companions) {
      if (companions.length >= maxResultCount) return companions;
      if (seenSpellings.has(companion)) continue;
      seenSpellings.add(companion);
      const key = createCompanionKey(companion);
      if (!seenKeys.has(key)) companions.push(companion);
      seenKeys.add(key);
    }
  }
  return companions;
}
