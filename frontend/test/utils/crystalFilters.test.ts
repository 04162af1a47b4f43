import { buildCrystal } from '@/test/support/crystalFactory';
import {
  createFilterPredicate,
  FULL_HARDNESS_RANGE,
  setHardnessRange,
  toggleFilter,
} from '@/utils/crystalFilters';

const PURPLE = { type: 'colour', value: 'purple' };
const GREEN = { type: 'colour', value: 'green' };
const CROWN = { type: 'chakra', value: 'crown' };
const HARDNESS_4_TO_6 = { type: 'hardness', value: { hardnessMin: 4, hardnessMax: 6 } };

function passesFilters(filters, crystalFields) {
  return createFilterPredicate(filters)(buildCrystal(crystalFields));
}

it('accepts any crystal without filters', () => {
  expect(passesFilters([], {})).toBe(true);
});

it.each([
  ['colour', 'green', { colours: ['purple', 'green'] }, { colours: ['purple'] }],
  ['chakra', 'crown', { chakras: ['crown'] }, { chakras: ['root'] }],
  ['zodiac', 'leo', { zodiac: ['leo'] }, { zodiac: [] }],
  ['folkloreTheme', 'calm', { folkloreThemes: ['calm'] }, { folkloreThemes: ['luck'] }],
  ['system', 'cubic', { system: 'cubic' }, { system: null }],
  ['care', 'waterSafe', { waterRating: 'safe' }, { waterRating: 'brief' }],
  ['care', 'sunSafe', { sunlightRating: 'safe' }, { sunlightRating: 'brief' }],
  ['care', 'hazardFree', { hazards: [] }, { hazards: [{ kind: 'lead', warning: 'Toxic.' }] }],
])('applies the %s filter %s', (type, value, matchingFields, otherFields) => {
  expect(passesFilters([{ type, value }], matchingFields)).toBe(true);
  expect(passesFilters([{ type, value }], otherFields)).toBe(false);
});

it('combines filters of one group with OR', () => {
  expect(passesFilters([PURPLE, GREEN], { colours: ['green'] })).toBe(true);
});

it('combines groups with AND', () => {
  expect(passesFilters([PURPLE, CROWN], { colours: ['purple'], chakras: ['root'] })).toBe(false);
});

it('combines care requirements with AND', () => {
  const filters = [
    { type: 'care', value: 'waterSafe' },
    { type: 'care', value: 'sunSafe' },
  ];

  expect(passesFilters(filters, { waterRating: 'safe', sunlightRating: 'avoid' })).toBe(false);
});

it.each([
  [3, 3.5, false],
  [3.5, 4, true],
  [3, 7, true],
  [6, 6.5, true],
  [6.5, 7, false],
])('tests whether hardness %d to %d overlaps 4 to 6', (hardnessMin, hardnessMax, isExpected) => {
  expect(passesFilters([HARDNESS_4_TO_6], { hardnessMin, hardnessMax })).toBe(isExpected);
});

it('adds a filter that is not selected', () => {
  expect(toggleFilter([PURPLE], GREEN)).toEqual([PURPLE, GREEN]);
});

it('removes a filter that is selected', () => {
  expect(toggleFilter([PURPLE, GREEN], { ...PURPLE })).toEqual([GREEN]);
});

it('replaces the previous hardness range', () => {
  const range = { hardnessMin: 5, hardnessMax: 6 };

  expect(setHardnessRange([HARDNESS_4_TO_6], range)).toEqual([{ type: 'hardness', value: range }]);
});

it('removes the hardness filter when its range is the whole scale', () => {
  expect(setHardnessRange([PURPLE, HARDNESS_4_TO_6], FULL_HARDNESS_RANGE)).toEqual([PURPLE]);
});
