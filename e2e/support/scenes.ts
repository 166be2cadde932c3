import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Browser } from 'playwright-core';

import { openPreviewApp, type PreviewApp, type PreviewOptions } from './previewApp';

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

/** Sets `scene` up in a new browser context with onboarding complete, then calls `inspectScene`. */
export async function runScene(
  browser: Browser,
  options: PreviewOptions,
  scene: Scene,
  inspectScene: (app: PreviewApp) => Promise<void>,
): Promise<void> {
  const app = await openPreviewApp(browser, {
    ...options,
    settings: { hasCompletedOnboarding: true },
  });
  try {
    await scene(app);
    await app.page.mouse.move(0, 0);
    await inspectScene(app);
  } finally {
    await app.closeApp();
  }
}
