// Enamel artwork has the same colours in both themes.

export const GOLD = { light: '#FAF0D4', base: '#E6D1A0', shade: '#C2A364', dark: '#8A6C35' };
export const IVORY = '#FFF9EA';
export const INK = '#13202B';

export const BACKGROUNDS = {
  emerald: ['#2F7C61', '#11382C'],
  teal: ['#2A808A', '#0E363F'],
  sapphire: ['#3A66AE', '#152750'],
  midnight: ['#373E7C', '#12142F'],
  amethyst: ['#7A50A8', '#301C52'],
  garnet: ['#A33E58', '#481325'],
  amber: ['#C06F35', '#62290F'],
} as const;

export type FacetColors = readonly [light: string, base: string, dark: string];

export const FACETS = {
  violet: ['#E6D3FA', '#B48BE3', '#8055BD'],
  rose: ['#FDE1E6', '#F2A9BB', '#D0738F'],
  aqua: ['#DDF6F5', '#93D8DD', '#4FA5B8'],
  green: ['#CFF0D4', '#78C79A', '#3C9670'],
  gold: [GOLD.light, GOLD.base, GOLD.shade],
} satisfies Record<string, FacetColors>;
