import type { Crystal, FolkloreTheme } from '@/api/generated/endpoints';
import { FOLKLORE_THEME_LABELS } from '@/constants/crystalLabels';
import type { FinderAnswer } from '@/types/crystalFinder';
import { isHazardFree } from './crystalFilters';
import { listPropertyTags, PROPERTY_TAGS, type FinderTag } from './finderTags';
import { formatList } from './listFormatting';

const MATCH_COUNT = 3;
const POPULARITY_TIER_WEIGHTS: Record<number, number> = { 1: 20, 2: 15 };
const NATURAL_MATERIAL_WEIGHT = 3;

const nameCollator = new Intl.Collator('en-GB');

export interface FinderMatch {
  crystal: Crystal;
  /** Why the crystal was chosen, in the user's words. */
  reasons: string[];
}

function sumTagWeights(answers: FinderAnswer[], tag: FinderTag): number {
  return answers.reduce((sum, { tagWeights }) => sum + (tagWeights[tag] ?? 0), 0);
}

/** The score before any answer. It favours natural crystals that are widely sold. */
function getBaseScore({ popularityTier, materialType }: Crystal): number {
  const isNatural = materialType !== 'treated' && materialType !== 'man-made';
  return (POPULARITY_TIER_WEIGHTS[popularityTier] ?? 0) + (isNatural ? NATURAL_MATERIAL_WEIGHT : 0);
}

function scoreCrystal(crystal: Crystal, answers: FinderAnswer[]): number {
  const tags = [...crystal.folkloreThemes, ...listPropertyTags(crystal)];
  return tags.reduce((score, tag) => score + sumTagWeights(answers, tag), getBaseScore(crystal));
}

function formatThemeReason(themes: FolkloreTheme[]): string {
  const labels = themes.map((theme) => FOLKLORE_THEME_LABELS[theme].toLowerCase());
  return `Linked in folklore with ${formatList(labels)}`;
}

function listReasons(crystal: Crystal, answers: FinderAnswer[]): string[] {
  const isWeighted = (tag: FinderTag): boolean => sumTagWeights(answers, tag) > 0;
  const themes = crystal.folkloreThemes.filter(isWeighted);
  const reasons = listPropertyTags(crystal)
    .filter(isWeighted)
    .map((tag) => PROPERTY_TAGS[tag].reason);
  if (themes.length > 0) reasons.unshift(formatThemeReason(themes));
  return reasons.length > 0 ? reasons : ['Something a little different to discover'];
}

/** Returns the three highest-scoring crystals without a hazard. Ties are broken alphabetically. */
export function findCrystalMatches(crystals: Crystal[], answers: FinderAnswer[]): FinderMatch[] {
  return crystals
    .filter(isHazardFree)
    .map((crystal) => ({ crystal, score: scoreCrystal(crystal, answers) }))
    .sort(
      (first, second) =>
        second.score - first.score || nameCollator.compare(first.crystal.name, second.crystal.name),
    )
    .slice(0, MATCH_COUNT)
    .map(({ crystal }) => ({ crystal, reasons: listReasons(crystal, answers) }));
}
