import { BUILT_IN_LISTS } from '@/domain/catalog/catalog';
import type { BuiltInListId } from '@/domain/catalog/types';
import { BEN_NEVIS_ID, SCAFELL_PIKE_ID } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord, getListPeakIds } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scene, Scenes } from '../support/scenes';

/** Opens the map with `listIds` active and two in every five of their peaks climbed. */
async function openMapWithLists(app: PreviewApp, ...listIds: BuiltInListId[]) {
  const days = listIds.map((listId) =>
    buildDayRecord({ peakIds: getListPeakIds(listId).filter((_, index) => index % 5 < 2) }),
  );
  await app.commitRecords([...buildActivationRecords(...listIds), ...days]);
  await app.navigateTo('/map');
}

async function openSampleMap(app: PreviewApp, listId: BuiltInListId) {
  await app.applyControl('log', 'sample');
  await app.navigateTo('/map');
  await app.pressControl(app.t(`builtInLists.${listId}.title`));
}

const listScenes = BUILT_IN_LISTS.map(({ id }): [string, Scene] => [
  `map-list-${id}`,
  (app) => openMapWithLists(app, id),
]);

export default {
  ...Object.fromEntries(listScenes),
  'map-empty': (app) => app.navigateTo('/map'),
  'map-world': (app) => openMapWithLists(app, ...BUILT_IN_LISTS.map((list) => list.id)),
  'map-badges': (app) => openMapWithLists(app, 'munros', 'corbetts', 'grahams', 'wainwrights'),
  'map-round-2': (app) => openSampleMap(app, 'wainwrights'),
  async 'map-offline'(app) {
    await openSampleMap(app, 'munros');
    await app.applyControl('network', 'offline');
  },
  async 'map-tiles-failed'(app) {
    await app.page.evaluate(() => void Object.assign(cairnbookDev.fakes, { TileMap: () => null }));
    await openMapWithLists(app, 'munros');
    await app.findControl(app.t('map.retryTiles')).waitFor();
  },
  async 'map-peak-climbed'(app) {
    await openSampleMap(app, 'munros');
    await app.navigateTo(`/map?peakId=${BEN_NEVIS_ID}`);
  },
  'map-peak-unlisted': (app) => app.navigateTo(`/map?peakId=${SCAFELL_PIKE_ID}`),
  async 'map-pan-buttons'(app) {
    await openMapWithLists(app, 'alps-4000');
    await app.pressControl(app.t('map.pan.show'));
  },
  async 'map-as-list'(app) {
    await openSampleMap(app, 'wainwrights');
    await app.pressControl(matchText(app.t('map.showList')));
  },
} satisfies Scenes;
