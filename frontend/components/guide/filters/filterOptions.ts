import {
  CHAKRA_LABELS,
  COLOUR_LABELS,
  CRYSTAL_SYSTEM_LABELS,
  FOLKLORE_THEME_LABELS,
  ZODIAC_LABELS,
} from '@/constants/crystalLabels';
import { CARE_FILTER_LABELS, type CrystalFilter } from '@/utils/crystalFilters';

function listKeys<Key extends string>(labels: Record<Key, string>): Key[] {
  return Object.keys(labels) as Key[];
}

export const FILTER_OPTIONS = {
  colour: listKeys(COLOUR_LABELS).map((value) => ({ type: 'colour', value })),
  chakra: listKeys(CHAKRA_LABELS).map((value) => ({ type: 'chakra', value })),
  zodiac: listKeys(ZODIAC_LABELS).map((value) => ({ type: 'zodiac', value })),
  folkloreTheme: listKeys(FOLKLORE_THEME_LABELS).map((value) => ({ type: 'folkloreTheme', value })),
  system: listKeys(CRYSTAL_SYSTEM_LABELS).map((value) => ({ type: 'system', value })),
  care: listKeys(CARE_FILTER_LABELS).map((value) => ({ type: 'care', value })),
} satisfies Record<string, CrystalFilter[]>;
