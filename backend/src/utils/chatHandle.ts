/** Removes case, a leading @ and extra spacing, so that " @Moon  Child" is "moon child". */
export function normalizeChatHandle(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^[\s@]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}
