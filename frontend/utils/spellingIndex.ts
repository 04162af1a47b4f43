import { getPrefixEditDistance } from './editDistance';

const MAX_CANDIDATE_COUNT = 16;
const MAX_SPELLING_COUNT = 6;

export interface SpellingIndex {
  /** Shortest first, so that "quartz" is offered before "quartzglass". */
  terms: string[];
  termIndexesByBigram: Map<string, number[]>;
}

/** Returns each pair of adjacent characters, sorted so that a transposed pair still matches. */
function listBigrams(text: string): Set<string> {
  const bigrams = new Set<string>();
  let previous = ' ';
  for (const current of text) {
    bigrams.add(previous < current ? previous + current : current + previous);
    previous = current;
  }
  return bigrams;
}

function getMaxEditDistance(queryLength: number): number {
  if (queryLength < 4) return 0;
  if (queryLength < 6) return 1;
  return queryLength < 9 ? 2 : 3;
}

export function createSpellingIndex(vocabulary: string[]): SpellingIndex {
  const terms = [...new Set(vocabulary)].sort((first, second) => first.length - second.length);
  const termIndexesByBigram = new Map<string, number[]>();
  terms.forEach((term, termIndex) => {
    for (const bigram of listBigrams(term)) {
      const termIndexes = termIndexesByBigram.get(bigram);
      if (termIndexes) termIndexes.push(termIndex);
      else termIndexesByBigram.set(bigram, [termIndex]);
    }
  });
  return { terms, termIndexesByBigram };
}

/** Returns the terms that share most bigrams with `query`. Edit distance is too slow for them all. */
function listCandidates({ terms, termIndexesByBigram }: SpellingIndex, query: string): string[] {
  const queryBigrams = listBigrams(query);
  const sharedCounts = new Uint16Array(terms.length);
  // One edit changes at most two bigrams.
  const minSharedCount = Math.max(2, queryBigrams.size - 2 * getMaxEditDistance(query.length));
  const candidateIndexes: number[] = [];
  for (const bigram of queryBigrams) {
    for (const termIndex of termIndexesByBigram.get(bigram) ?? []) {
      sharedCounts[termIndex]! += 1;
      if (sharedCounts[termIndex] === minSharedCount) candidateIndexes.push(termIndex);
    }
  }
  return candidateIndexes
    .sort((first, second) => sharedCounts[second]! - sharedCounts[first]! || first - second)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((termIndex) => terms[termIndex]!);
}

/** Returns the terms that start with the closest spelling of `query`, if any is close enough. */
export function findCloseSpellings(index: SpellingIndex, query: string): string[] {
  const maxDistance = getMaxEditDistance(query.length);
  const candidates = listCandidates(index, query);
  const distances = candidates.map((term) =>
    getPrefixEditDistance(query, term.slice(0, query.length + maxDistance)),
  );
  const minDistance = Math.min(maxDistance, ...distances);
  return candidates
    .filter((_term, candidateIndex) => distances[candidateIndex] === minDistance)
    .slice(0, MAX_SPELLING_COUNT);
}
