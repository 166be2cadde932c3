import { BEN_NEVIS_ID } from '@/testing/builders';
import { buildActivationRecords, buildCompleteList } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

async function openSampleList(app: PreviewApp, listId: string) {
  await app.applyControl('log', 'sample');
  await app.navigateTo(`/lists/${listId}`);
}

async function openListMenu(app: PreviewApp) {
  await openSampleList(app, 'wainwrights');
  await app.pressControl(app.t('listDetail.menu'));
}

async function loadLapsedLists(app: PreviewApp) {
  await app.applyControl('log', 'sample');
  await app.commitRecords(buildActivationRecords('munros', 'wainwrights', 'alps-4000', 'corbetts'));
}

async function executeSql(app: PreviewApp, sql: string) {
  await app.page.evaluate((script) => {
    const { logStore, syncController } = cairnbookDev.runtime;
    syncController.stop();
    return logStore.database.executeScript(script);
  }, sql);
}

export default {
  async 'failure-newer-database'(app) {
    await executeSql(app, 'PRAGMA user_version = 999');
    await app.restartApp();
  },
  async 'failure-open'(app) {
    // The first migration fails on tables that exist already.
    await executeSql(app, 'PRAGMA user_version = 0');
    await app.restartApp();
  },
  async 'failure-render'(app) {
    await app.page.evaluate(() => {
      const { database } = cairnbookDev.runtime.logStore;
      database.selectRows = () => Promise.reject(new Error('disk I/O error'));
    });
    await app.navigateTo(`/peaks/${BEN_NEVIS_ID}`);
    await app.findControl(app.t('common.retry')).waitFor();
  },
  onboarding: (app) => app.navigateTo('/welcome'),
  async 'onboarding-language'(app) {
    await app.navigateTo('/welcome');
    await app.page.getByRole('button').first().click();
  },
  'not-found': (app) => app.navigateTo('/lists/unknown'),
  'lists-empty': (app) => app.navigateTo('/'),
  lists: (app) => app.applyControl('log', 'sample'),
  'lists-lapsed': loadLapsedLists,
  async 'lists-catalog'(app) {
    await app.commitRecords(buildActivationRecords('adirondack-46'));
    await app.navigateTo('/add-list');
  },
  'list-detail': (app) => openSampleList(app, 'munros'),
  'list-inactive': (app) => app.navigateTo('/lists/hyakumeizan'),
  async 'list-read-only'(app) {
    await loadLapsedLists(app);
    await app.navigateTo('/lists/alps-4000');
  },
  async 'list-complete'(app) {
    await app.commitRecords(buildCompleteList());
    await app.navigateTo('/lists/adirondack-46');
  },
  async 'list-selection'(app) {
    await openSampleList(app, 'munros');
    await app.page.getByRole('checkbox').nth(1).click();
    await app.page.getByRole('checkbox').nth(2).click();
  },
  async 'list-search'(app) {
    await openSampleList(app, 'munros');
    await app.pressControl(app.t('common.search'));
    await app.enterText(app.t('listDetail.search'), 'sgurr');
  },
  async 'list-no-match'(app) {
    await openSampleList(app, 'munros');
    await app.pressControl(app.t('common.search'));
    await app.enterText(app.t('listDetail.search'), 'Everest');
  },
  async 'list-none-climbed'(app) {
    await app.navigateTo('/lists/donalds');
    await app.pressControl(app.t('listDetail.filter.climbed', { number: 0 }));
  },
  async 'list-rounds'(app) {
    await openSampleList(app, 'wainwrights');
    await app.pressControl(app.t('rounds.name', { number: 2 }));
  },
  async 'list-sort'(app) {
    await openSampleList(app, 'munros');
    await app.pressControl(matchText(app.t('listDetail.sortBy')));
  },
  'list-menu': openListMenu,
  async 'list-start-round'(app) {
    await openListMenu(app);
    await app.pressControl(matchText(app.t('rounds.start.action')));
  },
  async 'list-remove-round'(app) {
    await openListMenu(app);
    await app.pressControl(matchText(app.t('rounds.remove.action', { number: 2 })));
  },
} satisfies Scenes;
