import type { Browser, Locator, Page } from 'playwright-core';

import type { RecordChange } from '@/domain/records/logRecord';
import { createTranslator } from '@/i18n/createTranslator';
import type { ColorScheme } from '@/theme/colors';
import colorsJson from '@/theme/colors.json';

import type {} from '../../dev/panel/automationBridge';
import { openPage, type PreviewOptions } from './previewPage';

const LAUNCH_TIMEOUT_MS = 180_000;
/** How long the page must stay unchanged after an action. */
const ACTION_QUIET_MS = 30;
/** The same after typing, and before a scene is inspected. It exceeds the debounce of a search field. */
const SETTLED_QUIET_MS = 100;

export type PreviewApp = Awaited<ReturnType<typeof launchPreviewApp>>;

/** Opens the browser preview with empty storage. */
export async function openPreviewApp(browser: Browser, options: PreviewOptions) {
  return launchPreviewApp(await openPage(browser, options), options);
}

/** Loads the preview in `page`, and returns the actions that a test can take. */
export async function launchPreviewApp(page: Page, options: PreviewOptions) {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const waitUntilIdle = (quietDurationMs: number) =>
    page.evaluate((durationMs) => cairnbookBrowser.waitUntilIdle(durationMs), quietDurationMs);
  const waitUntilSettled = () => waitUntilIdle(SETTLED_QUIET_MS);

  async function launchApp(): Promise<void> {
    await page.goto(options.url, { timeout: LAUNCH_TIMEOUT_MS });
    // Every first screen has a heading, the failure screens included.
    await page.waitForFunction(() => document.querySelector('[role=heading]') !== null, null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
    await waitUntilIdle(ACTION_QUIET_MS);
  }

  /** Finds the first visible control. A string must equal its whole accessible name. */
  function findControl(name: string | RegExp): Locator {
    return (['button', 'link', 'tab', 'radio', 'checkbox'] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();
  }

  await launchApp();
  return {
    page,
    pageErrors,
    /** Translates a key, so that a scene works in every language. */
    t: createTranslator(options.languageTag ?? 'en').t,
    findControl,
    waitUntilSettled,
    restartApp: launchApp,
    closeApp: () => page.context().close(),

    async pressControl(name: string | RegExp) {
      await findControl(name).click();
      await waitUntilIdle(ACTION_QUIET_MS);
    },
    async enterText(label: string, text: string) {
      await page
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text);
      await waitUntilSettled();
    },
    async navigateTo(href: string) {
      await page.evaluate((target) => cairnbookDev.router.navigate(target), href);
      await waitUntilIdle(ACTION_QUIET_MS);
    },
    /** Applies an option of the dev panel, for example `('pro', 'annual')`. */
    async applyControl(controlName: string, optionName: string) {
      await page.evaluate(
        async ([control, option]) => {
          const applyOption = cairnbookDev.controls[control]?.[option];
          if (!applyOption) throw new Error(`control ${control} has no option ${option}`);
          await applyOption();
        },
        [controlName, optionName] as const,
      );
      await waitUntilIdle(ACTION_QUIET_MS);
    },
    /** Resolves once the app has drawn itself in `colorScheme`. */
    async setColorScheme(colorScheme: ColorScheme) {
      await page.emulateMedia({ colorScheme });
      await page
        .locator(`[style*="--color-background: ${colorsJson[colorScheme].background}" i]`)
        .waitFor({ state: 'attached' });
      await waitUntilIdle(0);
    },
    async setFontScale(fontScale: number) {
      await page.evaluate(
        (settings) => cairnbookBrowser.accessibilityMonitor.setSettings(settings),
        { fontScale },
      );
      await waitUntilIdle(ACTION_QUIET_MS);
    },
    async commitRecords(records: readonly RecordChange[]) {
      await page.evaluate(
        (changes) => cairnbookDev.runtime.logStore.commitLocalChanges(changes),
        records,
      );
      await waitUntilIdle(ACTION_QUIET_MS);
    },
  };
}

/** Matches an accessible name that contains `text`. */
export function matchText(text: string): RegExp {
  return new RegExp(text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&'));
}
