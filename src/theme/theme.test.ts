import { type ColorToken, PALETTES } from './colors';
import { getFontStyle, getLineHeightStyle } from './fonts';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const GROUNDS: ColorToken[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorToken[] = ['text', 'textMuted', 'primary', 'accent', 'danger'];
const TEXT_PAIRS: [foreground: ColorToken, ground: ColorToken][] = [
  ...TEXT_COLORS.flatMap((color) =>
    GROUNDS.map((ground): [ColorToken, ColorToken] => [color, ground]),
  ),
  ['onPrimary', 'primary'],
  ['background', 'text'],
  ['primary', 'primarySubtle'],
  ['text', 'primarySubtle'],
  ['textMuted', 'primarySubtle'],
  ['accent', 'accentSubtle'],
  ['text', 'accentSubtle'],
  ['danger', 'dangerSubtle'],
  ['text', 'dangerSubtle'],
  ['text', 'mapLand'],
  ['text', 'mapWater'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const channel = parseInt(hexColor.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (foreground, ground) => {
    expect(calculateContrast(palette[foreground], palette[ground])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each<ColorToken>([...GROUNDS, 'mapLand'])('an outline on %s meets WCAG AA', (ground) => {
    expect(calculateContrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

describe('getFontStyle', () => {
  test.each(['Mönch · 4,107 m', 'Núi Phú Sĩ', '−4 °C…'])('sets %s in Fraunces', (text) => {
    expect(getFontStyle('heading', text)).toEqual({ fontFamily: 'Fraunces_600SemiBold' });
  });

  test.each(['Маттерхорн', '富士山', 'ماترهورن'])(
    'sets %s in the system font at the same weight',
    (text) => {
      expect(getFontStyle('heading', text)).toEqual({ fontWeight: '600' });
    },
  );

  test('sets a Cyrillic label in IBM Plex Mono', () => {
    expect(getFontStyle('label', 'Высота').fontFamily).toBe('IBMPlexMono_500Medium');
  });

  test('does not letter-space a label in a joining script', () => {
    expect(getFontStyle('label', 'الارتفاع').letterSpacing).toBeUndefined();
  });
});

describe('getLineHeightStyle', () => {
  test.each(['ที่นี่', 'चोटियाँ', 'சிகரம்', 'يوميات'])('gives %s a taller line', (text) => {
    expect(getLineHeightStyle('title', text)).toEqual({ lineHeight: 33 });
  });

  test.each(['Ben Nevis', '富士山', 'פסגות', '۲۸۲'])('keeps the default line for %s', (text) => {
    expect(getLineHeightStyle('title', text)).toEqual({});
  });
});
