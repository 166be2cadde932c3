import logoJson from '@assets/artwork/logo.json';

import { CONTOUR_OPACITY, getContourLayers } from '@/components/ui/Contours';
import { SKYLINE_HEIGHT, SKYLINE_WIDTH, type SkylineMountain } from '@/domain/lists/skyline';

import { PAGE_PALETTE, PAGE_SIZE } from './certificatePage';

const { width, height } = PAGE_SIZE;
const OUTER_FRAME_INSET = 20;
const INNER_FRAME_INSET = 27;
const EMBLEM = { centerY: 104, radius: 44, logoSize: 60 };
const SUN = { centerY: 700, radius: 78 };
const MOUNTAIN_HEIGHT = 165;
/** Turns the landscape contour drawing upright and scales it to cover the page. */
const CONTOUR_TRANSFORM = `translate(${width + 20} -20) rotate(90) scale(2.5)`;

function createRectanglePath(inset: number): string {
  return `M${inset} ${inset}H${width - inset}V${height - inset}H${inset}Z`;
}

function drawContours(): string {
  const paths = getContourLayers(0).map(
    ({ path, strokeWidth }) => `<path d="${path}" stroke-width="${strokeWidth / 2}"/>`,
  );
  return `<g transform="${CONTOUR_TRANSFORM}" fill="none" stroke="${PAGE_PALETTE.contour}" stroke-opacity="${CONTOUR_OPACITY}" stroke-linejoin="round">${paths.join('')}</g>`;
}

function drawSkyline(mountains: readonly SkylineMountain[]): string {
  const paths = mountains.flatMap(({ bodyPath, shadePath }) => [
    `<path d="${bodyPath}" fill="${PAGE_PALETTE.chartFilled}"/>`,
    `<path d="${shadePath}" fill="${PAGE_PALETTE.chartFilledShade}"/>`,
  ]);
  const top = height - INNER_FRAME_INSET - MOUNTAIN_HEIGHT;
  const scaleX = (width - 2 * INNER_FRAME_INSET) / SKYLINE_WIDTH;
  const scaleY = MOUNTAIN_HEIGHT / SKYLINE_HEIGHT;
  return [
    `<circle cx="${width / 2}" cy="${SUN.centerY}" r="${SUN.radius}" fill="${PAGE_PALETTE.accentSubtle}"/>`,
    `<g transform="translate(${INNER_FRAME_INSET} ${top}) scale(${scaleX} ${scaleY})">${paths.join('')}</g>`,
  ].join('');
}

/** The first path is the page's margin, which covers whatever extends beyond the frame. */
function drawFrame(): string {
  const { surface, accent } = PAGE_PALETTE;
  const innerPath = createRectanglePath(INNER_FRAME_INSET);
  return [
    `<path d="${createRectanglePath(-OUTER_FRAME_INSET)}${innerPath}" fill="${surface}" fill-rule="evenodd"/>`,
    `<path d="${createRectanglePath(OUTER_FRAME_INSET)}" fill="none" stroke="${accent}" stroke-width="2.5"/>`,
    `<path d="${innerPath}" fill="none" stroke="${accent}" stroke-width="1"/>`,
  ].join('');
}

function drawEmblem(): string {
  const { surface, accent, primary } = PAGE_PALETTE;
  const { centerY, radius, logoSize } = EMBLEM;
  const logoScale = logoSize / Number(logoJson.viewBox.split(' ')[2]);
  const logoOffset = -logoSize / 2;
  return [
    `<g transform="translate(${width / 2} ${centerY})">`,
    `<circle r="${radius}" fill="${surface}" stroke="${accent}" stroke-width="1.5"/>`,
    `<circle r="${radius - 5}" fill="none" stroke="${accent}" stroke-width="0.6"/>`,
    `<path transform="translate(${logoOffset} ${logoOffset}) scale(${logoScale})" d="${logoJson.path}" fill="${primary}"/>`,
    '</g>',
  ].join('');
}

/** Returns everything on a certificate except its text, as an SVG document. */
export function createArtworkSvg(mountains: readonly SkylineMountain[]): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<path d="${createRectanglePath(0)}" fill="${PAGE_PALETTE.surface}"/>`,
    drawContours(),
    drawSkyline(mountains),
    drawFrame(),
    drawEmblem(),
    '</svg>',
  ].join('');
}
