// Usage: npx tsx scripts/map/buildMarkers.ts
// Renders the tile map's marker images. They use the light colours, which read on either scheme.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';

import { CLUSTER_DIAMETER, getPinDiameter, type PinSize } from '@/domain/map/markers';
import colors from '@/theme/colors.json';

interface MarkerDrawing {
  name: string;
  diameter: number;
  content: string;
}

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/map/markers');
const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
const FONT_PATH =
  require.resolve('@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf');
const PIN_SIZES: PinSize[] = ['small', 'medium', 'large', 'selected'];
const CLUSTER_MIN_COUNTS = [3, 5, 10, 20, 50, 100, 200, 500];
const PIXEL_DENSITIES = [1, 2, 3];
const { primary, onPrimary, outline, surface, text } = colors.light;

function drawDisc(diameter: number, isClimbed: boolean): string {
  const [fill, stroke] = isClimbed ? [primary, onPrimary] : [surface, outline];
  const strokeWidth = Math.max(1.25, diameter / 14);
  return `<circle r="${(diameter - strokeWidth) / 2}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function drawTick(width: number, offsetY = 0): string {
  return `<path d="M-5 0l3.5 3.5L5-3.5" transform="translate(0 ${offsetY}) scale(${width / 10})"
    fill="none" stroke="${onPrimary}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawCount(minCount: number, fill: string, baselineY: number): string {
  return `<text y="${baselineY}" text-anchor="middle" font-family="Mono" font-size="12" fill="${fill}">${minCount}+</text>`;
}

function drawMarkers(isClimbed: boolean): MarkerDrawing[] {
  const state = isClimbed ? 'climbed' : 'unclimbed';
  const pins = PIN_SIZES.map((size) => {
    const diameter = getPinDiameter(size, isClimbed);
    const content = drawDisc(diameter, isClimbed) + (isClimbed ? drawTick(diameter * 0.4) : '');
    return { name: `pin-${size}-${state}`, diameter, content };
  });
  const clusters = CLUSTER_MIN_COUNTS.map((minCount) => {
    const caption = isClimbed
      ? drawTick(8, -9) + drawCount(minCount, onPrimary, 8)
      : drawCount(minCount, text, 4);
    const content = drawDisc(CLUSTER_DIAMETER, isClimbed) + caption;
    return { name: `cluster-${minCount}-${state}`, diameter: CLUSTER_DIAMETER, content };
  });
  return [...pins, ...clusters];
}

async function buildMarkers(): Promise<void> {
  const font = readFileSync(FONT_PATH, 'base64');
  const style = `body { margin: 0 } @font-face { font-family: Mono; src: url(data:font/ttf;base64,${font}) }`;
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  try {
    for (const density of PIXEL_DENSITIES) {
      const page = await browser.newPage({ deviceScaleFactor: density });
      for (const { name, diameter, content } of [...drawMarkers(true), ...drawMarkers(false)]) {
        const viewBox = `${-diameter / 2} ${-diameter / 2} ${diameter} ${diameter}`;
        await page.setContent(
          `<style>${style}</style><svg width="${diameter}" viewBox="${viewBox}" display="block">${content}</svg>`,
        );
        await page.evaluate('document.fonts.ready');
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, `${name}${density === 1 ? '' : `@${density}x`}.png`),
          clip: { x: 0, y: 0, width: diameter, height: diameter },
          omitBackground: true,
        });
      }
    }
  } finally {
    await browser.close();
  }
}

void buildMarkers();
