import { z } from 'zod/v3';
import { zBackupItem } from '@/api/generated/validators/zod.gen';
import type { ItemDraft, ItemFields, ItemFormValues } from '@/types/collection';
import { formatInteger } from '@/utils/counts';
import { EMPTY_ITEM_FIELDS } from './itemChanges';
import { formatPriceInput, MAX_PRICE_MINOR, parsePriceInput } from './priceInput';

/** Limits adding a photo. A merge can leave an item with more, and the form then keeps them all. */
export const MAX_PHOTO_COUNT = 6;
export const MAX_NOTES_LENGTH = 2000;
const MAX_NAME_LENGTH = 200;

const { crystalId: crystalIdSchema, acquiredOn: acquiredOnSchema } = zBackupItem.shape;

/** `maxLength` is in code points, as on the server. zod's `max` counts UTF-16 units. */
function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => [...text].length <= maxLength,
      `Please shorten this to ${formatInteger(maxLength)} characters.`,
    );
}

const priceTextSchema = z.string().transform((priceText, context) => {
  const price = parsePriceInput(priceText);
  if ('amountMinor' in price) return price.amountMinor;
  context.addIssue({ code: 'custom', message: price.errorMessage });
  return z.NEVER;
});

export const itemFormSchema: z.ZodType<ItemFields, z.ZodTypeDef, ItemFormValues> = z
  .object({
    photoIds: z.array(z.string()),
    crystalId: crystalIdSchema.removeDefault(),
    customName: createTextSchema(MAX_NAME_LENGTH),
    acquiredOn: acquiredOnSchema.removeDefault(),
    priceText: priceTextSchema,
    notes: createTextSchema(MAX_NOTES_LENGTH),
  })
  .refine(({ crystalId, customName }) => crystalId !== null || customName !== '', {
    path: ['customName'],
    message: 'Give it a name, or choose a crystal from the guide.',
  })
  .transform(({ priceText: pricePaidMinor, ...fields }) => ({ ...fields, pricePaidMinor }));

const prefillSchema = z.object({
  crystalId: crystalIdSchema.catch(null),
  customName: z.string().catch(''),
  acquiredOn: acquiredOnSchema.catch(null),
  pricePaidMinor: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().int().max(MAX_PRICE_MINOR))
    .nullable()
    .catch(null),
});

/** Returns a new item's fields from the edit screen's URL. An invalid parameter is left blank. */
export function parsePrefillParams(searchParams: object): ItemFields {
  return { ...EMPTY_ITEM_FIELDS, ...prefillSchema.parse(searchParams) };
}

export function convertToFormValues({ pricePaidMinor, ...fields }: ItemFields): ItemFormValues {
  return { ...fields, priceText: formatPriceInput(pricePaidMinor) };
}

export function createItemDraft(itemId: string, initialFields: ItemFields): ItemDraft {
  return { itemId, initialFields, values: convertToFormValues(initialFields), isPickerOpen: false };
}
