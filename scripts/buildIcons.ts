// Renders the app icons and splash images in assets/images from logo.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchChromium } from '../e2e/support/launchChromium';
import { CANVAS_SIZE, drawImages } from './buildIcons/artwork';

const IMAGE_DIRECTORY = join(__dirname, '../assets/images');

function readStonePaths(): string[] {
  const logo = readFileSync(join(IMAGE_DIRECTORY, 'logo.svg'), 'utf8');
  return logo.match(/(?<=<path d=")[^"]+/g) ?? [];
}

async function buildIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const [fileName, content] of Object.entries(drawImages(readStonePaths()))) {
      await page.setContent(
        `<body style="margin: 0"><svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`,
      );
      await page.screenshot({ path: join(IMAGE_DIRECTORY, fileName), omitBackground: true });
      console.log(`wrote assets/images/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
