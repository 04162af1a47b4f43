import { format } from 'date-fns/format';
import type { AppContext } from '../../config/context.ts';
import { findCrystal, listCrystalNames } from '../../services/guide/crystalStaff.service.ts';
import {
  chakraSchema,
  colourSchema,
  crystalSystemSchema,
  folkloreThemeSchema,
  habitSchema,
  hazardKindSchema,
  imitationRiskSchema,
  lustreSchema,
  materialTypeSchema,
  zodiacSignSchema,
} from '../../validators/crystal.validator.ts';
import { listEnumOptions, listLabelledOptions, type SelectOption } from '../forms/selectOptions.ts';

/** The choices for each field of a guide entry. */
export const CRYSTAL_FIELD_OPTIONS = {
  materialType: listEnumOptions(materialTypeSchema),
  system: listEnumOptions(crystalSystemSchema),
  habit: listEnumOptions(habitSchema),
  lustre: listEnumOptions(lustreSchema),
  colours: listEnumOptions(colourSchema),
  hazardKind: listEnumOptions(hazardKindSchema),
  imitationRisk: listEnumOptions(imitationRiskSchema),
  folkloreThemes: listEnumOptions(folkloreThemeSchema),
  chakras: listEnumOptions(chakraSchema),
  zodiac: listEnumOptions(zodiacSignSchema),
  careRating: listLabelledOptions({ safe: 'Safe', brief: 'Brief only', avoid: 'Avoid' }),
  popularityTier: listLabelledOptions({ 1: 'Widely sold', 2: 'Fairly common', 3: 'Specialist' }),
  birthMonths: Array.from({ length: 12 }, (_item, monthIndex) => ({
    value: String(monthIndex + 1),
    label: format(new Date(2000, monthIndex), 'MMMM'),
  })),
};

/** Lists the guide A to Z, then any of `linkedIds` without an entry, so that a save keeps them. */
export function listCrystalOptions(context: AppContext, linkedIds: string[] = []): SelectOption[] {
  const missingIds = linkedIds.filter((id) => !findCrystal(context, id));
  return [
    ...listCrystalNames(context).map(({ id, name }) => ({ value: id, label: name })),
    ...missingIds.map((id) => ({ value: id, label: `${id} (not in the guide)` })),
  ];
}
