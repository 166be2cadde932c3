import { BUILT_IN_LISTS, indexPeaks, resolvePeaks } from '@/domain/catalog/catalog';
import type { Peak } from '@/domain/catalog/types';
import { calculateDistanceM } from '@/domain/geography';

export interface SampleWalk {
  peakIds: readonly string[];
  /** Empty for a walk that takes a note about its weather. */
  notes: string;
}

const MAX_FELLS_PER_WALK = 6;
const MAX_FELL_SPACING_M = 2800;

function createMunroWalk(hillNumbers: number[], notes = ''): SampleWalk {
  return { peakIds: hillNumbers.map((hillNumber) => `dobih-${hillNumber}`), notes };
}

function createAlpineWalk(slugs: string[], notes: string): SampleWalk {
  return { peakIds: slugs.map((slug) => `alps-${slug}`), notes };
}

/** Established walks, oldest first, with the summits in walking order. */
export const MUNRO_WALKS: readonly SampleWalk[] = [
  createMunroWalk([32], 'First Munro. Down by the Ptarmigan ridge, already planning the next.'),
  createMunroWalk([278], 'Up the Mountain Track with half of Scotland.'),
  createMunroWalk([74, 68]),
  createMunroWalk([103], 'The boulder field goes on longer than it looks.'),
  createMunroWalk([17, 18]),
  createMunroWalk([144, 141]),
  createMunroWalk([1], 'More mountain hares than people.'),
  createMunroWalk([486, 483], 'Up through Corrie Fee, down the Kilbo path.'),
  createMunroWalk([26, 27], 'Relentlessly steep from the first step.'),
  createMunroWalk([105, 112]),
  createMunroWalk([65, 75]),
  createMunroWalk([146, 163]),
  createMunroWalk([149], 'The Tarmachan ridge is small and perfect.'),
  createMunroWalk([209, 202]),
  createMunroWalk([438, 435, 428]),
  createMunroWalk([109, 118, 107, 115], 'The Glen Lyon horseshoe. Fence posts all the way.'),
  createMunroWalk([196, 203], 'The Buachaille at last.'),
  createMunroWalk([525, 518], 'Reindeer on the plateau.'),
  createMunroWalk([31, 2925]),
  createMunroWalk([429, 422, 421]),
  createMunroWalk([232, 244], 'The Cruachan horseshoe, from the dam.'),
  createMunroWalk([191, 194], 'Down through the Lost Valley.'),
  createMunroWalk([467, 479, 480, 463, 461, 472], 'Six in a day and hardly a steep step.'),
  createMunroWalk([282, 278], 'By the CMD Arête this time. A different mountain.'),
  createMunroWalk([255, 237]),
  createMunroWalk([457, 459, 465, 468, 470], 'The White Mounth round from Loch Muick.'),
  createMunroWalk([312, 313, 303, 295], 'The Ring of Steall. The wire bridge was the crux.'),
  createMunroWalk([392, 386, 383, 384]),
  createMunroWalk([621, 626, 623], 'Peat hags and golden plovers.'),
  createMunroWalk([281, 279]),
  createMunroWalk([968, 957], 'Over the Horns. First trip to Torridon.'),
  createMunroWalk([668, 662, 658]),
  createMunroWalk([179, 178], 'The Aonach Eagach, then the Clachaig.'),
  createMunroWalk([700, 692, 685, 693, 687, 690, 708], 'The South Glen Shiel ridge, end to end.'),
  createMunroWalk([1301], 'Nearly missed the last ferry.'),
  createMunroWalk([953, 954], 'Liathach. Over the pinnacles, slowly.'),
  createMunroWalk([575, 521, 523, 519], 'After a night at Corrour bothy.'),
  createMunroWalk([825, 827, 815], 'The Five Sisters. My knees will remember the descent.'),
  createMunroWalk([1247]),
  createMunroWalk([691, 683], 'Stalkers’ paths all the way up.'),
  createMunroWalk([1003, 1004], 'An Teallach. Best hill so far.'),
  createMunroWalk([278], 'Third time on the Ben, and still finding new corners.'),
  createMunroWalk([296, 289, 285, 314], 'The Grey Corries. Quartzite for miles.'),
  createMunroWalk([688, 701], 'Up by the Forcan Ridge.'),
  createMunroWalk([1184, 1183]),
  createMunroWalk([828, 821, 839], 'The Brothers ridge, with all of Kintail to ourselves.'),
];

/** One summer trip per entry, oldest first. */
export const ALPINE_TRIPS: readonly (readonly SampleWalk[])[] = [
  [
    createAlpineWalk(['breithorn'], 'First four-thousander. Short of breath and grinning.'),
    createAlpineWalk(['allalinhorn'], 'First lift up from Saas-Fee.'),
    createAlpineWalk(['weissmies'], 'Traverse from the Almageller hut.'),
  ],
  [
    createAlpineWalk(['gran-paradiso'], 'Queued for the Madonna. Ibex on the way down.'),
    createAlpineWalk(['mont-blanc'], 'Sunrise on the Bosses ridge.'),
  ],
  [
    createAlpineWalk(['pollux', 'castor'], 'Both twins before the snow softened.'),
    createAlpineWalk(
      ['piramide-vincent', 'ludwigshohe', 'parrotspitze', 'signalkuppe'],
      'Pizza and a headache at the Margherita hut.',
    ),
  ],
  [createAlpineWalk(['matterhorn'], 'Hörnli ridge. Left the hut in the dark, on top by nine.')],
];

function findNextFell(from: Peak, fells: ReadonlySet<Peak>): Peak | undefined {
  return [...fells]
    .filter((fell) => fell.rangeId === from.rangeId)
    .filter((fell) => calculateDistanceM(from, fell) <= MAX_FELL_SPACING_M)
    .sort((a, b) => calculateDistanceM(from, a) - calculateDistanceM(from, b))[0];
}

/** Partitions the Wainwrights into chains of adjacent fells, each starting at its highest. */
export function createWainwrightWalks(): SampleWalk[] {
  const peakIds = BUILT_IN_LISTS.find((list) => list.id === 'wainwrights')?.peakIds ?? [];
  const remainingFells = new Set(
    resolvePeaks(peakIds, indexPeaks()).sort((a, b) => b.heightM - a.heightM),
  );
  const walks: SampleWalk[] = [];
  for (const firstFell of remainingFells) {
    const walkPeakIds: string[] = [];
    let fell: Peak | undefined = firstFell;
    while (fell && walkPeakIds.length < MAX_FELLS_PER_WALK) {
      walkPeakIds.push(fell.id);
      remainingFells.delete(fell);
      fell = findNextFell(fell, remainingFells);
    }
    walks.push({ peakIds: walkPeakIds, notes: '' });
  }
  return walks;
}
