import { expect, it } from 'vitest';
import { readCrystalFiles } from '../../src/services/guide/crystalContent.service.ts';
import { findHealthClaim } from '../../src/utils/healthClaims.ts';

const SECTIONS = ['formation', 'care', 'fakeChecks', 'folklore'];

const crystals = readCrystalFiles();

function splitSentences(text) {
  return text.split(/(?<=[.!?]”?)\s+(?=[\p{Lu}“])/u);
}

function listSentences(crystal) {
  return [
    crystal.summary,
    ...SECTIONS.map((section) => crystal[section]),
    ...crystal.hazards.map(({ warning }) => warning),
    ...crystal.similarCrystals.map(({ difference }) => difference),
  ].flatMap(splitSentences);
}

it.each(SECTIONS)('has two to four sentences in every %s', (section) => {
  const invalidCrystals = crystals.filter((crystal) => {
    const sentenceCount = splitSentences(crystal[section]).length;
    return sentenceCount < 2 || sentenceCount > 4;
  });

  expect(invalidCrystals.map(({ id }) => id)).toEqual([]);
});

it('contains no health-claim wording', () => {
  expect(crystals.flatMap(listSentences).filter(findHealthClaim)).toEqual([]);
});

it('shares no sentence among more than two entries', () => {
  const crystalIdsBySentence = new Map();
  for (const crystal of crystals) {
    for (const sentence of listSentences(crystal)) {
      const crystalIds = crystalIdsBySentence.get(sentence) ?? new Set();
      crystalIdsBySentence.set(sentence, crystalIds.add(crystal.id));
    }
  }

  expect([...crystalIdsBySentence].filter(([, crystalIds]) => crystalIds.size > 2)).toEqual([]);
});
