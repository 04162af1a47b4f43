import { z } from 'zod';
import { createCrystalId } from '../../services/guide/crystalStaff.service.ts';
import {
  crystalContentSchema,
  hazardKindSchema,
  type CrystalContent,
} from '../../validators/crystal.validator.ts';
import { createIntegerField, createListField, createOptionalField } from '../forms/fields.ts';
import {
  createNestedFormSchema,
  flattenValue,
  selectFieldGroup,
  type FormValues,
} from '../forms/nestedFields.ts';

const MAX_ROW_COUNTS = { hazards: hazardKindSchema.options.length, similarCrystals: 4 };
const MIN_VISIBLE_ROW_COUNT = 2;

type RowListName = keyof typeof MAX_ROW_COUNTS;

/** A blank row is null, so that the rows after it keep the index in their field names. */
function readRows(values: FormValues, name: RowListName): (FormValues | null)[] {
  return Array.from({ length: MAX_ROW_COUNTS[name] }, (_item, index) => {
    const row = selectFieldGroup(values, `${name}.${index}`);
    return Object.values(row).some((value) => String(value).trim()) ? row : null;
  });
}

/** Counts the rows to draw: those in use and, within the limit, a blank one. */
export function countVisibleRows(values: FormValues, name: RowListName): number {
  const usedRowCount = readRows(values, name).findLastIndex(Boolean) + 1;
  return Math.min(Math.max(usedRowCount + 1, MIN_VISIBLE_ROW_COUNT), MAX_ROW_COUNTS[name]);
}

function createRowsField<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(rowSchema.nullable()).transform((rows) => rows.filter((row) => row !== null));
}

function createLinesField(schema: z.ZodType<string[], string[]>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split('\n').filter((line) => line.trim()))
    .pipe(schema);
}

const { id: _idSchema, ...shape } = crystalContentSchema.shape;

const hardnessField = z
  .string()
  .trim()
  .regex(/^\d+([.,]\d+)?$/, 'Enter a number from 1 to 10, like 6.5')
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(shape.hardnessMin);

const fieldsSchema = z.object({
  ...shape,
  name: shape.name.refine(createCrystalId, 'Write the name in English letters'),
  aliases: createLinesField(shape.aliases),
  locations: createLinesField(shape.locations),
  parentSpecies: createOptionalField(shape.parentSpecies),
  formula: createOptionalField(shape.formula),
  system: createOptionalField(shape.system),
  hardnessMin: hardnessField,
  hardnessMax: hardnessField,
  mainColour: shape.colours.element,
  colours: createListField(z.array(shape.colours.element)),
  hazards: createRowsField(shape.hazards.element),
  similarCrystals: createRowsField(shape.similarCrystals.element),
  folkloreThemes: createListField(shape.folkloreThemes),
  chakras: createListField(shape.chakras),
  zodiac: createListField(shape.zodiac),
  birthMonths: createListField(z.array(createIntegerField(shape.birthMonths.element))),
  popularityTier: createIntegerField(shape.popularityTier),
});

/** Checkboxes submit in page order, but the app shows the first stored items as the main ones. */
function keepStoredOrder<Item>(items: Item[], storedItems: Item[] = []): Item[] {
  return [...new Set([...storedItems.filter((item) => items.includes(item)), ...items])];
}

function buildContent(
  { mainColour, ...fields }: z.infer<typeof fieldsSchema>,
  stored?: CrystalContent,
): CrystalContent {
  return {
    ...fields,
    id: stored?.id ?? createCrystalId(fields.name),
    colours: [...new Set([mainColour, ...keepStoredOrder(fields.colours, stored?.colours)])],
    folkloreThemes: keepStoredOrder(fields.folkloreThemes, stored?.folkloreThemes),
    chakras: keepStoredOrder(fields.chakras, stored?.chakras),
    zodiac: keepStoredOrder(fields.zodiac, stored?.zodiac),
  };
}

/** Omit `stored` for a new entry, whose id comes from its name. */
export function createCrystalFormSchema(stored?: CrystalContent): z.ZodType<CrystalContent> {
  return createNestedFormSchema(
    (values) => ({
      illustrationColours: selectFieldGroup(values, 'illustrationColours'),
      hazards: readRows(values, 'hazards'),
      similarCrystals: readRows(values, 'similarCrystals'),
    }),
    fieldsSchema.transform((fields) => buildContent(fields, stored)).pipe(crystalContentSchema),
  );
}

export const NEW_CRYSTAL_VALUES: FormValues = {
  popularityTier: 3,
  ...flattenValue('illustrationColours', { primary: '#8e6bbf', secondary: '#d9c8ee' }),
};

export function formatCrystalValues(crystal: CrystalContent): FormValues {
  const [mainColour, ...colours] = crystal.colours;
  return {
    ...crystal,
    mainColour,
    colours,
    aliases: crystal.aliases.join('\n'),
    locations: crystal.locations.join('\n'),
    birthMonths: crystal.birthMonths.map(String),
    ...flattenValue('illustrationColours', crystal.illustrationColours),
    ...flattenValue('hazards', crystal.hazards),
    ...flattenValue('similarCrystals', crystal.similarCrystals),
  };
}
