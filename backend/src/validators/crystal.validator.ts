import { z } from 'zod';
import { createListSchema, createPublishedTextSchema } from './common.validator.ts';

export const materialTypeSchema = z
  .enum(['mineral', 'variety', 'rock', 'mineraloid', 'organic', 'treated', 'man-made'])
  .meta({ id: 'MaterialType' });

export const crystalSystemSchema = z
  .enum([
    'cubic',
    'tetragonal',
    'hexagonal',
    'trigonal',
    'orthorhombic',
    'monoclinic',
    'triclinic',
    'amorphous',
  ])
  .meta({ id: 'CrystalSystem' });

export const habitSchema = z
  .enum([
    'point',
    'cluster',
    'prismatic',
    'cubic',
    'octahedral',
    'dodecahedral',
    'rhombohedral',
    'tabular',
    'bladed',
    'acicular',
    'fibrous',
    'rosette',
    'botryoidal',
    'banded',
    'geode',
    'granular',
    'veined',
    'massive',
    'fragment',
    'branching',
    'shell',
  ])
  .meta({
    id: 'Habit',
    description: 'The form in which buyers usually see it. Selects the illustration.',
  });

export const lustreSchema = z
  .enum([
    'vitreous',
    'waxy',
    'pearly',
    'silky',
    'resinous',
    'greasy',
    'adamantine',
    'metallic',
    'submetallic',
    'dull',
  ])
  .meta({ id: 'Lustre' });

export const colourSchema = z
  .enum([
    'purple',
    'blue',
    'green',
    'pink',
    'red',
    'orange',
    'yellow',
    'brown',
    'black',
    'grey',
    'white',
    'clear',
    'gold',
    'silver',
    'multicoloured',
  ])
  .meta({ id: 'Colour' });

export const chakraSchema = z
  .enum(['root', 'sacral', 'solar-plexus', 'heart', 'throat', 'third-eye', 'crown'])
  .meta({ id: 'Chakra' });

export const zodiacSignSchema = z
  .enum([
    'aries',
    'taurus',
    'gemini',
    'cancer',
    'leo',
    'virgo',
    'libra',
    'scorpio',
    'sagittarius',
    'capricorn',
    'aquarius',
    'pisces',
  ])
  .meta({ id: 'ZodiacSign' });

export const folkloreThemeSchema = z
  .enum([
    'calm',
    'love',
    'protection',
    'luck',
    'courage',
    'clarity',
    'creativity',
    'grounding',
    'intuition',
    'change',
    'joy',
    'communication',
  ])
  .meta({ id: 'FolkloreTheme' });

const careRatingSchema = z
  .enum(['safe', 'brief', 'avoid'])
  .meta({ id: 'CareRating', description: 'Tolerated exposure: any, brief only, or none.' });

export const imitationRiskSchema = z.enum(['low', 'medium', 'high']).meta({ id: 'ImitationRisk' });

export const hazardKindSchema = z
  .enum([
    'antimony',
    'arsenic',
    'asbestos',
    'copper',
    'lead',
    'mercury',
    'nickel',
    'other-toxic',
    'radioactive',
    'splinters',
    'sharp-edges',
    'strong-magnet',
  ])
  .meta({ id: 'HazardKind' });

export const crystalIdSchema = z
  .string()
  .max(60)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const hardnessSchema = z.number().min(1).max(10);
const hexColourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const crystalShape = {
  id: crystalIdSchema,
  // Trade names such as Golden Healer are identifiers, so they skip the health-claim check.
  name: z.string().trim().min(1).max(60),
  aliases: z.array(z.string().trim().min(1).max(60)).max(12),
  summary: createPublishedTextSchema(130),
  materialType: materialTypeSchema,
  parentSpecies: z.string().trim().min(1).max(60).nullable(),
  formula: z.string().trim().min(1).max(80).nullable(),
  system: crystalSystemSchema.nullable().meta({ description: 'Null for a rock or mixture.' }),
  habit: habitSchema,
  lustre: lustreSchema,
  hardnessMin: hardnessSchema,
  hardnessMax: hardnessSchema,
  colours: z.array(colourSchema).min(1),
  illustrationColours: z.object({ primary: hexColourSchema, secondary: hexColourSchema }),
  locations: z.array(createPublishedTextSchema(80)).min(1).max(8),
  formation: createPublishedTextSchema(700),
  care: createPublishedTextSchema(700),
  waterRating: careRatingSchema,
  sunlightRating: careRatingSchema,
  hazards: z.array(
    z
      .object({ kind: hazardKindSchema, warning: createPublishedTextSchema(240) })
      .meta({ id: 'Hazard' }),
  ),
  fakeChecks: createPublishedTextSchema(700),
  imitationRisk: imitationRiskSchema,
  similarCrystals: z
    .array(
      z
        .object({ crystalId: crystalIdSchema, difference: createPublishedTextSchema(240) })
        .meta({ id: 'SimilarCrystal' }),
    )
    .max(4),
  folklore: createPublishedTextSchema(700),
  folkloreThemes: z.array(folkloreThemeSchema).max(4),
  chakras: z.array(chakraSchema),
  zodiac: z.array(zodiacSignSchema),
  birthMonths: z.array(z.int().min(1).max(12)),
  popularityTier: z.int().min(1).max(3).meta({ description: '1 is the most widely sold.' }),
};

/** One guide entry, as stored in `content/crystals/` and as edited by staff. */
export const crystalContentSchema = z
  .strictObject(crystalShape)
  .refine((crystal) => crystal.hardnessMin <= crystal.hardnessMax, {
    path: ['hardnessMax'],
    error: 'The highest hardness cannot be below the lowest',
  })
  .refine((crystal) => crystal.hazards.length === 0 || crystal.waterRating !== 'safe', {
    path: ['waterRating'],
    error: 'A stone with a handling warning cannot be rated water safe',
  })
  .refine((crystal) => crystal.materialType !== 'rock' || crystal.system === null, {
    path: ['system'],
    error: 'A rock has no crystal system of its own',
  });
export type CrystalContent = z.infer<typeof crystalContentSchema>;

const crystalPhotoSchema = z
  .object({
    url: z.string(),
    thumbnailUrl: z.string(),
    title: z.string(),
    author: z.string(),
    licence: z.string(),
    sourceUrl: z.string().nullable(),
  })
  .meta({ id: 'CrystalPhoto' });
export type CrystalPhoto = z.infer<typeof crystalPhotoSchema>;

const crystalSchema = z
  .object({ ...crystalShape, photos: z.array(crystalPhotoSchema) })
  .meta({ id: 'Crystal' });
export type Crystal = z.infer<typeof crystalSchema>;

export const catalogueSchema = createListSchema(crystalSchema);
