import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { CONTENT_DIRECTORY } from '../../src/config/paths.ts';
import { readCrystalFiles } from '../../src/services/guide/crystalContent.service.ts';
import {
  chakraSchema,
  colourSchema,
  crystalSystemSchema,
  folkloreThemeSchema,
  zodiacSignSchema,
} from '../../src/validators/crystal.validator.ts';

const crystals = readCrystalFiles();
const crystalIds = crystals.map((crystal) => crystal.id);

/** Ignores case, accents, punctuation and spacing, as the app's search does. */
function normalizeName(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

it('has 433 entries that match the schema', () => {
  expect(crystalIds).toHaveLength(433);
});

it('names each file after its entry id', () => {
  const fileNames = readdirSync(path.join(CONTENT_DIRECTORY, 'crystals'));

  expect(fileNames.filter((name) => !name.startsWith('.'))).toEqual(
    crystalIds.map((id) => `${id}.json`),
  );
});

it('uses each name and alias once', () => {
  const names = crystals.flatMap(({ name, aliases }) => [name, ...aliases]).map(normalizeName);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

it('resolves every similar crystal id to another entry', () => {
  const invalidReferences = crystals.flatMap(({ id, similarCrystals }) =>
    similarCrystals
      .filter(({ crystalId }) => crystalId === id || !crystalIds.includes(crystalId))
      .map(({ crystalId }) => `${id} -> ${crystalId}`),
  );

  expect(invalidReferences).toEqual([]);
});

it.each([
  ['zodiac', zodiacSignSchema],
  ['chakras', chakraSchema],
  ['colours', colourSchema],
  ['system', crystalSystemSchema],
  ['folkloreThemes', folkloreThemeSchema],
])('has a crystal for every value of %s', (field, schema) => {
  const usedValues = new Set(crystals.flatMap((crystal) => crystal[field]));

  expect(schema.options.filter((value) => !usedValues.has(value))).toEqual([]);
});

it.each([
  [1, ['garnet']],
  [2, ['amethyst']],
  [3, ['aquamarine', 'bloodstone']],
  [4, ['diamond', 'clear-quartz']],
  [5, ['emerald', 'chrysoprase']],
  [6, ['pearl', 'moonstone']],
  [7, ['ruby', 'carnelian']],
  [8, ['peridot', 'sardonyx']],
  [9, ['sapphire', 'lapis-lazuli']],
  [10, ['precious-opal']],
  [11, ['topaz', 'citrine']],
  [12, ['tanzanite', 'turquoise']],
])('gives month %i its British birthstones', (month, expectedIds) => {
  const birthstones = crystals.filter((crystal) => crystal.birthMonths.includes(month));

  expect(birthstones.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
});
