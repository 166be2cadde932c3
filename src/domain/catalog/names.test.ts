import { buildPeak, MATTERHORN_ID } from '@/testing/builders';

import { indexPeaks, RANGES_BY_ID } from './catalog';
import { getLocalizedName, listWorldwideNames } from './names';

describe('getLocalizedName', () => {
  test('prefers the exact language tag to its base language', () => {
    const peak = buildPeak({ names: { pt: 'Evereste', 'pt-BR': 'Everest' } });
    expect(getLocalizedName(peak, 'pt-BR')).toBe('Everest');
  });

  test.each([
    ['pt-BR', 'pt'],
    ['zh-Hant', 'zh'],
  ])('falls back from %s to %s', (languageTag, baseLanguage) => {
    expect(getLocalizedName(buildPeak({ names: { [baseLanguage]: 'Base' } }), languageTag)).toBe(
      'Base',
    );
  });

  test('falls back to defaultName, never to English or an alias', () => {
    const peak = buildPeak({
      defaultName: 'Default',
      names: { en: 'English' },
      aliases: ['Alias'],
    });
    expect(getLocalizedName(peak, 'fr')).toBe('Default');
  });

  test('names the Matterhorn Cervin in French', () => {
    const peak = indexPeaks().get(MATTERHORN_ID);
    expect(peak && getLocalizedName(peak, 'fr')).toBe('Cervin');
  });

  test('applies the same fallback to a range', () => {
    const range = RANGES_BY_ID.get('adirondack-mountains');
    expect(range && getLocalizedName(range, 'fr-CA')).toBe('Adirondacks');
  });
});

describe('listWorldwideNames', () => {
  test('lists every other language, including one spelled like the title', () => {
    const peak = buildPeak({ names: { de: 'Matterhorn', fr: 'Cervin', oc: 'Cervin' } });
    expect(listWorldwideNames(peak, 'fr')).toEqual([
      { languageTag: 'de', name: 'Matterhorn' },
      { languageTag: 'oc', name: 'Cervin' },
    ]);
  });

  test('omits aliases', () => {
    expect(listWorldwideNames(buildPeak({ aliases: ['Alias'] }), 'fr')).toEqual([]);
  });
});
