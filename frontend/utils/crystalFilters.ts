import type {
  Chakra,
  Colour,
  Crystal,
  CrystalSystem,
  FolkloreTheme,
  ZodiacSign,
} from '@/api/generated/endpoints';
import {
  CHAKRA_LABELS,
  COLOUR_LABELS,
  CRYSTAL_SYSTEM_LABELS,
  FOLKLORE_THEME_LABELS,
  ZODIAC_LABELS,
} from '@/constants/crystalLabels';
import { formatHardnessRange, type HardnessRange } from './crystalFormatting';

export const FULL_HARDNESS_RANGE: HardnessRange = { hardnessMin: 1, hardnessMax: 10 };

export const CARE_FILTER_LABELS = {
  waterSafe: 'Water safe',
  sunSafe: 'Sun safe',
  hazardFree: 'No handling warning',
};

export type CareRequirement = keyof typeof CARE_FILTER_LABELS;

/** One choice in the filter sheet. */
export type CrystalFilter =
  | { type: 'colour'; value: Colour }
  | { type: 'chakra'; value: Chakra }
  | { type: 'zodiac'; value: ZodiacSign }
  | { type: 'folkloreTheme'; value: FolkloreTheme }
  | { type: 'system'; value: CrystalSystem }
  | { type: 'care'; value: CareRequirement }
  | { type: 'hardness'; value: HardnessRange };

export function isHazardFree({ hazards }: Crystal): boolean {
  return hazards.length === 0;
}

const CARE_PREDICATES: Record<CareRequirement, (crystal: Crystal) => boolean> = {
  waterSafe: (crystal) => crystal.waterRating === 'safe',
  sunSafe: (crystal) => crystal.sunlightRating === 'safe',
  hazardFree: isHazardFree,
};

function matchesFilter(crystal: Crystal, { type, value }: CrystalFilter): boolean {
  switch (type) {
    case 'colour':
      return crystal.colours.includes(value);
    case 'chakra':
      return crystal.chakras.includes(value);
    case 'zodiac':
      return crystal.zodiac.includes(value);
    case 'folkloreTheme':
      return crystal.folkloreThemes.includes(value);
    case 'system':
      return crystal.system === value;
    case 'care':
      return CARE_PREDICATES[value](crystal);
    case 'hardness':
      return crystal.hardnessMax >= value.hardnessMin && crystal.hardnessMin <= value.hardnessMax;
  }
}

/** Each care requirement is a group of its own, so that a crystal must meet them all. */
function getFilterGroup({ type, value }: CrystalFilter): string {
  return type === 'care' ? value : type;
}

/** Combines `filters` with AND across groups and OR within a group. */
export function createFilterPredicate(filters: CrystalFilter[]): (crystal: Crystal) => boolean {
  const groups = [...new Set(filters.map(getFilterGroup))].map((group) =>
    filters.filter((filter) => getFilterGroup(filter) === group),
  );
  return (crystal) =>
    groups.every((group) => group.some((filter) => matchesFilter(crystal, filter)));
}

export function getFilterLabel({ type, value }: CrystalFilter): string {
  switch (type) {
    case 'colour':
      return COLOUR_LABELS[value];
    case 'chakra':
      return CHAKRA_LABELS[value];
    case 'zodiac':
      return ZODIAC_LABELS[value];
    case 'folkloreTheme':
      return FOLKLORE_THEME_LABELS[value];
    case 'system':
      return CRYSTAL_SYSTEM_LABELS[value];
    case 'care':
      return CARE_FILTER_LABELS[value];
    case 'hardness':
      return `Hardness ${formatHardnessRange(value)}`;
  }
}

/** Identifies a filter within a selection, which holds at most one hardness range. */
export function getFilterKey({ type, value }: CrystalFilter): string {
  return type === 'hardness' ? type : `${type}:${value}`;
}

export function hasFilter(filters: CrystalFilter[], filter: CrystalFilter): boolean {
  return filters.map(getFilterKey).includes(getFilterKey(filter));
}

export function toggleFilter(filters: CrystalFilter[], filter: CrystalFilter): CrystalFilter[] {
  return hasFilter(filters, filter)
    ? filters.filter((otherFilter) => getFilterKey(otherFilter) !== getFilterKey(filter))
    : [...filters, filter];
}

export function getHardnessRange(filters: CrystalFilter[]): HardnessRange {
  return filters.find((filter) => filter.type === 'hardness')?.value ?? FULL_HARDNESS_RANGE;
}

/** Replaces the hardness filter, or removes it if `range` is the whole Mohs scale. */
export function setHardnessRange(filters: CrystalFilter[], range: HardnessRange): CrystalFilter[] {
  const otherFilters = filters.filter((filter) => filter.type !== 'hardness');
  const isFullRange =
    range.hardnessMin === FULL_HARDNESS_RANGE.hardnessMin &&
    range.hardnessMax === FULL_HARDNESS_RANGE.hardnessMax;
  return isFullRange ? otherFilters : [...otherFilters, { type: 'hardness', value: range }];
}
