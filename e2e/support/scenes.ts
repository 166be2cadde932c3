import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { launchPreviewApp, type PreviewApp } from './previewApp';
import { openPage, type PreviewOptions, resetPage } from './previewPage';

/** Brings a newly installed app into one state of one screen. */
export type Scene = (app: PreviewApp) => Promise<unknown>;

/** The default export of each file in `e2e/scenes/`: scenes by name. */
export type Scenes = Record<string, Scene>;

const SCENES_DIRECTORY = join(__dirname, '../scenes');

/** Returns every scene whose name starts with one of `namePrefixes`, or all when there are none. */
export function listScenes(namePrefixes: readonly string[] = []): [name: string, scene: Scene][] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENES_DIRECTORY)
    .flatMap((fileName) =>
      Object.entries(loadModule(join(SCENES_DIRECTORY, fileName)).default as Scenes),
    )
    .filter(
      ([name]) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

/**
 * Returns a function that sets a scene up on empty storage with onboarding complete, then calls
 * `inspectScene`. It reuses pages, because one that has compiled the bundle launches twice as fast.
 */
export function createSceneRunner(browser: Browser, previewOptions: PreviewOptions) {
  const options = { ...previewOptions, settings: { hasCompletedOnboarding: true } };
  const idlePages: Page[] = [];

  return async function runScene(
    scene: Scene,
    inspectScene: (app: PreviewApp) => Promise<void>,
  ): Promise<void> {
    const page = idlePages.pop() ?? (await openPage(browser, options));
    try {
      const app = await launchPreviewApp(page, options);
      await scene(app);
      await page.mouse.move(0, 0);
      await app.waitUntilSettled();
      await inspectScene(app);
      await resetPage(page, options.url);
      idlePages.push(page);
    } catch (error) {
      await page.context().close();
      throw error;
    }
  };
}
