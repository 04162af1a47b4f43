/** Returns a valid guide entry. Its id follows from `name` unless `overrides` sets one. */
export function buildCrystal({ name = 'Amethyst', ...overrides } = {}) {
  return {
    id: name
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      .join('-'),
    name,
    aliases: [],
    summary: 'Violet quartz coloured by traces of iron.',
    materialType: 'variety',
    parentSpecies: 'Quartz',
    formula: 'SiO₂',
    system: 'trigonal',
    habit: 'cluster',
    lustre: 'vitreous',
    hardnessMin: 7,
    hardnessMax: 7,
    colours: ['purple'],
    illustrationColours: { primary: '#8656BA', secondary: '#D5C2EC' },
    locations: ['Artigas, Uruguay'],
    formation: 'It grows inside gas cavities in basalt.',
    care: 'Wash it in lukewarm soapy water.',
    waterRating: 'safe',
    sunlightRating: 'safe',
    hazards: [],
    fakeChecks: 'Round bubbles mean glass.',
    imitationRisk: 'low',
    similarCrystals: [],
    folklore: 'Greeks and Romans wore it as an emblem of a sober head.',
    folkloreThemes: [],
    chakras: [],
    zodiac: [],
    birthMonths: [],
    popularityTier: 1,
    photos: [],
    ...overrides,
  };
}

export function buildCrystalPhoto(overrides = {}) {
  return {
    url: 'http://localhost/media/amethyst.webp',
    thumbnailUrl: 'http://localhost/media/amethyst-thumbnail.webp',
    title: 'Amethyst cluster',
    author: 'Ada Photographer',
    licence: 'CC BY-SA 4.0',
    sourceUrl: null,
    ...overrides,
  };
}
