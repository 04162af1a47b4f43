const ACCENT_OR_APOSTROPHE_PATTERN = /\p{Mark}|['`´‘’ʼ]/gu;

function foldText(text: string): string {
  const plainText = text.normalize('NFD').replace(ACCENT_OR_APOSTROPHE_PATTERN, '');
  return plainText.normalize('NFKC').toLowerCase();
}

/** Splits `text` into lower-case words without accents or punctuation: ["tigers", "eye"]. */
export function splitSearchWords(text: string): string[] {
  return foldText(text)
    .split(/[^\p{Letter}\p{Number}]+/u)
    .filter(Boolean);
}

/** Texts that differ only in case, accents, punctuation or spacing have the same key. */
export function getSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** Converts each tab-separated value of `row` to its search key, in one pass. */
export function getRowSearchKeys(row: string): string {
  return foldText(row).replace(/[^\p{Letter}\p{Number}\t]+/gu, '');
}
