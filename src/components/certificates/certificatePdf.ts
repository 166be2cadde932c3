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

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Lengths are relative to the page's width, because each platform prints a CSS pixel differently. */
function toCssLength(points: number): string {
  return `${((points * 100) / PAGE_SIZE.width).toFixed(3)}cqw`;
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
    `font-size:${toCssLength(fontSize)}`,
    `letter-spacing:${toCssLength(font.letterSpacing ?? 0)}`,
    `text-transform:${font.textTransform ?? 'none'}`,
    `margin:${toCssLength(marginTop)} 0 0`,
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

/** Returns `page` as one A4 page of HTML that loads no other file. */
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
body { margin: 0; container-type: inline-size; font-family: system-ui, sans-serif; }
main { position: relative; height: ${toCssLength(CONTENT_HEIGHT)}; overflow: hidden; }
svg { display: block; width: 100%; height: 100%; }
section {
  position: absolute; top: ${toCssLength(TEXT_AREA.top)}; left: 0; right: 0; margin: 0 auto;
  width: ${toCssLength(TEXT_AREA.width)}; height: ${toCssLength(TEXT_AREA.height)};
  display: flex; flex-direction: column; justify-content: center;
  text-align: center; line-height: ${LINE_HEIGHT_RATIO}; overflow-wrap: anywhere;
}
</style>
</head>
<body><main>${artworkSvg}<section>${lines.map(createLineHtml).join('')}</section></main></body>
</html>`;
  return { html, pageSize: PAGE_SIZE };
}
