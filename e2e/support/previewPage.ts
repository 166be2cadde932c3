import type { Browser, Page } from 'playwright-core';

import type { LanguageTag } from '@/i18n/languages';
import { type Settings, SETTINGS_STORAGE_KEY } from '@/store/settingsStore';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;

export interface PreviewOptions {
  url: string;
  languageTag?: LanguageTag;
  /** Stored before the first launch. Omit it for a true first launch. */
  settings?: Partial<Settings>;
  deviceScaleFactor?: number;
}

/** Opens a blank page the size of a phone, in a browser context of its own. */
export async function openPage(
  browser: Browser,
  { url, languageTag = 'en', settings, deviceScaleFactor }: PreviewOptions,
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
      ([origin, key, value]) => {
        if (location.origin !== origin) return;
        localStorage.setItem(key, localStorage.getItem(key) ?? value);
      },
      [new URL(url).origin, SETTINGS_STORAGE_KEY, JSON.stringify(settings)] as const,
    );
  }
  // A dev server would otherwise reload the page whenever a source file changes.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  return context.newPage();
}

/** Returns `page` to the state in which `openPage` left it, with empty storage for `url`. */
export async function resetPage(page: Page, url: string): Promise<void> {
  page.removeAllListeners('pageerror');
  // Leaving the app stops its SQLite worker, which holds the database files open.
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(url).origin,
    storageTypes: 'all',
  });
  await session.detach();
  await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' });
  await page.setViewportSize(PHONE_VIEWPORT);
}
