/**
 * Features that a trade name implies but that habit, lustre and colour cannot express.
 * A habit ignores the variants that it cannot show.
 */
const VARIANT_PATTERNS = [
  ['fourRayStar', /^star-diopside/],
  ['sixRayStar', /^star-/],
  ['catsEye', /cats-eye/],
  ['chatoyancy', /tigers-eye/],
  ['playOfColor', /(precious|black|boulder|ethiopian)-opal|ammolite|fire-agate/],
  ['schiller', /labradorite|spectrolite|moonstone|sheen|rainbow-obsidian|opalite|hypersthene/],
  ['needleInclusions', /(rutilated|tourmalinated|actinolite)-quartz/],
  ['dendrites', /dendritic|(moss|tree|plume)-agate/],
  ['orbicules', /(ocean|kambaba|leopardskin|poppy)-jasper|petoskey|fossil-coral|flower-agate/],
  ['spherulites', /snowflake|chrysanthemum/],
  ['glitter', /goldstone|aventurine|sunstone/],
  ['chevrons', /chevron|blue-john/],
  ['nodule', /agate$|thunder-egg/],
  ['nacre', /abalone|mother-of-pearl/],
  ['spheres', /^pearl$|marbles/],
  ['sharkTooth', /shark-tooth/],
  ['trilobite', /trilobite/],
  ['conicalShell', /belemnite|orthoceras/],
] as const;

export type Variant = (typeof VARIANT_PATTERNS)[number][0];

/** Returns the first variant that matches `crystalId`. */
export function findVariant(crystalId: string): Variant | undefined {
  return VARIANT_PATTERNS.find(([, pattern]) => pattern.test(crystalId))?.[0];
}
