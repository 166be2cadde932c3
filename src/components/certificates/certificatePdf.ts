import type { CertificateExporter, PdfDocument } from '@/services/certificateExporter';
import { FONT_ASSETS, getFontStyle } from '@/theme/fonts';

import {
  type CertificateLine,
  type CertificatePage,
  LINE_HEIGHT_RATIO,
  PAGE_PALETTE,
  PAGE_SIZE,
  TEXT_AREA,
} from './certificatePage';

/** Content as tall as the paper can round up into a blank second page. */
const CONTENT_HEIGHT = PAGE_SIZE.height - 4;
const TEXT_AREA_X = (PAGE_SIZE.width - TEXT_AREA.width) / 2;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createLineHtml({
  key,
  text,
  variant,
  color,
  fontSize,
  marginTop,
}: CertificateLine): string {
  const font = getFontStyle(variant, text);
  const declarations = [
    font.fontFamily ? `font-family:${font.fontFamily},serif` : `font-weight:${font.fontWeight}`,
    `font-size:${fontSize}px`,
    `letter-spacing:${font.letterSpacing ?? 0}px`,
    `text-transform:${font.textTransform ?? 'none'}`,
    `margin:${marginTop}px 0 0`,
    `color:${PAGE_PALETTE[color]}`,
  ];
  // The user's own words can run against the direction of the interface language.
  const directionAttribute = key === 'holderName' || key === 'listTitle' ? ' dir="auto"' : '';
  return `<p${directionAttribute} style="${declarations.join(';')}">${escapeHtml(text)}</p>`;
}

async function createFontFaces(lines: readonly CertificateLine[], exporter: CertificateExporter) {
  const usedFamilies = lines.map(({ variant, text }) => getFontStyle(variant, text).fontFamily);
  const fontFaces = Object.entries(FONT_ASSETS)
    .filter(([family]) => usedFamilies.includes(family))
    .map(async ([family, fontAsset]) => {
      const base64 = await exporter.readFontBase64(fontAsset);
      return `@font-face { font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
    });
  return (await Promise.all(fontFaces)).join('\n');
}

/**
 * Returns `page` as one A4 page of HTML that loads no other file. Each platform prints a CSS pixel
 * at its own size, so an SVG viewBox scales the page to the paper. WebKit does not apply that scale
 * to a positioned or transformed element, so the text must use neither.
 */
export async function createCertificatePdf(
  { title, languageTag, direction, artworkSvg, lines }: CertificatePage,
  exporter: CertificateExporter,
): Promise<PdfDocument> {
  const html = `<!DOCTYPE html>
<html lang="${languageTag}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
${await createFontFaces(lines, exporter)}
@page { margin: 0; }
html { background: ${PAGE_PALETTE.surface}; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; font-family: system-ui, sans-serif; }
body > svg { display: block; width: 100%; }
section {
  height: ${TEXT_AREA.height}px; display: flex; flex-direction: column; justify-content: center;
  text-align: center; line-height: ${LINE_HEIGHT_RATIO}; overflow-wrap: break-word;
}
</style>
</head>
<body>
<svg viewBox="0 0 ${PAGE_SIZE.width} ${CONTENT_HEIGHT}">
<svg width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">${artworkSvg}</svg>
<foreignObject x="${TEXT_AREA_X}" y="${TEXT_AREA.top}" width="${TEXT_AREA.width}" height="${TEXT_AREA.height}">
<section>${lines.map(createLineHtml).join('')}</section>
</foreignObject>
</svg>
</body>
</html>`;
  return { html, pageSize: PAGE_SIZE };
}
