import { buildCrystal } from '@/test/support/crystalFactory';
import { getIndexLetter, insertLetterHeadings } from '@/utils/crystalListItems';

function buildMatch(name) {
  return { crystal: buildCrystal({ name }), alias: null };
}

it('inserts a heading before the first crystal of each letter', () => {
  const [agate, amber, citrine] = ['Agate', 'Amber', 'Citrine'].map(buildMatch);

  expect(insertLetterHeadings([agate, amber, citrine])).toEqual(['A', agate, amber, 'C', citrine]);
});

it.each([
  ['Éilat Stone', 'E'],
  ['“Blue” John', 'B'],
  ['7 Chakra Stone', '#'],
])('lists %s under %s', (name, expectedLetter) => {
  expect(getIndexLetter(buildMatch(name))).toBe(expectedLetter);
});
