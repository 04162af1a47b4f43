const ACCENT_OR_APOSTROPHE_PATTERN = /\p{Mark}|['`´‘’ʼ]/gu;

/** Splits `text` into lower-case words without accents or punctuation: ["tigers", "eye"]. */
export function splitSearchWords(text: string): string[] {
  const plainText = text.normalize('NFD').replace(ACCENT_OR_APOSTROPHE_PATTERN, '');
  return plainText
    .normalize('NFKC')
    .toLowerCase()
    .split(/[^\p{Letter}\p{Number}]+/u)
    .filter(Boolean);
}

/** Texts that differ only in case, accents, punctuation or spacing have the same key. */
export function getSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}
