import type { Browser, Locator, Page } from 'playwright-core';

import type { RecordChange } from '@/domain/records/logRecord';
import { createTranslator } from '@/i18n/createTranslator';
import type { LanguageTag } from '@/i18n/languages';
import { type Settings, SETTINGS_STORAGE_KEY } from '@/store/settingsStore';

import type {} from '../../dev/panel/automationBridge';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;
const LAUNCH_TIMEOUT_MS = 180_000;
/** Covers a debounced search and the frames that a list needs to measure its rows. */
const SETTLE_DURATION_MS = 250;

export interface PreviewOptions {
  url: string;
  languageTag?: LanguageTag;
  /** Stored before the first launch. Omit it for a true first launch. */
  settings?: Partial<Settings>;
  deviceScaleFactor?: number;
}

export type PreviewApp = Awaited<ReturnType<typeof openPreviewApp>>;

async function openPage(
  browser: Browser,
  { languageTag = 'en', settings, deviceScaleFactor }: PreviewOptions,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor,
    locale: languageTag === 'en' ? 'en-GB' : languageTag,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in __name, which must exist wherever their source is evaluated.
  await context.addInitScript(
    'globalThis.__name = (value) => value; globalThis.isDevPanelHidden = true;',
  );
  if (settings) {
    await context.addInitScript(
      ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [SETTINGS_STORAGE_KEY, JSON.stringify(settings)] as const,
    );
  }
  // A dev server would otherwise reload the page whenever a source file changes.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  return context.newPage();
}

/** Opens the browser preview with empty storage, and returns the actions that a test can take. */
export async function openPreviewApp(browser: Browser, options: PreviewOptions) {
  const page = await openPage(browser, options);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const waitUntilSettled = () => page.waitForTimeout(SETTLE_DURATION_MS);

  async function launchApp(): Promise<void> {
    await page.goto(options.url, { timeout: LAUNCH_TIMEOUT_MS });
    await page.waitForFunction(() => Boolean(globalThis.cairnbookDev), null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
    await waitUntilSettled();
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
      await waitUntilSettled();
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
      await waitUntilSettled();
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
      await waitUntilSettled();
    },
    async commitRecords(records: readonly RecordChange[]) {
      await page.evaluate(
        (changes) => cairnbookDev.runtime.logStore.commitLocalChanges(changes),
        records,
      );
      await waitUntilSettled();
    },
  };
}

/** Matches an accessible name that contains `text`. */
export function matchText(text: string): RegExp {
  return new RegExp(text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&'));
}
