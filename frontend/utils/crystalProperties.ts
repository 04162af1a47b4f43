import { format } from 'date-fns/format';
import type { Crystal } from '@/api/generated/endpoints';
import {
  IMITATION_LABELS,
  HAZARD_LABELS,
  SUNLIGHT_LABELS,
  WATER_LABELS,
} from '@/constants/careLabels';
import {
  CHAKRA_LABELS,
  COLOUR_LABELS,
  CRYSTAL_SYSTEM_LABELS,
  FOLKLORE_THEME_LABELS,
  HABIT_LABELS,
  LUSTRE_LABELS,
  ZODIAC_LABELS,
} from '@/constants/crystalLabels';
import { formatHardnessRange, formatMaterialKind, type HardnessRange } from './crystalFormatting';

const FINGERNAIL_HARDNESS = 2.5;
const GLASS_HARDNESS = 5.5;
const WIDE_HARDNESS_RANGE = 2;

interface CrystalProperty {
  label: string;
  value: string;
}

export interface PropertyComparison {
  label: string;
  values: [string, string];
}

/** Relates a Mohs hardness to a fingernail or to window glass. */
export function describeHardness({ hardnessMin, hardnessMax }: HardnessRange): string {
  if (hardnessMax < FINGERNAIL_HARDNESS) return 'Softer than a fingernail';
  if (hardnessMax < GLASS_HARDNESS) return 'Softer than glass';
  if (hardnessMin > GLASS_HARDNESS) return 'Harder than glass';
  if (hardnessMax - hardnessMin >= WIDE_HARDNESS_RANGE) return 'Varies widely';
  return 'About as hard as glass';
}

export function formatCrystalSystem({ system }: Crystal): string {
  return system ? CRYSTAL_SYSTEM_LABELS[system] : 'None of its own';
}

function formatLabels<Key extends string>(keys: Key[], labels: Record<Key, string>): string {
  return keys.map((key) => labels[key]).join(', ');
}

function formatMonths(months: number[]): string {
  return months.map((month) => format(new Date(2000, month - 1), 'MMMM')).join(', ');
}

/** Lists the traditional associations of `crystal`, without the empty ones. */
export function listFolkloreProperties(crystal: Crystal): CrystalProperty[] {
  return [
    { label: 'Linked with', value: formatLabels(crystal.folkloreThemes, FOLKLORE_THEME_LABELS) },
    { label: 'Chakras', value: formatLabels(crystal.chakras, CHAKRA_LABELS) },
    { label: 'Star signs', value: formatLabels(crystal.zodiac, ZODIAC_LABELS) },
    { label: 'Birthstone', value: formatMonths(crystal.birthMonths) },
  ].filter(({ value }) => value !== '');
}

const COMPARED_PROPERTIES: Record<string, (crystal: Crystal) => string> = {
  'What it is': formatMaterialKind,
  Hardness: formatHardnessRange,
  Colours: ({ colours }) => formatLabels(colours, COLOUR_LABELS),
  'Usual shape': ({ habit }) => HABIT_LABELS[habit],
  Lustre: ({ lustre }) => LUSTRE_LABELS[lustre],
  'Crystal system': formatCrystalSystem,
  Formula: ({ formula }) => formula ?? 'No single formula',
  Water: ({ waterRating }) => WATER_LABELS[waterRating],
  Sunlight: ({ sunlightRating }) => SUNLIGHT_LABELS[sunlightRating],
  Handling: ({ hazards }) =>
    hazards.map(({ kind }) => HAZARD_LABELS[kind]).join(', ') || 'No warning',
  Imitated: ({ imitationRisk }) => IMITATION_LABELS[imitationRisk],
};

/** Splits the physical and care properties of two crystals by whether their values are equal. */
export function compareCrystalProperties(
  first: Crystal,
  second: Crystal,
): Record<'different' | 'shared', PropertyComparison[]> {
  const comparisons = Object.entries(COMPARED_PROPERTIES).map(
    ([label, formatValue]): PropertyComparison => ({
      label,
      values: [formatValue(first), formatValue(second)],
    }),
  );
  return {
    different: comparisons.filter((comparison) => !hasEqualValues(comparison)),
    shared: comparisons.filter(hasEqualValues),
  };
}

/** Ignores the order of a comma-separated list. */
function hasEqualValues({ values }: PropertyComparison): boolean {
  const [first, second] = values.map((value) => value.split(', ').sort().join());
  return first === second;
}
