import { buildCrystal } from '@/test/support/crystalFactory';
import { findCrystalMatches } from '@/utils/crystalFinder';

const buildAnswers = (...weights) => weights.map((tagWeights) => ({ tagWeights }));
const findNames = (crystals, answers) =>
  findCrystalMatches(crystals, answers).map(({ crystal }) => crystal.name);

describe('ranking', () => {
  it('returns the three highest scores, highest first', () => {
    const crystals = [
      buildCrystal({ name: 'Agate' }),
      buildCrystal({ name: 'Citrine', folkloreThemes: ['joy'] }),
      buildCrystal({ name: 'Howlite', folkloreThemes: ['calm'] }),
      buildCrystal({ name: 'Jade', folkloreThemes: ['luck'] }),
    ];

    const names = findNames(crystals, buildAnswers({ calm: 3, luck: 2, joy: 1 }));

    expect(names).toEqual(['Howlite', 'Jade', 'Citrine']);
  });

  it('sums the weights that two answers give one tag', () => {
    const crystals = [
      buildCrystal({ name: 'Citrine', folkloreThemes: ['joy'] }),
      buildCrystal({ name: 'Howlite', folkloreThemes: ['calm'] }),
    ];

    const names = findNames(crystals, buildAnswers({ joy: 3, calm: 2 }, { calm: 2 }));

    expect(names).toEqual(['Howlite', 'Citrine']);
  });

  it('breaks ties alphabetically', () => {
    const crystals = ['Zircon', 'Jade', 'Épidote', 'Agate'].map((name) => buildCrystal({ name }));

    expect(findNames(crystals, buildAnswers({ purple: 1 }))).toEqual(['Agate', 'Épidote', 'Jade']);
  });

  it('omits a hazardous crystal, whatever its score', () => {
    const hazards = [{ kind: 'copper', warning: 'Wash your hands.' }];
    const crystals = [
      buildCrystal({ name: 'Agate' }),
      buildCrystal({ name: 'Malachite', colours: ['green'], hazards }),
    ];

    expect(findNames(crystals, buildAnswers({ green: 100 }))).toEqual(['Agate']);
  });

  it('prefers a widely sold crystal to a rare one', () => {
    const crystals = [
      buildCrystal({ name: 'Axinite', popularityTier: 3 }),
      buildCrystal({ name: 'Charoite', popularityTier: 2 }),
      buildCrystal({ name: 'Fluorite', popularityTier: 1 }),
    ];

    expect(findNames(crystals, [])).toEqual(['Fluorite', 'Charoite', 'Axinite']);
  });

  it.each(['treated', 'man-made'])('prefers a natural crystal to a %s one', (materialType) => {
    const crystals = [
      buildCrystal({ name: 'Opalite', materialType }),
      buildCrystal({ name: 'Sodalite' }),
    ];

    expect(findNames(crystals, [])).toEqual(['Sodalite', 'Opalite']);
  });

  it('matches only the commonest colour of a crystal', () => {
    const crystals = [
      buildCrystal({ name: 'Fluorite', colours: ['purple', 'green'] }),
      buildCrystal({ name: 'Jade', colours: ['green'] }),
    ];

    expect(findNames(crystals, buildAnswers({ green: 1 }))).toEqual(['Jade', 'Fluorite']);
  });
});

describe('reasons', () => {
  const amethyst = buildCrystal({
    colours: ['purple'],
    folkloreThemes: ['calm', 'intuition', 'protection'],
  });

  it.each([
    [{ purple: 1, blue: 1 }, 'Comes in shades of purple'],
    [{ calm: 1, luck: 1 }, 'Linked in folklore with calm'],
    [
      { calm: 1, intuition: 1, protection: 1 },
      'Linked in folklore with calm, intuition and protection',
    ],
  ])('names only the tags that the crystal shares with %j', (tagWeights, expectedReason) => {
    const [match] = findCrystalMatches([amethyst], buildAnswers(tagWeights));

    expect(match.reasons).toEqual([expectedReason]);
  });

  it('gives a reason when no tag matches', () => {
    const [match] = findCrystalMatches([amethyst], buildAnswers({ green: 1 }));

    expect(match.reasons).toEqual(['Something a little different to discover']);
  });
});
