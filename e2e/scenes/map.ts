import { BUILT_IN_LISTS } from '@/domain/catalog/catalog';
import type { BuiltInListId } from '@/domain/catalog/types';
import { BEN_NEVIS_ID, SCAFELL_PIKE_ID } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord, getListPeakIds } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

/** Opens the map with `listIds` active and two in every five of their peaks climbed. */
async function openMapWithLists(app: PreviewApp, ...listIds: BuiltInListId[]) {
  const days = listIds.map((listId) =>
    buildDayRecord({ peakIds: getListPeakIds(listId).filter((_, index) => index % 5 < 2) }),
  );
  await app.commitRecords([...buildActivationRecords(...listIds), ...days]);
  await app.navigateTo('/map');
}

async function openSecondRound(app: PreviewApp) {
  await app.applyControl('log', 'sample');
  await app.navigateTo('/map');
  await app.pressControl(app.t('builtInLists.wainwrights.title'));
}

// Together these scenes show the outline map around every built-in list.
export default {
  'map-colorado': (app) => openMapWithLists(app, 'colorado-14ers'),
  'map-munros': (app) => openMapWithLists(app, 'munros'),
  'map-japan': (app) => openMapWithLists(app, 'hyakumeizan'),
  'map-empty': (app) => app.navigateTo('/map'),
  'map-world': (app) => openMapWithLists(app, ...BUILT_IN_LISTS.map((list) => list.id)),
  'map-badges': (app) => openMapWithLists(app, 'munros', 'corbetts', 'grahams'),
  'map-round-2': openSecondRound,
  async 'map-offline'(app) {
    await openMapWithLists(app, 'adirondack-46');
    await app.applyControl('network', 'offline');
  },
  async 'map-tiles-failed'(app) {
    await app.page.evaluate(() => void Object.assign(cairnbookDev.fakes, { TileMap: () => null }));
    await openMapWithLists(app, 'donalds');
    await app.findControl(app.t('map.retryTiles')).waitFor();
  },
  async 'map-peak-climbed'(app) {
    await app.commitRecords([...buildActivationRecords('munros'), buildDayRecord()]);
    await app.navigateTo(`/map?peakId=${BEN_NEVIS_ID}`);
  },
  'map-peak-unlisted': (app) => app.navigateTo(`/map?peakId=${SCAFELL_PIKE_ID}`),
  async 'map-pan-buttons'(app) {
    await openMapWithLists(app, 'alps-4000');
    await app.pressControl(app.t('map.pan.show'));
  },
  async 'map-as-list'(app) {
    await openSecondRound(app);
    await app.pressControl(matchText(app.t('map.showList')));
  },
} satisfies Scenes;
