import { FINDER_QUESTIONS } from '@/constants/finder/questions';
import { readLaunchCrystals } from '@/test/support/launchCatalogue';
import { findCrystalMatches } from '@/utils/crystalFinder';

function listAnswerCombinations([question, ...laterQuestions]) {
  if (!question) return [[]];
  const laterCombinations = listAnswerCombinations(laterQuestions);
  return question.answers.flatMap((answer) =>
    laterCombinations.map((answers) => [answer, ...answers]),
  );
}

describe('every combination of answers, on the launch catalogue', () => {
  const catalogue = readLaunchCrystals();
  const results = listAnswerCombinations(FINDER_QUESTIONS).map((answers) => ({
    labels: answers.map(({ label }) => label),
    crystals: findCrystalMatches(catalogue, answers).map(({ crystal }) => crystal),
  }));
  const suggestedCrystals = [...new Set(results.flatMap(({ crystals }) => crystals))];

  const listCrystalsForAnswer = (label) =>
    results.filter(({ labels }) => labels.includes(label)).flatMap(({ crystals }) => crystals);

  it('gives three distinct crystals', () => {
    expect(results.filter(({ crystals }) => new Set(crystals).size !== 3)).toEqual([]);
  });

  it('suggests at least 60 crystals in total', () => {
    expect(suggestedCrystals.length).toBeGreaterThanOrEqual(60);
  });

  it('puts no crystal in more than 15% of results', () => {
    const resultCounts = suggestedCrystals.map(
      (crystal) => results.filter(({ crystals }) => crystals.includes(crystal)).length,
    );

    expect(Math.max(...resultCounts) / results.length).toBeLessThanOrEqual(0.15);
  });

  it('suggests no hazardous crystal', () => {
    expect(suggestedCrystals.filter(({ hazards }) => hazards.length > 0)).toEqual([]);
  });

  it('suggests no crystal from the least widely sold tier', () => {
    expect(suggestedCrystals.filter(({ popularityTier }) => popularityTier === 3)).toEqual([]);
  });

  it('suggests only lightfast crystals for the sunshine', () => {
    const ratings = listCrystalsForAnswer('In the sunshine').map(
      (crystal) => crystal.sunlightRating,
    );

    expect(new Set(ratings)).toEqual(new Set(['safe']));
  });

  it('suggests nothing softer than hardness 6 for a pocket', () => {
    const hardnesses = listCrystalsForAnswer('In my pocket').map((crystal) => crystal.hardnessMin);

    expect(Math.min(...hardnesses)).toBe(6);
  });
});
