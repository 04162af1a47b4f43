// NFKD splits an accent from its letter, and turns the acute accent key (´) into a space and accent.
const ACCENT_OR_APOSTROPHE_PATTERN = / ?[\u0300-\u036f]|['`‘’ʼ]/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Splits `text` into lower-case words without accents or punctuation: ["tigers", "eye"]. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text.normalize('NFKD').replace(ACCENT_OR_APOSTROPHE_PATTERN, '').toLowerCase();
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Removes case, accents, punctuation and spacing: "Tiger’s Eye" becomes "tigerseye". */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join('');
}
