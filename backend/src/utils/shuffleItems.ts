import { randomInt } from 'node:crypto';

/** Returns a copy of `items` in a uniformly random order that a client cannot predict. */
export function shuffleItems<Item>(items: Item[]): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) shuffledItems.splice(randomInt(shuffledItems.length + 1), 0, item);
  return shuffledItems;
}
