interface MoonPhaseContent {
  label: string;
  folklore: string;
  /** The guide entry that modern crystal lore pairs with the phase. */
  crystalId: string;
}

export const MOON_PHASES = {
  new: {
    label: 'New moon',
    folklore:
      'The darkest night of the month is a customary time to make a wish or begin something.',
    crystalId: 'labradorite',
  },
  waxingCrescent: {
    label: 'Waxing crescent',
    folklore:
      'An old British custom says to turn over the silver in your pocket, for luck, when you first see the young moon.',
    crystalId: 'green-aventurine',
  },
  firstQuarter: {
    label: 'First quarter',
    folklore:
      'Half lit and growing, this moon stands in modern lore for making up your mind and taking the first step.',
    crystalId: 'carnelian',
  },
  waxingGibbous: {
    label: 'Waxing gibbous',
    folklore:
      'Gardeners once sowed as the moon filled out, believing that whatever they began would grow with it.',
    crystalId: 'moss-agate',
  },
  full: {
    label: 'Full moon',
    folklore:
      'Collectors like to leave their crystals in the moonlight. An indoor windowsill keeps off the dew.',
    crystalId: 'moonstone',
  },
  waningGibbous: {
    label: 'Waning gibbous',
    folklore:
      'The moon now rises later each night. Modern lore keeps these days for giving thanks and sharing good fortune.',
    crystalId: 'rose-quartz',
  },
  lastQuarter: {
    label: 'Last quarter',
    folklore:
      'Country almanacs saved the shrinking moon for weeding, pruning and a good clear-out.',
    crystalId: 'smoky-quartz',
  },
  waningCrescent: {
    label: 'Waning crescent',
    folklore:
      'The last sliver rises just before dawn. Tradition makes this a quiet time for tying up loose ends.',
    crystalId: 'amethyst',
  },
} satisfies Record<string, MoonPhaseContent>;

export type MoonPhase = keyof typeof MOON_PHASES;

/** The traditional name of each month's full moon, from January. */
export const FULL_MOON_NAMES = [
  'Wolf Moon',
  'Snow Moon',
  'Worm Moon',
  'Pink Moon',
  'Flower Moon',
  'Strawberry Moon',
  'Buck Moon',
  'Sturgeon Moon',
  'Corn Moon',
  'Hunter’s Moon',
  'Beaver Moon',
  'Cold Moon',
];
