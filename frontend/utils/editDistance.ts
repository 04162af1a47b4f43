/**
 * Returns the fewest edits that turn `query` into a prefix of `text`. An edit inserts, deletes or
 * replaces a character, or swaps two adjacent ones (the optimal string alignment distance).
 */
export function getPrefixEditDistance(query: string, text: string): number {
  // In the row for a prefix of `query`, element n is its distance to the first n characters of `text`.
  let secondPreviousRow: number[] = [];
  let previousRow = Array.from({ length: text.length + 1 }, (_, prefixLength) => prefixLength);

  for (let queryIndex = 0; queryIndex < query.length; queryIndex++) {
    const row = [queryIndex + 1];
    for (let textIndex = 0; textIndex < text.length; textIndex++) {
      const isEqual = query[queryIndex] === text[textIndex];
      const isTransposed =
        query[queryIndex] === text[textIndex - 1] && query[queryIndex - 1] === text[textIndex];
      const insertionCost = row[textIndex]! + 1;
      const deletionCost = previousRow[textIndex + 1]! + 1;
      const substitutionCost = previousRow[textIndex]! + (isEqual ? 0 : 1);
      const transpositionCost = isTransposed
        ? secondPreviousRow[textIndex - 1]! + 1
        : substitutionCost;
      row.push(Math.min(insertionCost, deletionCost, substitutionCost, transpositionCost));
    }
    secondPreviousRow = previousRow;
    previousRow = row;
  }
  return Math.min(...previousRow);
}
