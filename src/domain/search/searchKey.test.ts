import { createSearchKey } from './searchKey';

test.each([
  ['case', 'BEN NEVIS', 'ben nevis'],
  ['accents', 'Dôme du Goûter', 'dome du gouter'],
  ['decomposed accents', 'Mo\u0308nch', 'Mönch'],
  ['spaces', ' Ben \u00a0Nevis\n', 'bennevis'],
  ['hyphens', 'Geal-charn', 'geal charn'],
  ['full stops', 'St. Sunday Crag', 'st sunday crag'],
  ['straight apostrophes', "A' Chailleach", 'a chailleach'],
  ['curly apostrophes', 'Dent d’Hérens', "dent d'herens"],
  ['ø', 'Galdhøpiggen Ø', 'galdhopiggen o'],
  ['ł', 'Łomnica', 'lomnica'],
  ['đ', 'Đeravica', 'deravica'],
  ['ß', 'Großglockner', 'grossglockner'],
  ['dotless ı', 'Ağrı Dağı', 'agri dagi'],
  ['dotted İ', 'İda', 'ida'],
  ['final sigma', 'ΌΛΥΜΠΟΣ', 'ολυμποσ'],
  ['the kana script', 'ふじさん', 'フジサン'],
  ['half-width kana', 'ﾓﾝﾌﾞﾗﾝ', 'モンブラン'],
  ['the size of ケ', '槍ヶ岳', '槍ケ岳'],
  ['full-width Latin letters', 'Ｋ２', 'k2'],
  ['parentheses', 'Sgurr Fiona (An Teallach)', 'sgurr fiona an teallach'],
  ['slashes', 'Aoraki / Mount Cook', 'aoraki mount cook'],
  ['soft hyphens', 'Finster\u00adaarhorn', 'finsteraarhorn'],
  ['zero-width non-joiners', 'علم\u200cکوه', 'علم کوه'],
  ['Chinese middle dots', '阿空·加瓜', '阿空加瓜'],
  ['Japanese double hyphens', 'モン＝ブラン', 'モンブラン'],
  ['the Hebrew geresh', 'פוג׳י', "פוג'י"],
  ['Hebrew points', 'שׁ\u05b8', 'ש'],
])('ignores %s', (_, name, query) => {
  expect(createSearchKey(query)).toBe(createSearchKey(name));
});

test.each([
  ['kana voicing marks', 'ガ', 'カ'],
  ['kana semi-voicing marks', 'ぱ', 'は'],
  ['Devanagari vowel signs', 'कैलाश', 'कलश'],
  ['Tamil vowel signs', 'மலை', 'மல'],
])('keeps %s', (_, name, query) => {
  expect(createSearchKey(name)).not.toBe(createSearchKey(query));
});

test('does not match a voiced kana by its unvoiced prefix', () => {
  expect(createSearchKey('ガ')).not.toContain(createSearchKey('カ'));
});
