import alea from 'alea';
import { getCyclicItem } from './sequence';

export interface Random {
  nextFloat(min: number, max: number): number;
  /** Returns a value between `-amplitude` and `amplitude`. */
  nextOffset(amplitude: number): number;
  nextSign(): number;
  nextItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  const nextFraction = alea(seed);
  return {
    nextFloat: (min, max) => min + nextFraction() * (max - min),
    nextOffset: (amplitude) => (nextFraction() * 2 - 1) * amplitude,
    nextSign: () => (nextFraction() < 0.5 ? -1 : 1),
    nextItem: (items) => getCyclicItem(items, Math.floor(nextFraction() * items.length)),
  };
}
