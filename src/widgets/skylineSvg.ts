import { SKYLINE_HEIGHT, SKYLINE_WIDTH } from '@/domain/lists/skyline';
import type { WidgetContent } from '@/domain/widgetSnapshot';
import type { Palette } from '@/theme/colors';

/** Returns an SVG document of `width` × `height`, filled from the start edge by `filledFraction`. */
export function createSkylineSvg(
  { mountains, filledFraction, direction }: WidgetContent,
  palette: Palette,
  { width, height }: { width: number; height: number },
): string {
  const drawMountains = (bodyColor: string, shadeColor: string) =>
    mountains
      .map(
        ({ bodyPath, shadePath }) =>
          `<path d="${bodyPath}" fill="${bodyColor}"/><path d="${shadePath}" fill="${shadeColor}"/>`,
      )
      .join('');
  const fillWidth = SKYLINE_WIDTH * filledFraction;
  const fillX = direction === 'rtl' ? SKYLINE_WIDTH - fillWidth : 0;
  const filledLayer = [
    `<defs><clipPath id="fill"><rect x="${fillX}" y="0" width="${fillWidth}" height="${SKYLINE_HEIGHT}"/></clipPath></defs>`,
    `<g clip-path="url(#fill)">${drawMountains(palette.chartFilled, palette.chartFilledShade)}</g>`,
  ].join('');

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${SKYLINE_WIDTH} ${SKYLINE_HEIGHT}" preserveAspectRatio="none">`,
    drawMountains(palette.chartUnfilled, palette.chartUnfilledShade),
    fillWidth > 0 ? filledLayer : '',
    '</svg>',
  ].join('');
}
