import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import type { TextStyle } from 'react-native';

import typographyJson from './typography.json';

export const FONT_ASSETS = {
  Fraunces_400Regular,
  Fraunces_500Medium,
  Fraunces_600SemiBold,
  IBMPlexMono_500Medium,
  IBMPlexMono_600SemiBold,
};

// Each pattern matches a character outside the font's scripts. U+2000 to U+22FF is punctuation and signs.
const NON_LATIN_PATTERN = /[^\0-\u02ff\u1e00-\u1eff\u2000-\u22ff]/;
const NON_LATIN_OR_CYRILLIC_PATTERN = /[^\0-\u02ff\u0400-\u04ff\u1e00-\u1eff\u2000-\u22ff]/;

interface Font {
  family: keyof typeof FONT_ASSETS;
  weight: TextStyle['fontWeight'];
  unsupportedPattern: RegExp;
}

const FONTS = {
  serif: { family: 'Fraunces_400Regular', weight: '400', unsupportedPattern: NON_LATIN_PATTERN },
  serifMedium: {
    family: 'Fraunces_500Medium',
    weight: '500',
    unsupportedPattern: NON_LATIN_PATTERN,
  },
  serifBold: {
    family: 'Fraunces_600SemiBold',
    weight: '600',
    unsupportedPattern: NON_LATIN_PATTERN,
  },
  mono: {
    family: 'IBMPlexMono_500Medium',
    weight: '500',
    unsupportedPattern: NON_LATIN_OR_CYRILLIC_PATTERN,
  },
  monoBold: {
    family: 'IBMPlexMono_600SemiBold',
    weight: '600',
    unsupportedPattern: NON_LATIN_OR_CYRILLIC_PATTERN,
  },
} satisfies Record<string, Font>;

export type TextVariant = keyof typeof typographyJson;

export const TYPOGRAPHY = typographyJson as Record<
  TextVariant,
  { font: keyof typeof FONTS; size: number; lineHeight: number; maxScale: number }
>;

const LABEL_LETTER_SPACING = 0.6;

/** Returns the font of `variant`, or the system font at its weight when `text` needs another script. */
export function getFontStyle(variant: TextVariant, text: string): TextStyle {
  const font = FONTS[TYPOGRAPHY[variant].font];
  if (font.unsupportedPattern.test(text)) return { fontWeight: font.weight };
  return variant === 'label'
    ? { fontFamily: font.family, letterSpacing: LABEL_LETTER_SPACING, textTransform: 'uppercase' }
    : { fontFamily: font.family };
}

// A letter of Arabic script, of an Indic script, or of Thai or Lao.
const TALL_SCRIPT_PATTERN = /(?=\p{L})[\u0600-\u06ff\u0900-\u0eff]/u;
const TALL_LINE_HEIGHT_RATIO = 1.5;

export function getTallLineHeight(variant: TextVariant): number {
  return Math.ceil(TYPOGRAPHY[variant].size * TALL_LINE_HEIGHT_RATIO);
}

/** Returns a taller line when `text` stacks marks above and below its letters, which a phone would clip. */
export function getLineHeightStyle(variant: TextVariant, text: string): TextStyle {
  return TALL_SCRIPT_PATTERN.test(text) ? { lineHeight: getTallLineHeight(variant) } : {};
}
