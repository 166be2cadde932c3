import {
  buildCustomList,
  CUSTOM_LIST_ID,
  CUSTOM_LIST_PEAK_IDS,
  CUSTOM_PEAK,
} from '@/components/listEditor/testing/customListRecords';
import { buildDayRecord } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

async function openNewList(app: PreviewApp) {
  await app.applyControl('pro', 'annual');
  await app.navigateTo('/edit-list');
}

async function openStoredList(app: PreviewApp, records = buildCustomList()) {
  await app.applyControl('pro', 'annual');
  await app.commitRecords(records);
  await app.navigateTo(`/edit-list?listId=${CUSTOM_LIST_ID}`);
}

function openCompleteList(app: PreviewApp) {
  const day = buildDayRecord({ peakIds: CUSTOM_LIST_PEAK_IDS });
  return openStoredList(app, [...buildCustomList(), day]);
}

async function openMemberMenu(app: PreviewApp) {
  await openStoredList(app);
  await app.pressControl(matchText(CUSTOM_PEAK.name));
}

async function openPeakForm(app: PreviewApp) {
  await openNewList(app);
  await app.pressControl(app.t('peak.custom'));
}

async function openPlaceSearch(app: PreviewApp) {
  await openPeakForm(app);
  await app.pressControl(matchText(app.t('customPeak.search.title')));
}

async function searchPlaces(app: PreviewApp, controlName: string, optionName: string) {
  await openPlaceSearch(app);
  await app.applyControl(controlName, optionName);
  await app.enterText(app.t('customPeak.search.field'), 'Mount');
  await app.pressControl(app.t('common.search'));
}

export default {
  'list-editor-new': openNewList,
  async 'list-editor-errors'(app) {
    await openNewList(app);
    await app.pressControl(app.t('listEditor.save'));
  },
  'list-editor-members': (app) => openStoredList(app),
  async 'list-editor-picker'(app) {
    await openStoredList(app);
    await app.pressControl(app.t('listEditor.addPeaks'));
    await app.enterText(app.t('peakSearch.placeholder'), 'Ben M');
    await app.page.getByRole('checkbox').first().click();
  },
  'list-editor-menu': openMemberMenu,
  async 'list-editor-delete'(app) {
    await openCompleteList(app);
    await app.pressControl(app.t('listEditor.delete.action'));
  },
  async 'custom-peak-errors'(app) {
    await openPeakForm(app);
    await app.pressControl(app.t('customPeak.add'));
  },
  async 'custom-peak-edit'(app) {
    await openMemberMenu(app);
    await app.pressControl(app.t('customPeak.edit'));
  },
  'custom-peak-search': openPlaceSearch,
  'custom-peak-search-results': (app) => searchPlaces(app, 'placeSearch', 'succeed'),
  'custom-peak-search-offline': (app) => searchPlaces(app, 'network', 'offline'),
} satisfies Scenes;
