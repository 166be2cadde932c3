import { createContext, use } from 'react';

import colorsJson from './colors.json';

export type ColorScheme = keyof typeof colorsJson;
export type ColorToken = keyof typeof colorsJson.light;
export type Palette = Record<ColorToken, string>;

export const PALETTES: Record<ColorScheme, Palette> = colorsJson;

/** Provided by ThemeScope, so that classes and colour props change scheme in the same render. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** For props that take a colour value, such as SVG fills. Views use Tailwind classes instead. */
export function usePalette(): Palette {
  return PALETTES[useActiveScheme()];
}

/** The shadow of an element that floats above the screen's content. */
export function useFloatingShadow() {
  return { boxShadow: `0 4px 14px ${usePalette().shadow}` };
}
