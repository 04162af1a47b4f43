import { buildCrystal } from '@/test/support/crystalFactory';
import {
  formatHardnessRange,
  formatMaterialKind,
  formatShortMaterialKind,
} from '@/utils/crystalFormatting';

it.each([
  [7, 7, '7'],
  [6.5, 7, '6.5–7'],
])('formats hardness %d to %d as "%s"', (hardnessMin, hardnessMax, expectedText) => {
  expect(formatHardnessRange({ hardnessMin, hardnessMax })).toBe(expectedText);
});

it.each([
  ['variety', 'Quartz', 'Variety of quartz'],
  ['variety', null, 'Mineral variety'],
  ['treated', 'Quartz', 'Treated quartz'],
  ['mineral', 'Fluorite', 'Mineral'],
])('describes type %s of species %s as "%s"', (materialType, parentSpecies, expectedText) => {
  expect(formatMaterialKind(buildCrystal({ materialType, parentSpecies }))).toBe(expectedText);
});

it.each([
  ['variety', 'Quartz'],
  ['man-made', 'Man-made'],
])('shortens %s quartz to "%s"', (materialType, expectedText) => {
  const crystal = buildCrystal({ materialType, parentSpecies: 'Quartz' });

  expect(formatShortMaterialKind(crystal)).toBe(expectedText);
});
