import type {
  Chakra,
  Colour,
  CrystalSystem,
  FolkloreTheme,
  Habit,
  Lustre,
  MaterialType,
  ZodiacSign,
} from '@/api/generated/endpoints';

// The key order of each record is its display order.

export const COLOUR_LABELS: Record<Colour, string> = {
  purple: 'Purple',
  blue: 'Blue',
  green: 'Green',
  pink: 'Pink',
  red: 'Red',
  orange: 'Orange',
  yellow: 'Yellow',
  brown: 'Brown',
  black: 'Black',
  grey: 'Grey',
  white: 'White',
  clear: 'Clear',
  gold: 'Gold',
  silver: 'Silver',
  multicoloured: 'Multicoloured',
};

/** The gradient stops of each colour's swatch. */
export const COLOUR_SWATCHES: Record<Colour, readonly [string, string, ...string[]]> = {
  purple: ['#9B6FD0', '#6E3FA6'],
  blue: ['#5596DC', '#2A66B0'],
  green: ['#4FAE76', '#287A4C'],
  pink: ['#F3B0C6', '#E083A4'],
  red: ['#D84B3E', '#A82820'],
  orange: ['#F2A04E', '#DB7620'],
  yellow: ['#F4D95E', '#E2B92C'],
  brown: ['#9A6B45', '#6B4428'],
  black: ['#383838', '#0C0C0C'],
  grey: ['#A0A4A3', '#757A79'],
  white: ['#FFFFFF', '#F3F1EA'],
  clear: ['#CFE6EE', '#FFFFFF', '#CFE6EE'],
  gold: ['#A87C22', '#F3DC8E', '#A87C22'],
  silver: ['#858D96', '#F1F3F5', '#858D96'],
  multicoloured: ['#D84B3E', '#F2A04E', '#F4D95E', '#4FAE76', '#5596DC', '#9B6FD0'],
};

export const CHAKRA_LABELS: Record<Chakra, string> = {
  root: 'Root',
  sacral: 'Sacral',
  'solar-plexus': 'Solar plexus',
  heart: 'Heart',
  throat: 'Throat',
  'third-eye': 'Third eye',
  crown: 'Crown',
};

export const ZODIAC_LABELS: Record<ZodiacSign, string> = {
  aries: 'Aries',
  taurus: 'Taurus',
  gemini: 'Gemini',
  cancer: 'Cancer',
  leo: 'Leo',
  virgo: 'Virgo',
  libra: 'Libra',
  scorpio: 'Scorpio',
  sagittarius: 'Sagittarius',
  capricorn: 'Capricorn',
  aquarius: 'Aquarius',
  pisces: 'Pisces',
};

export const CRYSTAL_SYSTEM_LABELS: Record<CrystalSystem, string> = {
  cubic: 'Cubic',
  tetragonal: 'Tetragonal',
  hexagonal: 'Hexagonal',
  trigonal: 'Trigonal',
  orthorhombic: 'Orthorhombic',
  monoclinic: 'Monoclinic',
  triclinic: 'Triclinic',
  amorphous: 'Amorphous',
};

export const FOLKLORE_THEME_LABELS: Record<FolkloreTheme, string> = {
  calm: 'Calm',
  love: 'Love',
  protection: 'Protection',
  luck: 'Luck',
  courage: 'Courage',
  clarity: 'Clarity',
  creativity: 'Creativity',
  grounding: 'Grounding',
  intuition: 'Intuition',
  change: 'Change',
  joy: 'Joy',
  communication: 'Communication',
};

export const MATERIAL_TYPE_LABELS: Record<MaterialType, string> = {
  mineral: 'Mineral',
  variety: 'Mineral variety',
  rock: 'Rock',
  mineraloid: 'Mineraloid',
  organic: 'Organic',
  treated: 'Treated',
  'man-made': 'Man-made',
};

export const HABIT_LABELS: Record<Habit, string> = {
  point: 'Single points',
  cluster: 'Clusters of points',
  prismatic: 'Columns',
  cubic: 'Cubes',
  octahedral: 'Eight-faced crystals',
  dodecahedral: 'Twelve-faced crystals',
  rhombohedral: 'Slanted blocks',
  tabular: 'Flat tablets',
  bladed: 'Blades',
  acicular: 'Needles',
  fibrous: 'Fibres',
  rosette: 'Rosettes',
  botryoidal: 'Rounded, like grapes',
  banded: 'Banded layers',
  geode: 'Geodes',
  granular: 'Grainy masses',
  veined: 'Veined masses',
  massive: 'Solid masses',
  fragment: 'Irregular pieces',
  branching: 'Branches',
  shell: 'Shells',
};

export const LUSTRE_LABELS: Record<Lustre, string> = {
  vitreous: 'Glassy',
  waxy: 'Waxy',
  pearly: 'Pearly',
  silky: 'Silky',
  resinous: 'Resinous',
  greasy: 'Greasy',
  adamantine: 'Diamond-like',
  metallic: 'Metallic',
  submetallic: 'Almost metallic',
  dull: 'Dull',
};
