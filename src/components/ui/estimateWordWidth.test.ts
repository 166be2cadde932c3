import { estimateLongestWordWidth } from './estimateWordWidth';

test('only the longest word counts', () => {
  expect(estimateLongestWordWidth('Четырёхтысячники Альп', 'title')).toBe(
    estimateLongestWordWidth('Четырёхтысячники', 'title'),
  );
});

test('a hyphen separates words', () => {
  expect(estimateLongestWordWidth('Colorado-Gipfel', 'title')).toBe(
    estimateLongestWordWidth('Colorado', 'title'),
  );
});

test('a script that wraps without spaces needs no width', () => {
  expect(estimateLongestWordWidth('日本百名山', 'title')).toBe(0);
});
