import { getPrefixEditDistance } from '@/utils/editDistance';

it.each([
  ['an equal text', 'fluorite', 0],
  ['a prefix', 'fluo', 0],
  ['a missing letter', 'florite', 1],
  ['an extra letter', 'fluorrite', 1],
  ['a wrong letter', 'fluarite', 1],
  ['a transposition', 'flourite', 1],
  ['two separate errors', 'plourite', 2],
])('measures %s', (_description, query, expectedDistance) => {
  expect(getPrefixEditDistance(query, 'fluorite')).toBe(expectedDistance);
});
