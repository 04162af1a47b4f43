import type { CrystalMatch } from './crystalSearch';
import { normalizeSearchText } from './searchText';

/** A row of the Guide: a letter heading or a crystal. */
export type CrystalListItem = string | CrystalMatch;

export function isLetterHeading(item: CrystalListItem): item is string {
  return typeof item === 'string';
}

/** Returns the letter that `item` is listed under: A to Z, or # for any other character. */
export function getIndexLetter(item: CrystalListItem): string {
  if (isLetterHeading(item)) return item;
  const letter = normalizeSearchText(item.crystal.name).charAt(0).toUpperCase();
  return /[A-Z]/.test(letter) ? letter : '#';
}

export function insertLetterHeadings(matches: CrystalMatch[]): CrystalListItem[] {
  const sectionsByLetter = new Map<string, CrystalListItem[]>();
  for (const match of matches) {
    const letter = getIndexLetter(match);
    const section = sectionsByLetter.get(letter);
    if (section) section.push(match);
    else sectionsByLetter.set(letter, [letter, match]);
  }
  return [...sectionsByLetter.values()].flat();
}
