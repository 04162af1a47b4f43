export function getNameInitial(displayName: string): string {
  // Destructuring reads a whole code point, where an index would split a surrogate pair.
  const [initial = ''] = displayName.toUpperCase();
  return initial;
}
