import {
  enterText,
  navigateTo,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { listRecordValues } from '@/db/recordRepository';

import { buildCustomList, CUSTOM_LIST_ID } from './customListRecords';

async function renderProApp(options: RenderAppOptions) {
  const app = await renderApp({ isPro: true, ...options });
  const { database } = app.runtime.logStore;
  return {
    ...app,
    readLists: () => listRecordValues(database, 'customList'),
    readPeaks: () => listRecordValues(database, 'customPeak'),
  };
}

export async function openNewList(options: RenderAppOptions = {}) {
  const app = await renderProApp(options);
  await navigateTo('/edit-list');
  return app;
}

/** Opens the editor of "Family hills" through the menu of its own screen. */
export async function openStoredList(options: RenderAppOptions = {}) {
  const app = await renderProApp({ records: buildCustomList(), ...options });
  await navigateTo(`/lists/${CUSTOM_LIST_ID}`);
  await pressControl('List options');
  await pressControl('Edit list');
  return app;
}

export async function addMatterhorn(): Promise<void> {
  await pressControl('Add peaks');
  await enterText('Peak name', 'Matterhorn');
  await pressControl(/^Matterhorn, Pennine/);
  await pressControl('Done');
}
