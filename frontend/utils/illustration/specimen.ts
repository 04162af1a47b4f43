import type { Habit } from '@/api/generated/endpoints';
import type { IllustratedCrystal } from './types';

/** `id` seeds the drawing and selects its variant; it need not exist in the catalogue. */
export function createSpecimen(
  id: string,
  habit: Habit,
  primary: string,
  secondary: string,
): IllustratedCrystal {
  return { id, habit, lustre: 'vitreous', illustrationColours: { primary, secondary } };
}
