import { normalizeSearchText, splitSearchWords } from '@/utils/searchText';

it.each([
  ['case', 'ROSE Quartz', 'rosequartz'],
  ['precomposed accents', 'Haüyne', 'hauyne'],
  ['combining accents', 'Hau\u0308yne', 'hauyne'],
  ['punctuation', 'Heat-Treated (Citrine).', 'heattreatedcitrine'],
  ['spacing', ' moon\u00a0 stone\t', 'moonstone'],
  ['full-width forms', 'Ｋ２', 'k2'],
  ['emoji', 'Opal 💎', 'opal'],
])('normalises %s', (_description, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it('keeps the letters of other scripts', () => {
  expect(normalizeSearchText('紫 水晶')).toBe('紫水晶');
});

it.each(["'", '’', '`', '´'])('does not split a word at the apostrophe %s', (apostrophe) => {
  expect(splitSearchWords(`Tiger${apostrophe}s Eye`)).toEqual(['tigers', 'eye']);
});
