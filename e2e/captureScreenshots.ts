// Usage: npm run screenshots -- [--variants light,dark] [--language de] [scene name prefix ...]
// Writes output/screenshots/<language>/<scene>.<variant>.png.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { isLanguageTag } from '@/i18n/languages';

import { launchChromium } from './support/launchChromium';
import { PHONE_VIEWPORT, type PreviewApp } from './support/previewApp';
import { OUTPUT_DIRECTORY, startPreviewServer } from './support/previewServer';
import { listScenes, runScene } from './support/scenes';

const MAX_ERROR_LENGTH = 300;
const VARIANTS = {
  light: { colorScheme: 'light', viewport: PHONE_VIEWPORT, textSize: '100' },
  dark: { colorScheme: 'dark', viewport: PHONE_VIEWPORT, textSize: '100' },
  small: { colorScheme: 'light', viewport: { width: 320, height: 568 }, textSize: '100' },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 }, textSize: '100' },
  largeText: { colorScheme: 'light', viewport: PHONE_VIEWPORT, textSize: '200' },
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
  for (const [variantName, { colorScheme, viewport, textSize }] of Object.entries(VARIANTS)) {
    if (!options.variants.split(',').includes(variantName)) continue;
    await app.page.emulateMedia({ colorScheme });
    await app.page.setViewportSize(viewport);
    await app.applyControl('textSize', textSize);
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
  const previewOptions = { url: server.url, languageTag, deviceScaleFactor: Number(options.scale) };

  for (const [name, scene] of listScenes(namePrefixes)) {
    try {
      await runScene(browser, previewOptions, scene, (app) => captureVariants(app, name));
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
