import { buildCrystal } from '@/test/support/crystalFactory';
import { createCrystalMatcher, createCrystalSearch } from '@/utils/crystalSearch';

const CRYSTALS = [
  buildCrystal({ name: 'Amethyst', aliases: ['Purple Quartz'] }),
  buildCrystal({ name: 'Blue Goldstone' }),
  buildCrystal({ name: 'Citrine' }),
  buildCrystal({ name: 'Clear Quartz', aliases: ['Quartz'] }),
  buildCrystal({ name: 'Fluorite' }),
  buildCrystal({ name: 'Fulgurite' }),
  buildCrystal({ name: 'Goldstone' }),
  buildCrystal({ name: 'Haüyne' }),
  buildCrystal({ name: 'Pyrite', aliases: ['Fool’s Gold', 'Iron Pyrite'] }),
  buildCrystal({ name: 'Rose Quartz' }),
  buildCrystal({ name: 'Tiger’s Eye' }),
];
const searchCrystals = createCrystalSearch(CRYSTALS);
const matchCrystals = createCrystalMatcher(CRYSTALS);

function searchNames(query) {
  return searchCrystals(query).map((crystal) => crystal.name);
}

it.each(['', '  '])('returns the whole catalogue in order for the blank query "%s"', (query) => {
  expect(searchCrystals(query)).toEqual(CRYSTALS);
});

it.each([
  ['the middle of a name', 'ethy', 'Amethyst'],
  ['another case', 'AMETHYST', 'Amethyst'],
  ['a missing accent', 'hauyne', 'Haüyne'],
  ['an extra accent', 'améthyst', 'Amethyst'],
  ['other punctuation', "tiger's-eye", 'Tiger’s Eye'],
  ['a missing space', 'rosequartz', 'Rose Quartz'],
  ['an extra space', 'cit rine ', 'Citrine'],
  ['another word order', 'quartz, rose', 'Rose Quartz'],
  ['part of an alias', 'fools', 'Pyrite'],
])('finds an exact match from %s', (_description, query, expectedName) => {
  expect(matchCrystals(query)).toMatchObject({
    matches: [{ crystal: { name: expectedName } }],
    isApproximate: false,
  });
});

it('reports the alias that matched', () => {
  expect(matchCrystals('fools').matches).toMatchObject([{ alias: 'Fool’s Gold' }]);
});

it('lists a crystal once, without an alias, when its name also matches', () => {
  expect(matchCrystals('pyri').matches).toMatchObject([{ alias: null }]);
});

it('ranks the start of a name above a later word, and both above an alias', () => {
  expect(searchNames('gold')).toEqual(['Goldstone', 'Blue Goldstone', 'Pyrite']);
});

it('ranks a whole alias above part of a name', () => {
  const crystals = [
    buildCrystal({ name: 'Jadeite' }),
    buildCrystal({ name: 'Nephrite', aliases: ['Jade'] }),
  ];

  expect(createCrystalSearch(crystals)('jade')[0].name).toBe('Nephrite');
});

it.each([
  ['amathyst', 'Amethyst'],
  ['amathist', 'Amethyst'],
  ['amath', 'Amethyst'],
  ['flourite', 'Fluorite'],
  ['sitrine', 'Citrine'],
  ['rosequarts', 'Rose Quartz'],
  ['fouls gold', 'Pyrite'],
  ['large amethyst geode', 'Amethyst'],
])('offers the closest match for "%s"', (query, expectedName) => {
  expect(matchCrystals(query)).toMatchObject({
    matches: [{ crystal: { name: expectedName } }],
    isApproximate: true,
  });
});

it('offers every crystal that has the misspelt word', () => {
  expect(searchNames('quarts')).toEqual(['Clear Quartz', 'Rose Quartz', 'Amethyst']);
});

it.each(['Pyrite', 'Blue Goldstone'])('finds %s whichever one of its letters is wrong', (name) => {
  const queries = [...name].map((_, index) => `${name.slice(0, index)}x${name.slice(index + 1)}`);

  expect(queries.filter((query) => !searchNames(query).includes(name))).toEqual([]);
});

it.each(['kryptonite', 'amx', '水晶', 'z'.repeat(100)])('finds nothing for "%s"', (query) => {
  expect(searchCrystals(query)).toEqual([]);
});
