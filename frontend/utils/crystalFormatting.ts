import type { Crystal } from '@/api/generated/endpoints';
import { MATERIAL_TYPE_LABELS } from '@/constants/crystalLabels';

export type HardnessRange = Pick<Crystal, 'hardnessMin' | 'hardnessMax'>;

/** Formats a Mohs hardness: "7" or "6.5–7". */
export function formatHardnessRange({ hardnessMin, hardnessMax }: HardnessRange): string {
  return hardnessMin === hardnessMax ? `${hardnessMin}` : `${hardnessMin}–${hardnessMax}`;
}

/** Names the kind of material: "Mineral", "Variety of quartz" or "Treated quartz". */
export function formatMaterialKind({ materialType, parentSpecies }: Crystal): string {
  const species = parentSpecies?.toLowerCase();
  if (species && materialType === 'variety') return `Variety of ${species}`;
  if (species && materialType === 'treated') return `Treated ${species}`;
  return MATERIAL_TYPE_LABELS[materialType];
}

/** The one-word form of `formatMaterialKind`, for a list row: "Mineral", "Quartz" or "Treated". */
export function formatShortMaterialKind({ materialType, parentSpecies }: Crystal): string {
  return materialType === 'variety' && parentSpecies
    ? parentSpecies
    : MATERIAL_TYPE_LABELS[materialType];
}
