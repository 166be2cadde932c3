// Usage: npm run screenshots -- [--variants light,dark] [--language de] [scene name prefix ...]
// Writes output/screenshots/<language>/<scene>.<variant>.png.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { isLanguageTag } from '@/i18n/languages';

import { launchChromium } from './support/launchChromium';
import type { PreviewApp } from './support/previewApp';
import { PHONE_VIEWPORT } from './support/previewPage';
import { OUTPUT_DIRECTORY, startPreviewServer } from './support/previewServer';
import { createSceneRunner, listScenes } from './support/scenes';

const MAX_ERROR_LENGTH = 300;
const VARIANTS = {
  light: { colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1 },
  dark: { colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  small: { colorScheme: 'light', viewport: { width: 320, height: 568 }, fontScale: 1 },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 }, fontScale: 1 },
  largeText: { colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 2 },
} as const;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
    language: { type: 'string', default: 'en' },
    scale: { type: 'string', default: '1' },
  },
});

async function captureVariants(app: PreviewApp, sceneName: string): Promise<void> {
  for (const [variantName, { colorScheme, viewport, fontScale }] of Object.entries(VARIANTS)) {
    if (!options.variants.split(',').includes(variantName)) continue;
    await app.setColorScheme(colorScheme);
    await app.page.setViewportSize(viewport);
    await app.setFontScale(fontScale);
    await app.waitUntilSettled();
    const path = join(
      OUTPUT_DIRECTORY,
      'screenshots',
      options.language,
      `${sceneName}.${variantName}.png`,
    );
    await app.page.screenshot({ path });
  }
}

async function captureScreenshots(): Promise<void> {
  const languageTag = options.language;
  if (!isLanguageTag(languageTag))
    throw new Error(`language ${languageTag} is not an interface locale`);
  const server = await startPreviewServer();
  const browser = await launchChromium();
  const runScene = createSceneRunner(browser, {
    url: server.url,
    languageTag,
    deviceScaleFactor: Number(options.scale),
  });

  for (const [name, scene] of listScenes(namePrefixes)) {
    try {
      await runScene(scene, (app) => captureVariants(app, name));
      console.log(`captured ${name}`);
    } catch (error) {
      console.error(`scene ${name} failed: ${String(error).slice(0, MAX_ERROR_LENGTH)}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
  server.stop();
}

void captureScreenshots();
