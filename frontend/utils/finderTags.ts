import type { Colour, Crystal, FolkloreTheme, Habit } from '@/api/generated/endpoints';

/** The Mohs hardness at which keys and coins no longer scratch a crystal. */
const MIN_DURABLE_HARDNESS = 6;

interface PropertyTag {
  matchesCrystal: (crystal: Crystal) => boolean;
  /** Tells the user why a crystal with this tag was chosen. */
  reason: string;
}

/** Matches the first colour only, which is the commonest and so the one that a buyer finds. */
function createColourTag(colours: Colour[], reason: string): PropertyTag {
  return {
    matchesCrystal: (crystal) => colours.some((colour) => colour === crystal.colours[0]),
    reason,
  };
}

function createHabitTag(habits: Habit[], reason: string): PropertyTag {
  return { matchesCrystal: (crystal) => habits.includes(crystal.habit), reason };
}

/** The tags that derive from a crystal's physical properties, in the order of their reasons. */
export const PROPERTY_TAGS = {
  purple: createColourTag(['purple'], 'Comes in shades of purple'),
  blue: createColourTag(['blue'], 'Comes in the blues of sea and sky'),
  green: createColourTag(['green'], 'Comes in woodland greens'),
  pinkOrRed: createColourTag(['pink', 'red'], 'Belongs with the pinks and reds'),
  golden: createColourTag(['gold', 'yellow', 'orange'], 'Comes in warm, sunny colours'),
  monochrome: createColourTag(
    ['black', 'white', 'grey', 'silver', 'clear'],
    'Suits a taste for black and white',
  ),
  faceted: createHabitTag(
    ['point', 'cluster', 'prismatic', 'geode', 'cubic', 'octahedral', 'dodecahedral'],
    'Has facets that catch the light',
  ),
  smooth: createHabitTag(['massive', 'botryoidal'], 'Polishes into a smooth pebble'),
  banded: createHabitTag(['banded'], 'Banded, with no two pieces alike'),
  speckled: createHabitTag(['granular', 'veined'], 'Full of tiny details to look at'),
  durable: {
    matchesCrystal: (crystal) => crystal.hardnessMin >= MIN_DURABLE_HARDNESS,
    reason: 'Hard enough to carry every day',
  },
  lightfast: {
    matchesCrystal: (crystal) => crystal.sunlightRating === 'safe',
    reason: 'Keeps its colour on a sunny windowsill',
  },
} satisfies Record<string, PropertyTag>;

type PropertyTagName = keyof typeof PROPERTY_TAGS;
export type FinderTag = FolkloreTheme | PropertyTagName;

export function listPropertyTags(crystal: Crystal): PropertyTagName[] {
  const tagNames = Object.keys(PROPERTY_TAGS) as PropertyTagName[];
  return tagNames.filter((tagName) => PROPERTY_TAGS[tagName].matchesCrystal(crystal));
}
