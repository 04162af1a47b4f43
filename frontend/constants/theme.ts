// The only definition of the design tokens. tailwind.config.ts turns them into classes.

export const LIGHT_COLORS = {
  background: '#F9F8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EFEA',
  border: '#E4E2DA',
  foreground: '#14201D',
  foregroundMuted: '#5E6763',
  primary: '#1A332E',
  onPrimary: '#FFFFFF',
  accent: '#D4C19C',
  onAccent: '#14201D',
  accentForeground: '#7A5F28',
  accentSurface: '#F3ECDD',
  success: '#1E6B3C',
  successSurface: '#E6F4EA',
  warning: '#8A5300',
  warningSurface: '#FFF1D6',
  danger: '#B3261E',
  dangerSurface: '#FCE8E6',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3CFCA',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0E1715',
  surface: '#172320',
  surfaceMuted: '#22302C',
  border: '#2B3A36',
  foreground: '#F2F1EC',
  foregroundMuted: '#A3B0AB',
  primary: '#D4C19C',
  onPrimary: '#14201D',
  accentForeground: '#D4C19C',
  accentSurface: '#2E2A1E',
  success: '#8FD6A6',
  successSurface: '#15301F',
  warning: '#F2C572',
  warningSurface: '#382A0E',
  danger: '#FFB4AB',
  dangerSurface: '#3D1A17',
};

export const HERO_GRADIENT = ['#27493F', '#12241F'] as const;

export const FONT_FAMILIES = {
  display: 'Fraunces_600SemiBold',
  sans: 'Inter_400Regular',
  'sans-medium': 'Inter_500Medium',
  'sans-semibold': 'Inter_600SemiBold',
} as const;

export const TYPE_SCALE = {
  figure: { fontSize: 44, lineHeight: 52 },
  title: { fontSize: 30, lineHeight: 36 },
  heading: { fontSize: 24, lineHeight: 30 },
  section: { fontSize: 20, lineHeight: 26 },
  row: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: { fontSize: 11, lineHeight: 16 },
} as const;

/** Above this, a fixed action bar would cover a third of a small screen. */
export const MAX_BUTTON_FONT_SCALE = 1.5;

export const RADII = { control: 10, card: 16, hero: 24, 'tab-bar': 28 } as const;

export const SCREEN_PADDING = 20;
export const CARD_GAP = 12;
export const COLLAPSING_HEADER_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 66;
export const ICON_STROKE_WIDTH = 1.8;
export const PHOTO_FADE_DURATION_MS = 180;
export const FLOATING_SHADOW = '0 6px 24px rgba(14, 23, 21, 0.16)';
