import { describe, expect, it } from 'vitest';
import { crystals } from '../../src/models/crystal.model.ts';
import { listCrystals } from '../../src/services/guide/catalogue.service.ts';
import { loadCrystalContent } from '../../src/services/guide/crystalContent.service.ts';
import { crystalContentSchema } from '../../src/validators/crystal.validator.ts';
import { buildCrystalContent, createCrystal } from '../support/crystalFactory.ts';
import { createTestContext, TEST_START_TIME } from '../support/testServer.ts';

describe('loadCrystalContent', () => {
  it('updates an entry from newer launch content', () => {
    const context = createTestContext();
    createCrystal(context, { summary: 'First release.' });

    loadCrystalContent(context, [buildCrystalContent({ summary: 'Second release.' })]);

    expect(listCrystals(context)).toMatchObject([{ summary: 'Second release.' }]);
  });

  it('keeps an entry that staff have edited', () => {
    const context = createTestContext();
    createCrystal(context, { summary: 'Staff wording.' });
    context.database.update(crystals).set({ staffEditedAt: TEST_START_TIME }).run();

    loadCrystalContent(context, [buildCrystalContent({ summary: 'Second release.' })]);

    expect(listCrystals(context)).toMatchObject([{ summary: 'Staff wording.' }]);
  });
});

describe('crystalContentSchema', () => {
  const leadHazard = { kind: 'lead', warning: 'Contains lead.' };

  it.each([
    ['an inverted hardness range', { hardnessMin: 7, hardnessMax: 6 }, 'hardnessMax'],
    ['a water-safe hazard', { hazards: [leadHazard], waterRating: 'safe' }, 'waterRating'],
    ['a rock with a crystal system', { materialType: 'rock', system: 'cubic' }, 'system'],
    ['a health claim', { folklore: 'It is said to relieve headaches.' }, 'folklore'],
  ])('rejects %s', (_name, overrides, expectedField) => {
    const { error } = crystalContentSchema.safeParse(buildCrystalContent(overrides));

    expect(error.issues).toMatchObject([{ path: [expectedField] }]);
  });

  it('accepts gemmology terms that resemble health claims', () => {
    const content = buildCrystalContent({
      fakeChecks: 'Heat-treated stones show healed fractures.',
    });

    expect(crystalContentSchema.safeParse(content).success).toBe(true);
  });
});
