import { fitFontSize } from '@/domain/certificates/fitFontSize';
import type { TextDirection } from '@/services/layoutDirection';
import { type ColorToken, PALETTES } from '@/theme/colors';
import type { TextVariant } from '@/theme/fonts';

// The one layout behind the screen, the image and the PDF. Lengths are points on an A4 page.

export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_PALETTE = PALETTES.light;
/** The lines are centred in this box, between the emblem and the skyline. */
export const TEXT_AREA = { top: 150, height: 450, width: 475 };
export const LINE_HEIGHT_RATIO = 1.3;

export interface CertificateTexts {
  heading: string;
  listTitle: string;
  awardedTo: string;
  holderName: string;
  achievement: string;
  period: string;
  details: string;
}

export interface CertificateLine {
  key: keyof CertificateTexts;
  text: string;
  /** Selects the font only. */
  variant: TextVariant;
  color: ColorToken;
  fontSize: number;
  marginTop: number;
}

export interface CertificatePage {
  /** The name of an exported file. */
  title: string;
  languageTag: string;
  direction: TextDirection;
  artworkSvg: string;
  lines: readonly CertificateLine[];
}

type LineStyle = Omit<CertificateLine, 'text'> & { maxHeight: number };

const LINE_STYLES: readonly LineStyle[] = [
  { key: 'heading', variant: 'label', color: 'accent', fontSize: 19, maxHeight: 26, marginTop: 0 },
  {
    key: 'listTitle',
    variant: 'display',
    color: 'primary',
    fontSize: 52,
    maxHeight: 72,
    marginTop: 8,
  },
  {
    key: 'awardedTo',
    variant: 'body',
    color: 'textMuted',
    fontSize: 21,
    maxHeight: 21,
    marginTop: 26,
  },
  {
    key: 'holderName',
    variant: 'display',
    color: 'text',
    fontSize: 52,
    maxHeight: 72,
    marginTop: 4,
  },
  {
    key: 'achievement',
    variant: 'body',
    color: 'textMuted',
    fontSize: 21,
    maxHeight: 34,
    marginTop: 6,
  },
  { key: 'period', variant: 'data', color: 'text', fontSize: 18, maxHeight: 24, marginTop: 28 },
  {
    key: 'details',
    variant: 'body',
    color: 'textMuted',
    fontSize: 19,
    maxHeight: 32,
    marginTop: 4,
  },
];

export function layOutLines(texts: CertificateTexts): CertificateLine[] {
  return LINE_STYLES.map(({ maxHeight, ...style }) => {
    const text = texts[style.key];
    const box = { maxFontSize: style.fontSize, width: TEXT_AREA.width, height: maxHeight };
    return { ...style, text, fontSize: fitFontSize(text, box) };
  });
}
